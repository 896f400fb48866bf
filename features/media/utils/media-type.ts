export const MEDIA_TYPES = ['image', 'video', 'audio', 'file'] as const
export type MediaType = (typeof MEDIA_TYPES)[number]

export const BYTES_PER_MEGABYTE = 1024 * 1024

export const MAX_SIZE_BYTES: Record<MediaType, number> = {
  image: 5 * BYTES_PER_MEGABYTE,
  video: 16 * BYTES_PER_MEGABYTE,
  audio: 16 * BYTES_PER_MEGABYTE,
  file: 100 * BYTES_PER_MEGABYTE
}

interface MediaFormat {
  type: MediaType
  mime: string
  /** The preferred extension is first. */
  extensions: string[]
  /** Unregistered names that pickers report for the format. */
  aliases?: string[]
  /** Phones decode the format, but the messaging platform refuses it. */
  isConversionRequired?: true
  canBeTransparent?: true
}

const FORMATS: MediaFormat[] = [
  { type: 'image', mime: 'image/jpeg', extensions: ['jpg', 'jpeg'], aliases: ['image/jpg'] },
  { type: 'image', mime: 'image/png', extensions: ['png'], canBeTransparent: true },
  { type: 'image', mime: 'image/heic', extensions: ['heic'], isConversionRequired: true },
  { type: 'image', mime: 'image/heif', extensions: ['heif'], isConversionRequired: true },
  { type: 'image', mime: 'image/webp', extensions: ['webp'], isConversionRequired: true, canBeTransparent: true },
  { type: 'image', mime: 'image/avif', extensions: ['avif'], isConversionRequired: true, canBeTransparent: true },
  { type: 'image', mime: 'image/gif', extensions: ['gif'], isConversionRequired: true, canBeTransparent: true },
  { type: 'image', mime: 'image/bmp', extensions: ['bmp'], isConversionRequired: true },
  { type: 'video', mime: 'video/mp4', extensions: ['mp4'] },
  { type: 'video', mime: 'video/3gpp', extensions: ['3gp'], aliases: ['video/3gp'] },
  { type: 'video', mime: 'video/quicktime', extensions: ['mov'] },
  { type: 'audio', mime: 'audio/aac', extensions: ['aac'], aliases: ['audio/x-aac', 'audio/aac-adts'] },
  { type: 'audio', mime: 'audio/mp4', extensions: ['m4a'], aliases: ['audio/m4a', 'audio/x-m4a'] },
  { type: 'audio', mime: 'audio/mpeg', extensions: ['mp3'], aliases: ['audio/mp3'] },
  { type: 'audio', mime: 'audio/amr', extensions: ['amr'] },
  { type: 'audio', mime: 'audio/ogg', extensions: ['ogg', 'opus'], aliases: ['audio/opus'] },
  { type: 'file', mime: 'application/pdf', extensions: ['pdf'] }
]

/** The document formats that the messaging platform lists as supported. */
export const DOCUMENT_MIMES_BY_EXTENSION = new Map([
  ['pdf', 'application/pdf'],
  ['txt', 'text/plain'],
  ['doc', 'application/msword'],
  ['docx', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
  ['xls', 'application/vnd.ms-excel'],
  ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  ['ppt', 'application/vnd.ms-powerpoint'],
  ['pptx', 'application/vnd.openxmlformats-officedocument.presentationml.presentation']
])

function removeMimeParameters(mime: string): string {
  return mime.replace(/;.*/, '').trim().toLowerCase()
}

export function findFormatByMime(mime: string): MediaFormat | undefined {
  const essence = removeMimeParameters(mime)
  return FORMATS.find((format) => format.mime === essence || format.aliases?.includes(essence))
}

export function findFormatByExtension(extension: string): MediaFormat | undefined {
  return FORMATS.find((format) => format.extensions.includes(extension))
}

/** Returns the registered name of `mime`, in lower case and without parameters such as `; codecs=opus`. */
export function normalizeMime(mime: string): string {
  return findFormatByMime(mime)?.mime ?? removeMimeParameters(mime)
}

/** Returns the message type that carries `mime`. A format without inline playback is a `file`. */
export function getMediaType(mime: string): MediaType {
  return findFormatByMime(mime)?.type ?? 'file'
}

export function isConversionRequired(mime: string): boolean {
  return findFormatByMime(mime)?.isConversionRequired ?? false
}

export function isImageOrVideo(mime: string): boolean {
  const type = getMediaType(mime)
  return type === 'image' || type === 'video'
}

/** `extraFileTypes` lists the further document formats that the site can deliver. */
export function isDocumentSupported(mime: string, extraFileTypes: string[] = []): boolean {
  return [...DOCUMENT_MIMES_BY_EXTENSION.values(), ...extraFileTypes.map(normalizeMime)].includes(normalizeMime(mime))
}

/** The site also holds files that only customers can send, such as WebP stickers and ZIP archives. */
export function isSendable(
  { mime, sizeBytes }: { mime: string; sizeBytes: number },
  extraFileTypes?: string[]
): boolean {
  const type = getMediaType(mime)
  if (isConversionRequired(mime) || sizeBytes > MAX_SIZE_BYTES[type]) return false
  return type !== 'file' || isDocumentSupported(mime, extraFileTypes)
}

/** Returns the lower of the messaging platform's limit and the site's `maxUploadBytes`, which is null if undeclared. */
export function getMaxSizeBytes(type: MediaType, maxUploadBytes: number | null): number {
  return Math.min(MAX_SIZE_BYTES[type], maxUploadBytes ?? Infinity)
}
