import type { QueryClient } from '@tanstack/react-query'
import { io, type Socket } from 'socket.io-client'
import * as z from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { KeyValueStorage } from '@/adapters/key-value-storage'
import type { AppConfig } from '@/types/app-config'

import { createAccountStorage, type AccountStorage } from '../storage/account-storage'
import { createQueryPersister, type QueryPersister } from '../storage/query-persister'
import { createSiteClock, type SiteClock } from '../time/site-clock'
import { ApiError, isApiError } from './api-error'
import { createHttpClient, parseResponse } from './http'
import { createQueryClient } from './react-query'
import { isUrlUnderSite, resolveSiteUrl } from './url-path'

export interface ApiRequest<Body> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  path: string
  params?: Record<string, string | number | null | undefined>
  body?: unknown
  schema: z.ZodType<Body>
  signal?: AbortSignal
}

export interface SiteState {
  /** Whether the latest request got no answer although the device was online. */
  isUnreachable: boolean
}

/** One account's access to its site, query cache and storage. */
export interface AccountClient {
  accountId: string
  siteUrl: string
  userId: string
  queryClient: QueryClient
  queryPersister: QueryPersister
  storage: AccountStorage
  siteState: StoreApi<SiteState>
  siteClock: SiteClock
  /** Aborts when the client is disposed. */
  signal: AbortSignal
  /** Rejects with an `ApiError`. */
  request<Body>(request: ApiRequest<Body>): Promise<Body>
  resolveUrl(pathOrUrl: string): string
  /** Returns no header for a URL outside the site, so the token cannot leave it. */
  getAuthorizationHeaders(url: string): Record<string, string>
  /** Requests `/me`, to check a 401 from a transport that follows redirects. A real 401 revokes the account. */
  confirmAuthorization(): Promise<void>
  getSiteTimeMs(): number
  /** Returns an unconnected socket, for `keepSocketConnected`. */
  createSocket(namespace: string): Socket
  dispose(): void
}

export interface AccountClientOptions {
  account: { id: string; siteUrl: string; userId: string }
  /** Null for a revoked account, whose client serves only to delete its data. */
  deviceToken: string | null
  keyValueStorage: KeyValueStorage
  config: AppConfig
  onUnauthorized(): void
  onForbidden(path: string): void
}

export function createAccountClient(options: AccountClientOptions): AccountClient {
  const { account, deviceToken } = options
  const disposal = new AbortController()
  const http = createHttpClient(account.siteUrl, options.config)
  const authorizationHeaders = { Authorization: `Bearer ${deviceToken}` }
  const storage = createAccountStorage(options.keyValueStorage, account.id, disposal.signal)
  const siteState = createStore<SiteState>(() => ({ isUnreachable: false }))
  const siteClock = createSiteClock(storage)
  const queryClient = createQueryClient()
  queryClient.mount()

  async function sendRequest<Body>({ path, body, schema, signal, ...request }: ApiRequest<Body>): Promise<Body> {
    if (deviceToken === null || disposal.signal.aborted) throw new ApiError('cancelled')
    try {
      const response = await http.request<unknown>({
        ...request,
        url: path,
        data: body,
        headers: authorizationHeaders,
        // A query passes its own signal, which `queryClient.clear()` aborts on disposal.
        signal: signal ?? disposal.signal
      })
      if (disposal.signal.aborted) throw new ApiError('cancelled')
      siteState.setState({ isUnreachable: false })
      siteClock.applyDateHeader(response.headers.date)
      return parseResponse(response, schema)
    } catch (error) {
      if (isApiError(error, 'unreachable')) siteState.setState({ isUnreachable: true })
      if (isApiError(error, 'unauthorized')) options.onUnauthorized()
      if (isApiError(error, 'forbidden')) options.onForbidden(path)
      throw error
    }
  }

  function createSocket(namespace: string): Socket {
    // socket.io-client reads a URL's path as the namespace, so the site's subdirectory goes in `path`.
    const { origin, pathname } = new URL(`${account.siteUrl}/socket.io`)
    return io(origin + namespace, {
      path: pathname,
      auth: { token: deviceToken },
      transports: ['websocket'],
      autoConnect: false,
      reconnection: false,
      forceNew: true
    })
  }

  return {
    accountId: account.id,
    siteUrl: account.siteUrl,
    userId: account.userId,
    queryClient,
    queryPersister: createQueryPersister(queryClient, storage),
    storage,
    siteState,
    siteClock,
    signal: disposal.signal,
    request: sendRequest,
    createSocket,
    resolveUrl: (pathOrUrl) => resolveSiteUrl(account.siteUrl, pathOrUrl),
    getAuthorizationHeaders: (url) => (isUrlUnderSite(account.siteUrl, url) ? authorizationHeaders : {}),
    getSiteTimeMs: () => Date.now() + siteClock.offsetMs.getState(),
    async confirmAuthorization() {
      await sendRequest({ path: '/me', schema: z.unknown() })
    },
    dispose() {
      disposal.abort()
      queryClient.unmount()
      queryClient.clear()
    }
  }
}
