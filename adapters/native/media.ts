import type { MediaAdapters } from '../media'
import { nativeAudioPlayer } from './audio-player'
import { nativeAudioRecorder } from './audio-recorder'
import { nativeCamera } from './camera'
import { nativeFileExporter } from './file-exporter'
import { nativeFilePicker } from './file-picker'
import { nativeFileStorage } from './file-storage'
import { nativeImageConverter } from './image-converter'
import { nativeVideoDecoder } from './video-decoder'
import { NativeVideoPlayer } from './video-player'

export const nativeMediaAdapters: MediaAdapters = {
  fileStorage: nativeFileStorage,
  filePicker: nativeFilePicker,
  fileExporter: nativeFileExporter,
  imageConverter: nativeImageConverter,
  videoDecoder: nativeVideoDecoder,
  camera: nativeCamera,
  audioRecorder: nativeAudioRecorder,
  audioPlayer: nativeAudioPlayer,
  VideoPlayer: NativeVideoPlayer
}
