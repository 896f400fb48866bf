import type { TemporaryFile } from '@/adapters/file-storage'
import type { JpegOptions } from '@/adapters/image-converter'
import type { MediaAdapters } from '@/adapters/media'

import { getExtension, getFileName, removeExtension } from './file-name'
import {
  findFormatByExtension,
  getMaxSizeBytes,
  getMediaType,
  isConversionRequired,
  type MediaType,
  normalizeMime
} from './media-type'

export type IdentifiedFile = TemporaryFile & { mime: string; fileName: string }

export interface Refusal {
  reason: 'tooLarge' | 'empty' | 'unreadable' | 'wrongCodec' | 'wrongType'
  fileName: string
  sizeBytes: number
  /** The type whose limit or formats the file does not meet. */
  type: MediaType
}

type PreparationResult = { file: IdentifiedFile } | { refusal: Refusal }

type PreparationAdapters = Pick<MediaAdapters, 'fileStorage' | 'imageConverter' | 'videoDecoder'>

export interface FileRequirements {
  requiredType?: MediaType
  /** The site's limit; null if it declares none. */
  maxUploadBytes: number | null
}

const UNKNOWN_MIME = 'application/octet-stream'

/** Tried in order. The last step has too few pixels to exceed the platform's image limit. */
const COMPRESSION_STEPS: JpegOptions[] = [
  { maxSidePixels: 4096, quality: 0.8 },
  { maxSidePixels: 2560, quality: 0.7 },
  { maxSidePixels: 1280, quality: 0.6 }
]

function identifyFile(file: TemporaryFile): IdentifiedFile {
  const reportedMime = normalizeMime(file.mime || UNKNOWN_MIME)
  const extensionMime = findFormatByExtension(getExtension(file.fileName ?? ''))?.mime
  const mime = reportedMime === UNKNOWN_MIME ? (extensionMime ?? UNKNOWN_MIME) : reportedMime
  return { ...file, mime, fileName: getFileName({ fileName: file.fileName, mime }) }
}

function refuseFile(file: IdentifiedFile, reason: Refusal['reason'], type: MediaType): PreparationResult {
  return { refusal: { reason, type, fileName: file.fileName, sizeBytes: file.sizeBytes } }
}

async function compressImage(
  image: IdentifiedFile,
  maxSizeBytes: number,
  adapters: PreparationAdapters
): Promise<PreparationResult> {
  for (const step of COMPRESSION_STEPS) {
    const jpeg = await adapters.imageConverter.encodeJpeg(image.uri, step)
    if (jpeg.sizeBytes <= maxSizeBytes) {
      return { file: { ...jpeg, mime: 'image/jpeg', fileName: `${removeExtension(image.fileName)}.jpg` } }
    }
    await adapters.fileStorage.deleteTemporaryFile(jpeg.uri)
  }
  return refuseFile(image, 'tooLarge', 'image')
}

async function checkVideoCodec(
  video: IdentifiedFile,
  { videoDecoder }: PreparationAdapters
): Promise<PreparationResult> {
  // Every phone has an H.264 decoder, so a video that fails to load is not valid H.264 either.
  const isH264 = await videoDecoder.isH264(video.uri).catch(() => false)
  return isH264 ? { file: video } : refuseFile(video, 'wrongCodec', 'video')
}

async function applyLimits(
  file: IdentifiedFile,
  adapters: PreparationAdapters,
  { requiredType, maxUploadBytes }: FileRequirements
): Promise<PreparationResult> {
  const type = getMediaType(file.mime)
  const maxSizeBytes = getMaxSizeBytes(type, maxUploadBytes)
  const isTooLarge = file.sizeBytes > maxSizeBytes

  if (file.sizeBytes === 0) return refuseFile(file, 'empty', type)
  if (requiredType !== undefined && requiredType !== type) return refuseFile(file, 'wrongType', requiredType)
  if (type === 'image' && (isTooLarge || isConversionRequired(file.mime))) {
    return compressImage(file, maxSizeBytes, adapters).catch(() => refuseFile(file, 'unreadable', type))
  }
  if (isTooLarge) return refuseFile(file, 'tooLarge', type)
  return type === 'video' ? checkVideoCodec(file, adapters) : { file }
}

/** Returns a file that the site and the platform accept, or a refusal. Deletes `pickedFile` unless it is returned. */
export async function prepareFile(
  pickedFile: TemporaryFile,
  adapters: PreparationAdapters,
  requirements: FileRequirements
): Promise<PreparationResult> {
  const result = await applyLimits(identifyFile(pickedFile), adapters, requirements)
  const isPickedFileKept = 'file' in result && result.file.uri === pickedFile.uri
  if (!isPickedFileKept) await adapters.fileStorage.deleteTemporaryFile(pickedFile.uri)
  return result
}
