/** A file that a picker, the camera, the recorder or the converter wrote to its own temporary directory. */
export interface TemporaryFile {
  uri: string
  sizeBytes: number
  fileName?: string | null
  mime?: string | null
  width?: number | null
  height?: number | null
  durationMs?: number | null
  /** The levels of a recording. */
  waveform?: number[] | null
}

export interface TransferRequest {
  path: string
  url: string
  headers: Record<string, string>
  signal: AbortSignal
  onProgress: (byteCount: number) => void
}

export interface UploadRequest extends TransferRequest {
  fieldName: string
  mime: string
  textFields: Record<string, string>
}

export interface DownloadRequest extends TransferRequest {
  shouldStoreBody: (response: TransferResponse) => boolean
}

export interface TransferResponse {
  statusCode: number
  headers: Record<string, string>
}

export interface UploadResponse extends TransferResponse {
  body: string
}

export interface Subdirectory {
  path: string
  /** Includes the files at every depth. */
  sizeBytes: number
  modifiedAtMs: number
}

/**
 * The app's own files. A `path` starts with `documents/` (permanent) or `cache/` (the OS may evict it). Paths are
 * relative because the absolute location of the app's container changes with each iOS update of the app.
 */
export interface FileStorage {
  /** Where the pickers, the camera and transfers write. Files left there may belong to any account. */
  temporaryDirectories: readonly string[]
  /** Resolves with a URI that players and other apps can read, or null if no file exists at `path`. */
  findFileUri(path: string): Promise<string | null>
  copyFile(sourcePath: string, targetPath: string): Promise<void>
  moveTemporaryFile(uri: string, targetPath: string): Promise<void>
  deleteTemporaryFile(uri: string): Promise<void>
  /** Does nothing if the directory does not exist. */
  deleteDirectory(path: string): Promise<void>
  getDirectorySizeBytes(path: string): Promise<number>
  /** Lists the direct subdirectories of `path`; none if it does not exist. */
  listSubdirectories(path: string): Promise<Subdirectory[]>
  /** Sets the modification time of an existing directory to now. */
  touchDirectory(path: string): Promise<void>
  /** Follows no redirect, and writes `path` only with a complete, accepted body. Rejects if no response arrives. */
  downloadFile(request: DownloadRequest): Promise<TransferResponse>
  /** Streams `path` as a multipart POST, and follows no redirect. Rejects only if no response arrives. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>
}
