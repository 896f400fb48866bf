import { onlineManager } from '@tanstack/react-query'

import type { FileStorage, TransferRequest } from '@/adapters/file-storage'
import type { AccountClient } from '@/lib/network/account-client'
import { ApiError, createStatusError, type ErrorResponse } from '@/lib/network/api-error'
import { isUrlUnderSite } from '@/lib/network/url-path'

import { type LocalFile, type Media, mediaSchema } from '../schemas/media.schema'
import { getLocalFileId } from '../utils/storage-paths'

export interface TransferOptions {
  onProgress?: (fraction: number) => void
  signal?: AbortSignal
}

interface Transfer extends TransferOptions {
  path: string
  /** Absolute, or relative to the site. */
  url: string
  sizeBytes: number
}

/** Rejects with an `ApiError` if the URL is outside the account's site or `sendRequest` gets no response. */
async function runTransfer<Response>(
  client: AccountClient,
  transfer: Transfer,
  sendRequest: (request: TransferRequest) => Promise<Response>
): Promise<Response> {
  const url = client.resolveUrl(transfer.url)
  if (!isUrlUnderSite(client.siteUrl, url)) throw new ApiError('invalid_response')
  if (!onlineManager.isOnline()) throw new ApiError('offline')

  const signal = transfer.signal ? AbortSignal.any([client.signal, transfer.signal]) : client.signal
  try {
    return await sendRequest({
      url,
      signal,
      path: transfer.path,
      // The system's HTTP cache is shared by all accounts and outlives their removal.
      headers: { ...client.getAuthorizationHeaders(url), 'Cache-Control': 'no-store' },
      onProgress: (byteCount) => transfer.onProgress?.(Math.min(1, byteCount / Math.max(1, transfer.sizeBytes)))
    })
  } catch (cause) {
    if (signal.aborted) throw new ApiError('cancelled', { cause })
    throw new ApiError(onlineManager.isOnline() ? 'unreachable' : 'offline', { cause })
  }
}

async function checkStatus(client: AccountClient, response: ErrorResponse): Promise<void> {
  if (response.statusCode < 300) return
  const error = createStatusError(response)
  if (error.kind !== 'unauthorized') throw error

  // An upload may have followed a redirect, which drops the token. This rejects only if the token is revoked.
  await client.confirmAuthorization()
  throw new ApiError('redirected', { response })
}

/** Returns null for a body that is not JSON, such as a proxy's error page. */
function parseJsonBody(body: string): unknown {
  try {
    return JSON.parse(body)
  } catch {
    return null
  }
}

function createTextFields({ uri, fileName, width, height, durationMs }: LocalFile): Record<string, string> {
  // The site answers a repeated `clientUploadId` with the stored record, so a lost response stores no second copy.
  const fields: Record<string, string> = { fileName, clientUploadId: getLocalFileId(uri) }
  for (const [name, value] of Object.entries({ width, height, durationMs })) {
    if (value !== null && value > 0) fields[name] = String(Math.round(value))
  }
  return fields
}

export async function uploadMedia(
  client: AccountClient,
  fileStorage: FileStorage,
  file: LocalFile,
  options?: TransferOptions
): Promise<Media> {
  const transfer = { ...options, path: file.uri, url: '/media', sizeBytes: file.sizeBytes }
  const response = await runTransfer(client, transfer, (request) =>
    fileStorage.uploadFile({ ...request, fieldName: 'file', mime: file.mime, textFields: createTextFields(file) })
  )
  const body = parseJsonBody(response.body)
  await checkStatus(client, { ...response, body })

  const result = mediaSchema.safeParse(body)
  if (!result.success) throw new ApiError('invalid_response', { cause: result.error })
  return result.data
}

export async function downloadMedia(
  client: AccountClient,
  fileStorage: FileStorage,
  transfer: Transfer
): Promise<void> {
  const { statusCode } = await runTransfer(client, transfer, (request) => fileStorage.downloadFile(request))
  await checkStatus(client, { statusCode, headers: {}, body: null })
}
