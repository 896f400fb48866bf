import { requireNativeModule } from 'expo'
import type { File } from 'expo-file-system'

import { createId } from '@/lib/id'

import type { UploadRequest, UploadResponse } from '../file-storage'

/** The class of modules/file-upload. */
interface FileUploadTask {
  /** Sends a POST whose body is `prefix`, the file and `suffix`. A redirect is returned as the response. */
  start(url: string, headers: object, prefix: string, fileUri: string, suffix: string): Promise<UploadResponse>
  /** Makes `start` reject. Does nothing after the response. */
  cancel(): Promise<void>
  addListener(eventName: 'progress', listener: (event: { byteCount: number }) => void): { remove(): void }
}

/** Returns the multipart body up to the file's first byte. */
function createBodyPrefix({ textFields, fieldName, mime }: UploadRequest, fileName: string, boundary: string): string {
  const partStart = `--${boundary}\r\nContent-Disposition: form-data`
  const textParts = Object.entries(textFields).map(
    ([name, value]) => `${partStart}; name="${name}"\r\n\r\n${value}\r\n`
  )
  const escapedFileName = fileName.replace(/["\r\n]/g, encodeURIComponent)
  const fileHeaders = `${partStart}; name="${fieldName}"; filename="${escapedFileName}"\r\nContent-Type: ${mime}\r\n\r\n`
  return textParts.join('') + fileHeaders
}

/**
 * Streams `file` as a multipart POST through the app's own module. The uploaders of expo-file-system and React Native
 * follow redirects to any host, and `fetch` would hold the whole file in memory and report no progress.
 */
export async function streamUpload(request: UploadRequest, file: Pick<File, 'name' | 'uri'>): Promise<UploadResponse> {
  const { url, signal } = request
  if (signal.aborted) throw new Error('The upload was cancelled before it started')

  const boundary = createId()
  const headers = { ...request.headers, 'Content-Type': `multipart/form-data; boundary=${boundary}` }
  const prefix = createBodyPrefix(request, file.name, boundary)
  const nativeModule = requireNativeModule<{ FileUploadTask: new () => FileUploadTask }>('FileUpload')
  const task = new nativeModule.FileUploadTask()
  const cancelTask = (): void => void task.cancel()
  const subscription = task.addListener('progress', ({ byteCount }) => request.onProgress(byteCount))
  signal.addEventListener('abort', cancelTask)
  try {
    return await task.start(url, headers, prefix, file.uri, `\r\n--${boundary}--\r\n`)
  } finally {
    subscription.remove()
    signal.removeEventListener('abort', cancelTask)
  }
}
