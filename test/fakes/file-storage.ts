import axios from 'axios'

import type { FileStorage, TemporaryFile } from '@/adapters/file-storage'
import { createDirectoryIndex } from '@/dev/fakes/directory-index'

const BOUNDARY = 'fake-file-storage-boundary'
const URI_PREFIX = 'file:///'

export type FakeFile = Partial<TemporaryFile> & { content?: string }
export type FakeFileStorage = ReturnType<typeof createFakeFileStorage>

/** Holds files in memory and transfers them over real HTTP. */
export function createFakeFileStorage() {
  const files = new Map<string, Buffer>()
  const directoryIndex = createDirectoryIndex()
  let temporaryFileCount = 0

  const getPath = (uri: string) => uri.replace(URI_PREFIX, '')
  const listPaths = (prefix = '') => [...files.keys()].filter((path) => path.startsWith(prefix))

  function readFile(path: string) {
    const content = files.get(path)
    if (content === undefined) throw new Error(`No file exists at path ${path}`)
    return content
  }

  function writeFile(path: string, content: Buffer) {
    files.set(path, content)
    directoryIndex.touchPath(path)
  }

  const storage: FileStorage = {
    temporaryDirectories: ['temporary'],
    findFileUri: async (path) => (files.has(path) ? URI_PREFIX + path : null),
    copyFile: async (sourcePath, targetPath) => writeFile(targetPath, readFile(sourcePath)),
    deleteTemporaryFile: async (uri) => void files.delete(getPath(uri)),
    deleteDirectory: async (path) => listPaths(`${path}/`).forEach((filePath) => files.delete(filePath)),
    getDirectorySizeBytes: async (path) => Buffer.concat(listPaths(`${path}/`).map(readFile)).length,
    listSubdirectories: (path) =>
      directoryIndex.listSubdirectories(path, listPaths(`${path}/`), storage.getDirectorySizeBytes),
    touchDirectory: async (path) => directoryIndex.touchPath(path),

    async moveTemporaryFile(uri, targetPath) {
      writeFile(targetPath, readFile(getPath(uri)))
      files.delete(getPath(uri))
    },

    async downloadFile({ path, url, headers, signal, shouldStoreBody }) {
      const response = await axios.get(url, {
        headers,
        signal,
        maxRedirects: 0,
        responseType: 'arraybuffer',
        validateStatus: null
      })
      const head = { statusCode: response.status, headers: { ...response.headers } as Record<string, string> }
      if (shouldStoreBody(head)) writeFile(path, Buffer.from(response.data))
      return head
    },

    async uploadFile({ path, url, headers, signal, fieldName, mime, textFields, onProgress }) {
      const startPart = (name: string) => `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`
      const body = Buffer.concat([
        ...Object.entries(textFields).map(([name, value]) => Buffer.from(`${startPart(name)}\r\n\r\n${value}\r\n`)),
        Buffer.from(`${startPart(fieldName)}; filename="${path.split('/').at(-1)}"\r\nContent-Type: ${mime}\r\n\r\n`),
        readFile(path),
        Buffer.from(`\r\n--${BOUNDARY}--\r\n`)
      ])
      onProgress(readFile(path).length / 2)
      const response = await axios.post(url, body, {
        headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
        signal,
        maxRedirects: 0,
        responseType: 'text',
        validateStatus: null
      })
      return {
        statusCode: response.status,
        headers: { ...response.headers } as Record<string, string>,
        body: response.data
      }
    }
  }

  return {
    ...storage,
    listPaths,
    readText: (uri: string) => readFile(getPath(uri)).toString(),
    /** `sizeBytes` may exceed the length of `content`, so tests of the limits need no large buffers. */
    createTemporaryFile({ content = 'content', ...metadata }: FakeFile = {}): TemporaryFile {
      temporaryFileCount += 1
      const path = `temporary/${temporaryFileCount}`
      files.set(path, Buffer.from(content))
      return { sizeBytes: Buffer.byteLength(content), ...metadata, uri: URI_PREFIX + path }
    }
  }
}
