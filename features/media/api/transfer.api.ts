import { onlineManager } from '@tanstack/react-query'

import type { FileStorage, TransferRequest, UploadRequest, UploadResponse } from '@/adapters/file-storage'
import { createId } from '@/lib/id'
import type { AccountClient } from '@/lib/network/account-client'
import { ApiError, createStatusError } from '@/lib/network/api-error'
import { CACHE_BUSTING_PARAMETER } from '@/lib/network/http'
import { parseResponse } from '@/lib/network/parse-response'
import { isSuccessful, parseJsonBody, type ResponseHead, type SiteResponse } from '@/lib/network/site-response'
import { isUrlUnderSite } from '@/lib/network/url-path'

import { type LocalFile, type Media, mediaSchema } from '../schemas/media.schema'
import { isHostPage } from '../utils/host-page'
import { getLocalFileId } from '../utils/storage-paths'

const UPLOAD_STALL_TIMEOUT_MS = 30_000

export interface TransferOptions {
  onProgress?: (fraction: number) => void
  signal?: AbortSignal
  /** The chat that an upload belongs to. Without it, the file joins the team's shared library. */
  chatId?: string
}

interface Transfer extends TransferOptions {
  path: string
  /** Absolute, or relative to the site. */
  url: string
  sizeBytes: number
}

interface Download extends Transfer {
  mime: string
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

async function checkStatus(client: AccountClient, response: SiteResponse): Promise<void> {
  if (isSuccessful(response)) return
  const error = createStatusError(response, client.siteProfile.getState().hasApiHeader)
  if (error.kind !== 'unauthorized') throw error

  // A host may drop the token from transfers only. This rejects only if the token is revoked.
  await client.confirmAuthorization()
  throw new ApiError('redirected', { response })
}

function createTextFields({ uri, fileName, width, height, durationMs }: LocalFile): Record<string, string> {
  // The site answers a repeated `clientUploadId` with the stored record, so a lost response stores no second copy.
  const fields: Record<string, string> = { fileName, clientUploadId: getLocalFileId(uri) }
  for (const [name, value] of Object.entries({ width, height, durationMs })) {
    if (value !== null && value > 0) fields[name] = String(Math.round(value))
  }
  return fields
}

/** Rejects if the upload makes no progress for `UPLOAD_STALL_TIMEOUT_MS`. A slow upload may take any time. */
async function uploadWithStallTimeout(fileStorage: FileStorage, request: UploadRequest): Promise<UploadResponse> {
  const stall = new AbortController()
  const startTimer = (): ReturnType<typeof setTimeout> => setTimeout(() => stall.abort(), UPLOAD_STALL_TIMEOUT_MS)
  let timer = startTimer()

  function onProgress(byteCount: number): void {
    clearTimeout(timer)
    timer = startTimer()
    request.onProgress(byteCount)
  }

  try {
    return await fileStorage.uploadFile({
      ...request,
      onProgress,
      signal: AbortSignal.any([request.signal, stall.signal])
    })
  } finally {
    clearTimeout(timer)
  }
}

export async function uploadMedia(
  client: AccountClient,
  fileStorage: FileStorage,
  file: LocalFile,
  options?: TransferOptions
): Promise<Media> {
  // A host may reset the connection instead of answering 413, and that would be retried.
  if (file.sizeBytes > (client.siteProfile.getState().maxUploadBytes ?? Infinity)) throw new ApiError('too_large')

  const transfer = { ...options, path: file.uri, url: '/media', sizeBytes: file.sizeBytes }
  const textFields = createTextFields(file)
  if (options?.chatId && client.hasCapability('media_sources')) textFields.chatId = options.chatId
  if (file.waveform && client.hasCapability('waveforms')) textFields.waveform = file.waveform.join(',')
  const form = { fieldName: 'file', mime: file.mime, textFields }
  return client.trackRequest({ method: 'POST', path: transfer.url }, async () => {
    const rawResponse = await runTransfer(client, transfer, (request) =>
      uploadWithStallTimeout(fileStorage, { ...request, ...form })
    )
    const response = { ...rawResponse, body: parseJsonBody(rawResponse.body) }
    await checkStatus(client, response)
    return parseResponse(response, mediaSchema, client.siteProfile.getState().hasApiHeader)
  })
}

/** A URL that has a query of its own may be signed, so it stays unchanged. */
function addCacheBustingParameter(url: string): string {
  return url.includes('?') ? url : `${url}?${CACHE_BUSTING_PARAMETER}=${createId()}`
}

export function downloadMedia(client: AccountClient, fileStorage: FileStorage, download: Download): Promise<void> {
  function shouldStoreBody(response: ResponseHead): boolean {
    return isSuccessful(response) && !isHostPage(response, download, client.siteProfile.getState().hasApiHeader)
  }

  // The file's own URL is not reported, because it may hold a file name.
  return client.trackRequest({ method: 'GET', path: '/media/:id' }, async () => {
    const transfer = { ...download, url: addCacheBustingParameter(download.url) }
    const head = await runTransfer(client, transfer, (request) =>
      fileStorage.downloadFile({ ...request, shouldStoreBody })
    )
    const response = { ...head, body: null }
    await checkStatus(client, response)
    if (!shouldStoreBody(head)) throw new ApiError('invalid_response', { response, defect: { type: 'web_page' } })
  })
}
