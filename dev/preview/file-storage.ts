import axios, { type AxiosResponse } from 'axios'

import type {
  DownloadRequest,
  FileStorage,
  Subdirectory,
  TransferResponse,
  UploadRequest,
  UploadResponse
} from '@/adapters/file-storage'

import { createDirectoryIndex } from '../fakes/directory-index'

/** Files are entries of the Cache API, so queued attachments survive a reload. URIs are object URLs. */
const CACHE_NAME = 'files'

const directoryIndex = createDirectoryIndex()

function getEntryUrl(path: string): string {
  return new URL(`/${encodeURI(path)}`, window.location.origin).href
}

async function findBlob(path: string): Promise<Blob | null> {
  const response = await caches.match(getEntryUrl(path))
  return response ? response.blob() : null
}

async function readBlob(path: string): Promise<Blob> {
  const blob = await findBlob(path)
  if (blob === null) throw new Error(`No file exists at path ${path}`)
  return blob
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME)
  await cache.put(getEntryUrl(path), new Response(blob))
  directoryIndex.touchPath(path)
}

async function listFilePaths(directoryPath: string): Promise<string[]> {
  const requests = await (await caches.open(CACHE_NAME)).keys()
  const paths = requests.map((request) => decodeURI(new URL(request.url).pathname.slice(1)))
  return paths.filter((path) => path.startsWith(`${directoryPath}/`))
}

async function findFileUri(path: string): Promise<string | null> {
  const blob = await findBlob(path)
  return blob && URL.createObjectURL(blob)
}

async function copyFile(sourcePath: string, targetPath: string): Promise<void> {
  await writeBlob(targetPath, await readBlob(sourcePath))
}

async function deleteTemporaryFile(uri: string): Promise<void> {
  URL.revokeObjectURL(uri)
}

async function moveTemporaryFile(uri: string, targetPath: string): Promise<void> {
  await writeBlob(targetPath, await (await fetch(uri)).blob())
  await deleteTemporaryFile(uri)
}

async function deleteDirectory(path: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME)
  for (const filePath of await listFilePaths(path)) await cache.delete(getEntryUrl(filePath))
}

async function getDirectorySizeBytes(path: string): Promise<number> {
  const blobs = await Promise.all((await listFilePaths(path)).map(readBlob))
  return blobs.reduce((sum, blob) => sum + blob.size, 0)
}

function getResponseHead(response: AxiosResponse): TransferResponse {
  const headerEntries = Object.entries(response.headers).map(([name, value]) => [name, String(value)])
  return { statusCode: response.status, headers: Object.fromEntries(headerEntries) }
}

async function listSubdirectories(path: string): Promise<Subdirectory[]> {
  return directoryIndex.listSubdirectories(path, await listFilePaths(path), getDirectorySizeBytes)
}

async function downloadFile(request: DownloadRequest): Promise<TransferResponse> {
  const response = await axios.get<Blob>(request.url, {
    headers: request.headers,
    signal: request.signal,
    responseType: 'blob',
    validateStatus: null,
    onDownloadProgress: ({ loaded }) => request.onProgress(loaded)
  })
  const head = getResponseHead(response)
  if (request.shouldStoreBody(head)) await writeBlob(request.path, response.data)
  return head
}

async function uploadFile(request: UploadRequest): Promise<UploadResponse> {
  const file = new File([await readBlob(request.path)], request.path.replace(/.*\//, ''), { type: request.mime })
  const fields = { ...request.textFields, [request.fieldName]: file }
  const response = await axios.postForm<string>(request.url, fields, {
    headers: request.headers,
    signal: request.signal,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ loaded }) => request.onProgress(loaded)
  })
  return { ...getResponseHead(response), body: response.data }
}

export const previewFileStorage: FileStorage = {
  temporaryDirectories: [],
  findFileUri,
  copyFile,
  moveTemporaryFile,
  deleteTemporaryFile,
  deleteDirectory,
  getDirectorySizeBytes,
  listSubdirectories,
  touchDirectory: async (path) => directoryIndex.touchPath(path),
  downloadFile,
  uploadFile
}
