import { Directory, File, Paths } from 'expo-file-system'

import { createId } from '@/lib/id'

import type {
  DownloadRequest,
  FileStorage,
  Subdirectory,
  TransferResponse,
  UploadRequest,
  UploadResponse
} from '../file-storage'
import { streamDownload } from './file-download'
import { streamUpload } from './file-upload'

const PARTIAL_DOWNLOAD_DIRECTORY = 'cache/partial-downloads'
/** On iOS, modules/file-upload writes each request's body here. */
const UPLOAD_BODY_DIRECTORY = 'cache/uploads'

/** Expo's libraries choose these names and never empty the directories. */
const LIBRARY_DIRECTORIES = [
  'cache/Audio',
  'cache/Camera',
  'cache/DocumentPicker',
  'cache/ExpoAudio',
  'cache/ImageManipulator',
  'cache/ImagePicker'
]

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

async function listSubdirectories(path: string): Promise<Subdirectory[]> {
  const parentDirectory = new Directory(resolvePath(path))
  if (!parentDirectory.exists) return []
  const directories = parentDirectory.list().filter((entry) => entry instanceof Directory)
  return directories.map((directory) => {
    const { size, modificationTime } = directory.info()
    return { path: `${path}/${directory.name}`, sizeBytes: size ?? 0, modifiedAtMs: modificationTime ?? 0 }
  })
}

/** expo-file-system cannot set a time, but adding or removing an entry updates that of its directory. */
async function touchDirectory(path: string): Promise<void> {
  const markerFile = new File(resolvePath(`${path}/touch`))
  markerFile.create({ overwrite: true })
  markerFile.delete()
}

async function downloadFile(request: DownloadRequest): Promise<TransferResponse> {
  const partialFile = prepareTargetFile(`${PARTIAL_DOWNLOAD_DIRECTORY}/${createId()}`)
  partialFile.create()
  try {
    const fileHandle = partialFile.open()
    const response = await streamDownload(request, fileHandle).finally(() => fileHandle.close())
    if (request.shouldStoreBody(response)) await moveTemporaryFile(partialFile.uri, request.path)
    return response
  } finally {
    await deleteTemporaryFile(partialFile.uri)
  }
}

async function uploadFile(request: UploadRequest): Promise<UploadResponse> {
  return streamUpload(request, new File(resolvePath(request.path)))
}

export const nativeFileStorage: FileStorage = {
  temporaryDirectories: [...LIBRARY_DIRECTORIES, PARTIAL_DOWNLOAD_DIRECTORY, UPLOAD_BODY_DIRECTORY],
  findFileUri,
  copyFile,
  moveTemporaryFile,
  deleteTemporaryFile,
  deleteDirectory,
  getDirectorySizeBytes,
  listSubdirectories,
  touchDirectory,
  downloadFile,
  uploadFile
}
