import type { MediaAdapters } from '@/adapters/media'

import { previewAudioPlayer } from './audio-player'
import { previewAudioRecorder } from './audio-recorder'
import { previewCamera } from './camera'
import { previewFileExporter } from './file-exporter'
import { previewFilePicker } from './file-picker'
import { previewFileStorage } from './file-storage'
import { previewImageConverter } from './image-converter'
import { previewVideoDecoder } from './video-decoder'
import { PreviewVideoPlayer } from './video-player'

export const previewMediaAdapters: MediaAdapters = {
  fileStorage: previewFileStorage,
  filePicker: previewFilePicker,
  fileExporter: previewFileExporter,
  imageConverter: previewImageConverter,
  videoDecoder: previewVideoDecoder,
  camera: previewCamera,
  audioRecorder: previewAudioRecorder,
  audioPlayer: previewAudioPlayer,
  VideoPlayer: PreviewVideoPlayer
}
