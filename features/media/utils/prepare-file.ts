import type { TemporaryFile } from '@/adapters/file-storage'
import type { JpegOptions } from '@/adapters/image-converter'
import type { MediaAdapters } from '@/adapters/media'

import { getExtension, getFileName, removeExtension } from './file-name'
import {
  DOCUMENT_MIMES_BY_EXTENSION,
  findFormatByExtension,
  findFormatByMime,
  getMaxSizeBytes,
  getMediaType,
  isConversionRequired,
  isDocumentSupported,
  type MediaType,
  normalizeMime
} from './media-type'

export type IdentifiedFile = TemporaryFile & { mime: string; fileName: string }

export interface Refusal {
  reason: 'tooLarge' | 'empty' | 'unreadable' | 'wrongCodec' | 'wrongType' | 'unsupported'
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
  /** The site's `extraFileTypes`. */
  extraFileTypes?: string[]
}

const UNKNOWN_MIME = 'application/octet-stream'

/** Tried in order. The last step has too few pixels to exceed the platform's image limit. */
const JPEG_STEPS: JpegOptions[] = [
  { maxSidePixels: 4096, quality: 0.8 },
  { maxSidePixels: 2560, quality: 0.7 },
  { maxSidePixels: 1280, quality: 0.6 }
]

/** JPEG turns transparent pixels black, so an image that may have some is first tried as PNG at these sizes. */
const PNG_MAX_SIDES_PIXELS = [1600, 1024, 640]

export function identifyFile(file: TemporaryFile): IdentifiedFile {
  const reportedMime = normalizeMime(file.mime || UNKNOWN_MIME)
  const extension = getExtension(file.fileName ?? '')
  const extensionMime = findFormatByExtension(extension)?.mime ?? DOCUMENT_MIMES_BY_EXTENSION.get(extension)
  const mime = reportedMime === UNKNOWN_MIME ? (extensionMime ?? UNKNOWN_MIME) : reportedMime
  return { ...file, mime, fileName: getFileName({ fileName: file.fileName, mime }) }
}

function refuseFile(file: IdentifiedFile, reason: Refusal['reason'], type: MediaType): PreparationResult {
  return { refusal: { reason, type, fileName: file.fileName, sizeBytes: file.sizeBytes } }
}

async function compressImage(
  image: IdentifiedFile,
  maxSizeBytes: number,
  { fileStorage, imageConverter }: PreparationAdapters
): Promise<PreparationResult> {
  const pngSides = findFormatByMime(image.mime)?.canBeTransparent ? PNG_MAX_SIDES_PIXELS : []
  const steps = [
    ...pngSides.map((side) => ({ mime: 'image/png', encodeImage: () => imageConverter.encodePng(image.uri, side) })),
    ...JPEG_STEPS.map((step) => ({ mime: 'image/jpeg', encodeImage: () => imageConverter.encodeJpeg(image.uri, step) }))
  ]
  for (const { mime, encodeImage } of steps) {
    const file = await encodeImage()
    if (file.sizeBytes <= maxSizeBytes) {
      return { file: { ...file, mime, fileName: getFileName({ fileName: removeExtension(image.fileName), mime }) } }
    }
    await fileStorage.deleteTemporaryFile(file.uri)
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

/** Returns `file` itself, a temporary conversion of it that the site and the platform accept, or a refusal. */
export async function prepareFile(
  file: IdentifiedFile,
  adapters: PreparationAdapters,
  { requiredType, maxUploadBytes, extraFileTypes }: FileRequirements
): Promise<PreparationResult> {
  const type = getMediaType(file.mime)
  const maxSizeBytes = getMaxSizeBytes(type, maxUploadBytes)
  const isTooLarge = file.sizeBytes > maxSizeBytes

  if (file.sizeBytes === 0) return refuseFile(file, 'empty', type)
  if (requiredType !== undefined && requiredType !== type) return refuseFile(file, 'wrongType', requiredType)
  if (type === 'file' && !isDocumentSupported(file.mime, extraFileTypes)) return refuseFile(file, 'unsupported', type)
  if (type === 'image' && (isTooLarge || isConversionRequired(file.mime))) {
    return compressImage(file, maxSizeBytes, adapters).catch(() => refuseFile(file, 'unreadable', type))
  }
  // A picker derives the MIME type from the file's name.
  if (type === 'image' && !(await adapters.imageConverter.canDecode(file.uri))) {
    return refuseFile(file, 'unreadable', type)
  }
  if (isTooLarge) return refuseFile(file, 'tooLarge', type)
  return type === 'video' ? checkVideoCodec(file, adapters) : { file }
}
