import { View } from 'react-native'

import type { ExportedFile } from '@/adapters/file-exporter'
import type { JpegOptions } from '@/adapters/image-converter'
import type { MediaAdapters } from '@/adapters/media'

import { createFakeAudioPlayer, createFakeAudioRecorder } from './audio'
import { createFakeCamera } from './camera'
import { createFakeFileStorage, type FakeFile, type FakeFileStorage } from './file-storage'

function createFakeFilePicker(fileStorage: FakeFileStorage) {
  const selection: FakeFile[] = []
  const undeliveredFiles: FakeFile[] = []
  const takeSelection = async () => selection.splice(0).map(fileStorage.createTemporaryFile)
  return {
    pickFromGallery: takeSelection,
    pickDocuments: takeSelection,
    takeUndeliveredFiles: async () => undeliveredFiles.splice(0).map(fileStorage.createTemporaryFile),
    /** What the gallery returns after Android has destroyed the activity. */
    undeliveredFiles,
    /** Sets the result of the next picker. Without a call, the user cancels the picker. */
    selectFiles: (files: FakeFile[]) => void selection.push(...files)
  }
}

function createFakeImageConverter(fileStorage: FakeFileStorage) {
  const converter = {
    /** Determines the size of each output. */
    getOutputSizeBytes: (_options: JpegOptions) => 100_000,
    canDecode: async (_uri: string) => true,
    encodePng: async (uri: string, maxSidePixels: number) =>
      fileStorage.createTemporaryFile({
        content: `PNG of ${fileStorage.readText(uri)}`,
        sizeBytes: converter.getOutputSizeBytes({ maxSidePixels, quality: 1 })
      }),
    encodeJpeg: async (uri: string, options: JpegOptions) =>
      fileStorage.createTemporaryFile({
        content: `JPEG of ${fileStorage.readText(uri)}`,
        sizeBytes: converter.getOutputSizeBytes(options),
        width: options.maxSidePixels,
        height: options.maxSidePixels
      })
  }
  return converter
}

function createFakeVideoDecoder(fileStorage: FakeFileStorage) {
  return {
    isH264: async (_uri: string) => true,
    extractFirstFrame: async (uri: string) =>
      fileStorage.createTemporaryFile({ content: `Frame of ${fileStorage.readText(uri)}` })
  }
}

function createFakeFileExporter(fileStorage: FakeFileStorage) {
  const exports: { action: string; fileName?: string; content: string }[] = []
  async function recordExport(action: string, file: ExportedFile) {
    exports.push({ action, fileName: file.fileName, content: fileStorage.readText(file.uri) })
    return true
  }
  return {
    exports,
    openFile: (file: ExportedFile) => recordExport('open', file),
    saveToGallery: (file: ExportedFile) => recordExport('save', file),
    shareText: async (content: string) => void exports.push({ action: 'share', content }),
    shareFile: async (file: ExportedFile) => void recordExport('share', file)
  }
}

function FakeVideoPlayer() {
  return <View testID='video-player' />
}

export function createFakeMediaAdapters() {
  const fileStorage = createFakeFileStorage()
  return {
    fileStorage,
    filePicker: createFakeFilePicker(fileStorage),
    fileExporter: createFakeFileExporter(fileStorage),
    imageConverter: createFakeImageConverter(fileStorage),
    videoDecoder: createFakeVideoDecoder(fileStorage),
    camera: createFakeCamera(fileStorage),
    audioRecorder: createFakeAudioRecorder(fileStorage),
    audioPlayer: createFakeAudioPlayer(),
    VideoPlayer: FakeVideoPlayer
  } satisfies MediaAdapters
}
