import type { MediaType } from '../utils/media-type'
import type { MediaVariant } from '../utils/storage-paths'

export const mediaKeys = {
  libraries: ['media', 'library'] as const,
  library: (type: MediaType | null) => [...mediaKeys.libraries, type] as const,
  files: ['media', 'file'] as const,
  file: (sourceKey: string) => [...mediaKeys.files, sourceKey] as const,
  fileVariant: (sourceKey: string, variant: MediaVariant) => [...mediaKeys.file(sourceKey), variant] as const
}
