import type { IconName } from '@/components/ui/icon'

import type { MediaType } from './media-type'

/** `image` and `video` are the gallery, and `file` is the system's file picker. */
export const DEVICE_ORIGINS = ['image', 'camera', 'video', 'file'] as const
export type MediaOrigin = (typeof DEVICE_ORIGINS)[number] | 'library'

export const MEDIA_ICONS: Record<MediaOrigin | MediaType, IconName> = {
  image: 'image-outline',
  camera: 'camera-outline',
  video: 'videocam-outline',
  audio: 'mic-outline',
  file: 'document-outline',
  library: 'images-outline'
}
