import { getDocumentAsync } from 'expo-document-picker'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds'

import type { FilePicker } from '@/adapters/file-picker'
import type { TemporaryFile } from '@/adapters/file-storage'

async function pickFromGallery(type: 'image' | 'video', maxCount: number): Promise<TemporaryFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: type === 'image' ? 'images' : 'videos',
    allowsMultipleSelection: maxCount > 1
  })
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    sizeBytes: asset.fileSize ?? 0,
    fileName: asset.fileName,
    mime: asset.mimeType,
    width: asset.width,
    height: asset.height,
    // In a browser the picker reports seconds.
    durationMs: asset.duration ? secondsToMilliseconds(asset.duration) : null
  }))
}

async function pickDocuments(isMultiple: boolean): Promise<TemporaryFile[]> {
  const { assets } = await getDocumentAsync({ multiple: isMultiple, base64: false })
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    sizeBytes: asset.size ?? 0,
    fileName: asset.name,
    mime: asset.mimeType
  }))
}

export const previewFilePicker: FilePicker = { pickFromGallery, pickDocuments, takeUndeliveredFiles: async () => [] }
