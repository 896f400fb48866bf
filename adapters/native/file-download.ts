import { fetch } from 'expo/fetch'
import type { FileHandle } from 'expo-file-system'

import { createThrottledTask } from '@/lib/async/throttle'

import type { DownloadRequest, TransferResponse } from '../file-storage'

const PROGRESS_INTERVAL_MS = 100
/** Android's `fetch` has no timeout of its own. */
export const IDLE_TIMEOUT_MS = 30_000

/** Android's `fetch` reports a truncated body as complete if the connection breaks before the first read. */
function checkContentLength(headers: Headers, byteCount: number): void {
  const expectedByteCount = Number(headers.get('content-length'))
  if (!headers.has('content-encoding') && byteCount < expectedByteCount) {
    throw new Error(`Incomplete download: expected ${expectedByteCount} bytes, received ${byteCount}`)
  }
}

/**
 * Streams the response's body into `fileHandle`, if `request.shouldStoreBody` accepts it. The downloader of
 * expo-file-system is not used, because it follows redirects to any host.
 */
export async function streamDownload(request: DownloadRequest, fileHandle: FileHandle): Promise<TransferResponse> {
  const controller = new AbortController()
  const signal = AbortSignal.any([request.signal, controller.signal])
  const abortRequest = (): void => controller.abort()
  let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS)
  let byteCount = 0

  function handleProgress(): void {
    clearTimeout(idleTimer)
    idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS)
    request.onProgress(byteCount)
  }
  const scheduleProgress = createThrottledTask(handleProgress, PROGRESS_INTERVAL_MS, signal)

  function writeChunk(chunk: Uint8Array): void {
    if (chunk.length === 0) return
    fileHandle.writeBytes(chunk)
    byteCount += chunk.length
    scheduleProgress()
  }

  try {
    const { url, headers } = request
    const response = await fetch(url, { headers, signal, redirect: 'manual', credentials: 'omit' })
    const head = { statusCode: response.status, headers: Object.fromEntries(response.headers) }
    if (!request.shouldStoreBody(head)) return head
    await response.body?.pipeTo(new WritableStream({ write: writeChunk }), { signal })
    checkContentLength(response.headers, byteCount)
    return head
  } finally {
    clearTimeout(idleTimer)
    // Ends the progress task, and the connection of a response whose body was not read.
    abortRequest()
  }
}
