import { fetch } from 'expo/fetch'
import { type File, UploadType } from 'expo-file-system'

import type { UploadRequest, UploadResponse } from '../file-storage'

const PREFLIGHT_TIMEOUT_MS = 15_000

/** Sends the upload's request without a body and resolves with the status code. A site answers it with a 4xx. */
async function sendPreflight({ url, headers, signal }: UploadRequest): Promise<number> {
  const response = await fetch(url, {
    method: 'POST',
    headers,
    signal: AbortSignal.any([signal, AbortSignal.timeout(PREFLIGHT_TIMEOUT_MS)]),
    redirect: 'manual',
    credentials: 'omit'
  })
  return response.status
}

/**
 * Streams `file` as a multipart POST, unless the URL redirects. The uploader of expo-file-system follows redirects to
 * any host, and `fetch` would hold the whole file in memory and report no progress, so `fetch` only tests the URL.
 */
export async function streamUpload(request: UploadRequest, file: File): Promise<UploadResponse> {
  const statusCode = await sendPreflight(request)
  if (statusCode >= 300 && statusCode < 400) return { statusCode, headers: {}, body: '' }

  const { status, headers, body } = await file.upload(request.url, {
    uploadType: UploadType.MULTIPART,
    fieldName: request.fieldName,
    mimeType: request.mime,
    parameters: request.textFields,
    headers: request.headers,
    signal: request.signal,
    onProgress: ({ bytesSent }) => request.onProgress(bytesSent),
    // An iOS background session never reports a lost connection, and its result is lost when the process ends.
    sessionType: 'foreground'
  })
  return { statusCode: status, headers, body }
}
