import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchImageLibraryAsync,
  VideoExportPreset
} from 'expo-image-picker'

import type { FilePicker } from '../file-picker'
import type { TemporaryFile } from '../file-storage'

/** Below 1, iOS encodes a JPEG again, which removes the location in its metadata. */
const GALLERY_JPEG_QUALITY = 0.9

function convertGalleryAsset(asset: ImagePickerAsset): TemporaryFile {
  return {
    uri: asset.uri,
    // `asset.fileSize` can be the size before encoding.
    sizeBytes: new File(asset.uri).size,
    fileName: asset.fileName,
    mime: asset.mimeType,
    width: asset.width,
    height: asset.height,
    durationMs: asset.duration
  }
}

async function pickFromGallery(type: 'image' | 'video', maxCount: number): Promise<TemporaryFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: type === 'image' ? 'images' : 'videos',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    quality: GALLERY_JPEG_QUALITY,
    shouldDownloadFromNetwork: true,
    // iPhones record HEVC, which the messaging platform refuses.
    videoExportPreset: VideoExportPreset.H264_960x540
  })
  return (assets ?? []).map(convertGalleryAsset)
}

async function takeUndeliveredFiles(): Promise<TemporaryFile[]> {
  const result = await getPendingResultAsync()
  return result && 'assets' in result ? (result.assets ?? []).map(convertGalleryAsset) : []
}

async function pickDocuments(isMultiple: boolean): Promise<TemporaryFile[]> {
  const { assets } = await getDocumentAsync({ multiple: isMultiple, copyToCacheDirectory: true })
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    sizeBytes: new File(asset.uri).size,
    fileName: asset.name,
    mime: asset.mimeType
  }))
}

export const nativeFilePicker: FilePicker = { pickFromGallery, takeUndeliveredFiles, pickDocuments }
