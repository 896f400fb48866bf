export const MEDIA_TYPES = ['image', 'video', 'audio', 'file'] as const
export type MediaType = (typeof MEDIA_TYPES)[number]

export const BYTES_PER_MEGABYTE = 1024 * 1024

export const MAX_SIZE_BYTES: Record<MediaType, number> = {
  image: 5 * BYTES_PER_MEGABYTE,
  video: 16 * BYTES_PER_MEGABYTE,
  audio: 16 * BYTES_PER_MEGABYTE,
  file: 100 * BYTES_PER_MEGABYTE
}

/** Phones decode these, but the messaging platform accepts only JPEG and PNG. */
const CONVERTIBLE_IMAGE_MIMES = ['image/heic', 'image/heif', 'image/webp', 'image/avif', 'image/gif', 'image/bmp']

const MIMES_BY_TYPE: Record<MediaType, string[]> = {
  image: ['image/jpeg', 'image/png', ...CONVERTIBLE_IMAGE_MIMES],
  video: ['video/mp4', 'video/3gpp', 'video/quicktime'],
  audio: ['audio/aac', 'audio/mp4', 'audio/mpeg', 'audio/amr', 'audio/ogg'],
  file: []
}

const MIME_BY_ALIAS = new Map([
  ['image/jpg', 'image/jpeg'],
  ['video/3gp', 'video/3gpp'],
  ['audio/m4a', 'audio/mp4'],
  ['audio/x-m4a', 'audio/mp4'],
  ['audio/x-aac', 'audio/aac'],
  ['audio/mp3', 'audio/mpeg'],
  ['audio/opus', 'audio/ogg']
])

/** Returns the registered name of `mime`, in lower case and without parameters such as `; codecs=opus`. */
export function normalizeMime(mime: string): string {
  const essence = mime.replace(/;.*/, '').trim().toLowerCase()
  return MIME_BY_ALIAS.get(essence) ?? essence
}

/** Returns the message type that carries `mime`. A format without inline playback is a `file`. */
export function getMediaType(mime: string): MediaType {
  const normalizedMime = normalizeMime(mime)
  return MEDIA_TYPES.find((type) => MIMES_BY_TYPE[type].includes(normalizedMime)) ?? 'file'
}

export function isConversionRequired(mime: string): boolean {
  return CONVERTIBLE_IMAGE_MIMES.includes(normalizeMime(mime))
}

export function isImageOrVideo(mime: string): boolean {
  const type = getMediaType(mime)
  return type === 'image' || type === 'video'
}
