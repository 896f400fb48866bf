import type { LibraryFilter } from '../api/media.api'
import type { MediaVariant } from '../utils/storage-paths'

export const mediaKeys = {
  libraries: ['media', 'library'] as const,
  library: (filter: Partial<LibraryFilter>) => [...mediaKeys.libraries, filter] as const,
  files: ['media', 'file'] as const,
  file: (sourceKey: string) => [...mediaKeys.files, sourceKey] as const,
  fileVariant: (sourceKey: string, variant: MediaVariant) => [...mediaKeys.file(sourceKey), variant] as const
}
