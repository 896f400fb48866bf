import { replaceEqualDeep } from '@tanstack/react-query'
import * as z from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { AppConfig } from '@/types/app-config'

import { createEmitter, type Subscribe } from '../async/emitter'
import { collectDroppedRecords, type DroppedRecords } from '../dropped-records'
import type { SiteClock } from '../time/site-clock'
import { ApiError, isApiError } from './api-error'
import { createHttpClient, overrideMethod, type HttpMethod, type HttpRequest } from './http'
import { parseResponse } from './parse-response'
import { BASE_SITE_PROFILE, readSiteProfile, type Capability, type SiteProfile } from './site-profile'
import { getHeader, hasApiHeader, type SiteResponse } from './site-response'
import { isUrlUnderSite, resolveSiteUrl } from './url-path'

export interface ApiRequest<Body> extends Omit<HttpRequest, 'headers'> {
  schema: z.ZodType<Body>
}

export interface RequestTarget {
  method: HttpMethod
  path: string
}

export interface RequestOutcome extends RequestTarget {
  /** Null if the request succeeded. */
  error: ApiError | null
  durationMs: number
}

export interface SiteState {
  /** Whether the latest request got no answer although the device was online. */
  isUnreachable: boolean
  /** Whether `/me` has failed and no request has succeeded since. Another request's failure may concern only itself. */
  isFailing: boolean
  /** The latest `GET /me`. */
  lastCheck: RequestOutcome | null
}

/** Sends one account's HTTP requests, and keeps what their responses say about the site. */
export interface SiteClient {
  siteState: StoreApi<SiteState>
  siteProfile: StoreApi<SiteProfile>
  hasCapability(capability: Capability): boolean
  /** Rejects with an `ApiError`. */
  request<Body>(request: ApiRequest<Body>): Promise<Body>
  /** Requests `/me`, refuses another user's, and updates `siteProfile`. */
  requestCurrentUser<Body>(schema: z.ZodType<Body>): Promise<Body>
  /** Resolves if the plugin answers `/me` and accepts the token. The plugin's 401 revokes the account. */
  confirmAuthorization(): Promise<void>
  /** Handles the outcome of an upload or a download, which `send` performs, like that of `request`. */
  trackRequest<Result>(target: RequestTarget, send: () => Promise<Result>): Promise<Result>
  /** Reports each request that was sent and not cancelled. */
  onRequestSettled: Subscribe<RequestOutcome>
  onRecordsDropped: Subscribe<RequestTarget & DroppedRecords>
  resolveUrl(pathOrUrl: string): string
  /** Returns no header for a URL outside the site, so the token cannot leave it. */
  getAuthorizationHeaders(url: string): Record<string, string>
}

export interface SiteClientOptions {
  account: { siteUrl: string; userId: string; siteProfile?: SiteProfile }
  /** Null for a revoked account, whose client serves only to delete its data. */
  deviceToken: string | null
  config: AppConfig
  onUnauthorized(): void
  onForbidden(path: string): void
}

const CURRENT_USER_TARGET: RequestTarget = { method: 'GET', path: '/me' }

/** Throws if every item of a list was dropped, because the list would look empty. */
function assertListsHaveValidItems(drops: DroppedRecords[]): void {
  const drop = drops.find(({ keptCount }) => keptCount === 0)
  if (drop) throw new ApiError('invalid_response', { defect: { type: 'invalid_field', field: drop.field } })
}

