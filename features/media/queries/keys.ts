import type { LibraryFilter } from '../api/media.api'
import type { MediaVariant } from '../utils/storage-paths'

export const mediaKeys = {
  libraries: ['media', 'library'] as const,
  library: (filter: Partial<LibraryFilter>) => [...mediaKeys.libraries, filter] as const,
  files: ['media', 'file'] as const,
  file: (sourceKey: string) => [...mediaKeys.files, sourceKey] as const,
  fileVariant: (sourceKey: string, variant: MediaVariant) => [...mediaKeys.file(sourceKey), variant] as const,
  /** A partial `media` matches the downloads of one file, of one chat or, if it is empty, all of them. */
  download: (media: { id?: string; chatId?: string | null }) => ['media', 'download', media] as const,
  downloadProgress: (sourceKey: string) => ['media', 'download-progress', sourceKey] as const
}
