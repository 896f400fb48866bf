import type { AudioPlayer } from './audio-player'
import type { AudioRecorder } from './audio-recorder'
import type { Camera } from './camera'
import type { FileExporter } from './file-exporter'
import type { FilePicker } from './file-picker'
import type { FileStorage } from './file-storage'
import type { ImageConverter } from './image-converter'
import type { VideoDecoder } from './video-decoder'
import type { VideoPlayer } from './video-player'

export interface MediaAdapters {
  fileStorage: FileStorage
  filePicker: FilePicker
  fileExporter: FileExporter
  imageConverter: ImageConverter
  videoDecoder: VideoDecoder
  camera: Camera
  audioRecorder: AudioRecorder
  audioPlayer: AudioPlayer
  VideoPlayer: VideoPlayer
}
