import type { LocalFile, Media } from '../schemas/media.schema'

export interface TransferOptions {
  onProgress?: (fraction: number) => void
  signal?: AbortSignal
}

export interface AccountFiles {
  importFile(file: LocalFile): Promise<LocalFile>
  uploadFile(file: LocalFile, options?: TransferOptions): Promise<Media>
  deleteFile(file: LocalFile): Promise<void>
  clearDownloads(): Promise<void>
  deleteAllFiles(): Promise<void>
}
