import { isLocalFile, type MediaSource } from '../schemas/media.schema'
import { getMediaType } from './media-type'
import type { MediaVariant } from './storage-paths'

/** Fits a bubble, which takes at most 80% of the narrowest screen (320). */
export const BUBBLE_CONTENT_WIDTH_DP = 228
const MIN_BUBBLE_HEIGHT_DP = 128
const MAX_BUBBLE_HEIGHT_DP = 304
const DEFAULT_ASPECT_RATIO = 4 / 3

export function getAspectRatio({ width, height }: MediaSource): number {
  return width && height ? width / height : DEFAULT_ASPECT_RATIO
}

/** The size is known before the image loads, so the message list does not shift. */
export function getBubbleFrame(source: MediaSource): { minWidth: number; height: number } {
  const height = Math.round(BUBBLE_CONTENT_WIDTH_DP / getAspectRatio(source))
  return {
    minWidth: BUBBLE_CONTENT_WIDTH_DP,
    height: Math.min(MAX_BUBBLE_HEIGHT_DP, Math.max(MIN_BUBBLE_HEIGHT_DP, height))
  }
}

/** Returns the smallest variant that depicts `source`, or null if no image does. */
export function getPreviewVariant(source: MediaSource): MediaVariant | null {
  if (!isLocalFile(source) && source.thumbnailUrl !== null) return 'thumbnail'
  const type = getMediaType(source.mime)
  if (type === 'video') return 'frame'
  return type === 'image' ? 'original' : null
}
