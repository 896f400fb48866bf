import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths, UploadType } from 'expo-file-system'

import type { FileStorage, TransferRequest, UploadRequest, UploadResponse } from '../file-storage'

/** expo-file-system reports the status code of a refused download only in the error's message. */
const STATUS_CODE_PATTERN = /response has status:? (\d{3})/

function resolvePath(path: string): string {
  const [rootName, ...segments] = path.split('/')
  return Paths.join(rootName === 'documents' ? Paths.document : Paths.cache, ...segments)
}

function prepareTargetFile(path: string): File {
  const file = new File(resolvePath(path))
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

async function findFileUri(path: string): Promise<string | null> {
  const file = new File(resolvePath(path))
  return file.exists ? file.uri : null
}

async function copyFile(sourcePath: string, targetPath: string): Promise<void> {
  await new File(resolvePath(sourcePath)).copy(prepareTargetFile(targetPath), { overwrite: true })
}

async function moveTemporaryFile(uri: string, targetPath: string): Promise<void> {
  await new File(uri).move(prepareTargetFile(targetPath), { overwrite: true })
}

async function deleteTemporaryFile(uri: string): Promise<void> {
  const file = new File(uri)
  if (file.exists) file.delete()
}

async function deleteDirectory(path: string): Promise<void> {
  const directory = new Directory(resolvePath(path))
  if (directory.exists) directory.delete()
}

async function getDirectorySizeBytes(path: string): Promise<number> {
  const directory = new Directory(resolvePath(path))
  return directory.exists ? (directory.size ?? 0) : 0
}

async function downloadFile(request: TransferRequest): Promise<{ statusCode: number }> {
  // Android streams into the destination, so an interrupted download must not have the final path.
  const partialFile = new File(Paths.cache, `${randomUUID()}.partial`)
  try {
    await File.downloadFileAsync(request.url, partialFile, {
      headers: request.headers,
      signal: request.signal,
      onProgress: ({ bytesWritten }) => request.onProgress(bytesWritten)
    })
  } catch (error) {
    await deleteTemporaryFile(partialFile.uri)
    const statusMatch = STATUS_CODE_PATTERN.exec(String(error))
    if (statusMatch === null) throw error
    return { statusCode: Number(statusMatch[1]) }
  }
  await moveTemporaryFile(partialFile.uri, request.path)
  return { statusCode: 200 }
}

async function uploadFile(request: UploadRequest): Promise<UploadResponse> {
  const result = await new File(resolvePath(request.path)).upload(request.url, {
    uploadType: UploadType.MULTIPART,
    fieldName: request.fieldName,
    mimeType: request.mime,
    parameters: request.textFields,
    headers: request.headers,
    signal: request.signal,
    onProgress: ({ bytesSent }) => request.onProgress(bytesSent),
    // An iOS background session never reports a lost connection and outlives the process, so a retry would upload twice.
    sessionType: 'foreground'
  })
  const headerEntries = Object.entries(result.headers).map(([name, value]) => [name.toLowerCase(), value])
  return { statusCode: result.status, headers: Object.fromEntries(headerEntries), body: result.body }
}

export const nativeFileStorage: FileStorage = {
  findFileUri,
  copyFile,
  moveTemporaryFile,
  deleteTemporaryFile,
  deleteDirectory,
  getDirectorySizeBytes,
  downloadFile,
  uploadFile
}
