import { onlineManager } from '@tanstack/react-query'
import { create, isCancel, type AxiosInstance, type AxiosResponse } from 'axios'
import type * as z from 'zod'

import type { AppConfig } from '@/types/app-config'

import { ApiError, createStatusError } from './api-error'

const REQUEST_TIMEOUT_MS = 15_000

/**
 * Follows no redirect: iOS drops the Authorization header on one, and the resulting 401 would look like a revoked token.
 * Sends no cookies, which two accounts on one site would share. axios sets both options on a `Request`, where React
 * Native's implementation loses them.
 */
function fetchFromSite(input: URL | Request | string, init?: RequestInit): Promise<Response> {
  return fetch(input, { ...init, redirect: 'manual', credentials: 'omit' })
}

/** Creates an axios instance that resolves for every status and rejects with an `ApiError` when nothing answers. */
export function createHttpClient(siteUrl: string, config: AppConfig): AxiosInstance {
  const http = create({
    ...config.httpOptions,
    baseURL: siteUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    maxRedirects: 0,
    env: { fetch: fetchFromSite },
    // Android's HTTP client would otherwise keep responses on disk.
    headers: { 'Cache-Control': 'no-store' },
    validateStatus: null
  })

  http.interceptors.request.use((request) => {
    if (!onlineManager.isOnline()) throw new ApiError('offline')
    return request
  })

  http.interceptors.response.use(null, (error: unknown) => {
    if (error instanceof ApiError) throw error
    throw new ApiError(isCancel(error) ? 'cancelled' : 'unreachable', { cause: error })
  })

  return http
}

/** Returns the body parsed by `schema`. Throws an `ApiError` if the status is not 2xx or the body does not match. */
export function parseResponse<Body>(response: AxiosResponse<unknown>, schema: z.ZodType<Body>): Body {
  if (response.status < 200 || response.status >= 300) {
    throw createStatusError({ statusCode: response.status, headers: { ...response.headers }, body: response.data })
  }
  const result = schema.safeParse(response.data)
  if (!result.success) throw new ApiError('invalid_response', { cause: result.error })
  return result.data
}
