import { onlineManager } from '@tanstack/react-query'
import { create, isCancel } from 'axios'

import type { AppConfig } from '@/types/app-config'

import { createId } from '../id'
import { ApiError } from './api-error'
import { parseJsonBody, type SiteResponse } from './site-response'

const REQUEST_TIMEOUT_MS = 15_000

/** Each GET has a new value of this parameter, because page caches often ignore `Cache-Control` and `Authorization`. */
export const CACHE_BUSTING_PARAMETER = '_'
export const METHOD_OVERRIDE_HEADER = 'X-HTTP-Method-Override'

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'

export interface HttpRequest {
  method?: HttpMethod
  path: string
  params?: Record<string, string | number | null | undefined>
  headers?: Record<string, string>
  body?: unknown
  signal?: AbortSignal
}

export interface HttpClient {
  /** Resolves for every status, and rejects with an `ApiError` when nothing answers. */
  sendRequest(request: HttpRequest): Promise<SiteResponse>
}

/**
 * Follows no redirect: iOS drops the Authorization header on one, and the resulting 401 would look like a revoked token.
 * Sends no cookies, which two accounts on one site would share. axios sets both options on a `Request`, where React
 * Native's implementation loses them.
 */
function fetchFromSite(input: URL | Request | string, init?: RequestInit): Promise<Response> {
  return fetch(input, { ...init, redirect: 'manual', credentials: 'omit' })
}

/** Turns a PUT, PATCH or DELETE, which many hosts block, into a POST that names its method in a header. */
export function overrideMethod(request: HttpRequest): HttpRequest {
  const { method = 'GET', headers } = request
  if (method === 'GET' || method === 'POST') return request
  return { ...request, method: 'POST', headers: { ...headers, [METHOD_OVERRIDE_HEADER]: method } }
}

export function createHttpClient(siteUrl: string, config: AppConfig): HttpClient {
  const http = create({
    ...config.httpOptions,
    baseURL: siteUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    maxRedirects: 0,
    env: { fetch: fetchFromSite },
    // Android's HTTP client would otherwise keep responses on disk.
    headers: { 'Cache-Control': 'no-store' },
    transformResponse: parseJsonBody,
    validateStatus: null
  })

  return {
    async sendRequest({ method = 'GET', path, params, headers, body, signal }) {
      if (!onlineManager.isOnline()) throw new ApiError('offline')
      try {
        const response = await http.request<unknown>({
          method,
          url: path,
          params: method === 'GET' ? { ...params, [CACHE_BUSTING_PARAMETER]: createId() } : params,
          headers,
          data: body,
          signal
        })
        return { statusCode: response.status, headers: { ...response.headers }, body: response.data }
      } catch (cause) {
        throw new ApiError(isCancel(cause) ? 'cancelled' : 'unreachable', { cause })
      }
    }
  }
}