/** Once `signal` aborts, every request rejects as cancelled. */
export function createSiteClient(options: SiteClientOptions, siteClock: SiteClock, signal: AbortSignal): SiteClient {
  const { account, deviceToken } = options
  const http = createHttpClient(account.siteUrl, options.config)
  const authorizationHeaders = { Authorization: `Bearer ${deviceToken}` }
  const siteState = createStore<SiteState>(() => ({ isUnreachable: false, isFailing: false, lastCheck: null }))
  const siteProfile = createStore(() => account.siteProfile ?? BASE_SITE_PROFILE)
  const outcomes = createEmitter<RequestOutcome>()
  const droppedRecords = createEmitter<RequestTarget & DroppedRecords>()
  let hasReceivedOtherUser = false

  function hasCapability(capability: Capability): boolean {
    return siteProfile.getState().capabilities.includes(capability)
  }

  function recordOutcome(target: RequestTarget, startedAtMs: number, error: ApiError | null): void {
    const outcome = { ...target, error, durationMs: Date.now() - startedAtMs }
    const isCheck = target === CURRENT_USER_TARGET
    if (error?.defect?.type === 'other_user') hasReceivedOtherUser = true
    siteState.setState(({ isFailing, lastCheck }) => ({
      isUnreachable: error?.kind === 'unreachable',
      isFailing: error !== null && (isCheck || isFailing),
      lastCheck: isCheck ? outcome : lastCheck
    }))
    outcomes.emit(outcome)
    if (error?.kind === 'unauthorized') options.onUnauthorized()
    if (error?.kind === 'forbidden') options.onForbidden(target.path)
  }

  async function trackRequest<Result>(target: RequestTarget, send: () => Promise<Result>): Promise<Result> {
    const startedAtMs = Date.now()
    try {
      const result = await send()
      recordOutcome(target, startedAtMs, null)
      return result
    } catch (error) {
      if (error instanceof ApiError && !isApiError(error, 'offline', 'cancelled'))
        recordOutcome(target, startedAtMs, error)
      throw error
    }
  }

  async function fetchResponse(request: HttpRequest): Promise<SiteResponse> {
    if (deviceToken === null || signal.aborted) throw new ApiError('cancelled')
    // A query passes its own signal, which `queryClient.clear()` aborts on disposal.
    const httpRequest = { ...request, headers: authorizationHeaders, signal: request.signal ?? signal }
    const response = await http.sendRequest(
      hasCapability('method_override') ? overrideMethod(httpRequest) : httpRequest
    )
    if (signal.aborted) throw new ApiError('cancelled')
    // A page that the host has cached carries an old date.
    const isHostResponse = siteProfile.getState().hasApiHeader && !hasApiHeader(response)
    if (!isHostResponse) siteClock.applyDateHeader(getHeader(response, 'Date'))
    return response
  }

  function requestCurrentUser<Body>(schema: z.ZodType<Body>): Promise<Body> {
    return trackRequest(CURRENT_USER_TARGET, async () => {
      const response = await fetchResponse(CURRENT_USER_TARGET)
      const profile = readSiteProfile(response, account.userId, siteProfile.getState().hasApiHeader)
      hasReceivedOtherUser = false
      siteProfile.setState(replaceEqualDeep(siteProfile.getState(), profile), true)
      return parseResponse(response, schema, profile.hasApiHeader)
    })
  }

  async function confirmAuthorization(): Promise<void> {
    await requestCurrentUser(z.unknown())
  }

  async function sendRequest<Body>({ schema, ...request }: ApiRequest<Body>): Promise<Body> {
    const { method = 'GET', path } = request
    // A page cache that holds another user's `/me` also holds their chats.
    if (hasReceivedOtherUser && method === 'GET') await confirmAuthorization()
    return trackRequest({ method, path }, async () => {
      const response = await fetchResponse(request)
      const { result, drops } = collectDroppedRecords(() =>
        parseResponse(response, schema, siteProfile.getState().hasApiHeader)
      )
      // A later page is exempt, because its failure would block every page after it.
      if (!request.params?.cursor) assertListsHaveValidItems(drops)
      drops.forEach((drop) => droppedRecords.emit({ method, path, ...drop }))
      return result
    })
  }

  return {
    siteState,
    siteProfile,
    hasCapability,
    request: sendRequest,
    requestCurrentUser,
    confirmAuthorization,
    trackRequest,
    onRequestSettled: outcomes.subscribe,
    onRecordsDropped: droppedRecords.subscribe,
    resolveUrl: (pathOrUrl) => resolveSiteUrl(account.siteUrl, pathOrUrl),
    getAuthorizationHeaders: (url) => (isUrlUnderSite(account.siteUrl, url) ? authorizationHeaders : {})
  }
}
