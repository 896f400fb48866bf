import { millisecondsInSecond } from 'date-fns/constants'
import * as z from 'zod'

import { getHeader, hasApiHeader, isHtml, type SiteResponse } from './site-response'

/** `unauthorized`, `forbidden`, `not_found` and `rejected` are always the plugin's own answers. */
type ApiErrorKind =
  | 'offline'
  /** A timeout, a reset, a 408 or a truncated body. */
  | 'unreachable'
  | 'redirected'
  /** A 2xx that cannot be used. The site may have handled the request. */
  | 'invalid_response'
  | 'unauthorized'
  | 'forbidden'
  | 'not_found'
  | 'rejected'
  /** The host's 401, such as a members-only page. It says nothing about the device token. */
  | 'host_unauthorized'
  /** The host's other 4xx, except 408, 413 and 429. It says nothing about a role or a record. */
  | 'host_refused'
  | 'too_large'
  | 'rate_limited'
  | 'server'
  | 'cancelled'

/** The host is everything in front of the plugin: a proxy, a firewall, a page cache or another plugin. */
type ErrorSource = 'plugin' | 'host'

/** Why a 2xx cannot be used. */
interface BodyDefect {
  /** `other_user` is another user's `/me`, which a page cache has kept. */
  type: 'web_page' | 'extra_text' | 'invalid_field' | 'other_user'
  /** The path of the invalid field, such as `contact.id`. */
  field?: string
}

interface ApiErrorDetails {
  response?: SiteResponse
  source?: ErrorSource
  defect?: BodyDefect
  cause?: unknown
}

const KIND_BY_STATUS_CODE: Record<number, ApiErrorKind> = { 408: 'unreachable', 413: 'too_large', 429: 'rate_limited' }
const PLUGIN_KIND_BY_STATUS_CODE: Record<number, ApiErrorKind> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found'
}

const errorBodySchema = z.object({ code: z.union([z.string(), z.number().transform(String)]) })

export class ApiError extends Error {
  override readonly name = 'ApiError'
  readonly kind: ApiErrorKind
  readonly statusCode: number | null
  /** Who sent the error status. Null without a response, and for a 2xx. */
  readonly source: ErrorSource | null
  /** The `code` of the plugin's error body, such as `window_expired`. Null for the host's errors. */
  readonly code: string | null
  readonly body: unknown
  readonly defect: BodyDefect | null
  readonly retryAfterMs: number | null
  /** The account whose request failed, set by its client. Null for a request that was never sent. */
  accountId: string | null = null

  constructor(kind: ApiErrorKind, { response, source, defect, cause }: ApiErrorDetails = {}) {
    super(`Site request failed: kind=${kind}, statusCode=${response?.statusCode ?? 'none'}`, { cause })
    this.kind = kind
    this.statusCode = response?.statusCode ?? null
    this.source = source ?? null
    this.code = source === 'plugin' ? getErrorCode(response?.body) : null
    this.body = response?.body
    this.defect = defect ?? null
    this.retryAfterMs = response ? parseRetryAfterMs(response) : null
  }
}

export function isApiError(error: unknown, ...kinds: ApiErrorKind[]): boolean {
  return error instanceof ApiError && kinds.includes(error.kind)
}

/** Creates the error for a response whose status is not 2xx. */
export function createStatusError(response: SiteResponse, isApiHeaderExpected: boolean = false): ApiError {
  const source = getErrorSource(response, isApiHeaderExpected)
  return new ApiError(getErrorKind(response.statusCode, source, isApiHeaderExpected), { response, source })
}

function getErrorCode(body: unknown): string | null {
  return errorBodySchema.safeParse(body).data?.code ?? null
}

function getErrorSource(response: SiteResponse, isApiHeaderExpected: boolean): ErrorSource {
  if (hasApiHeader(response)) return 'plugin'
  if (isApiHeaderExpected) return 'host'
  // This plugin sets no header, so only a Basic challenge or an error page identifies the host.
  if (response.statusCode === 401) return /^basic\b/i.test(getHeader(response, 'WWW-Authenticate')) ? 'host' : 'plugin'
  return isHtml(response) && getErrorCode(response.body) === null ? 'host' : 'plugin'
}

function getErrorKind(statusCode: number, source: ErrorSource, isApiHeaderExpected: boolean): ApiErrorKind {
  if (statusCode < 400) return 'redirected'
  if (statusCode >= 500) return 'server'
  const kind = KIND_BY_STATUS_CODE[statusCode]
  if (kind) return kind
  if (source === 'plugin') return PLUGIN_KIND_BY_STATUS_CODE[statusCode] ?? 'rejected'
  if (statusCode !== 401) return 'host_refused'
  // `host_unauthorized` revokes the account after 24 hours, a rule that holds only for sites with the header.
  return isApiHeaderExpected ? 'host_unauthorized' : 'unreachable'
}

/** `Retry-After` holds either seconds or an HTTP date by the site's clock. */
function parseRetryAfterMs(response: SiteResponse): number | null {
  const header = getHeader(response, 'Retry-After')
  const siteTimeMs = Date.parse(getHeader(response, 'Date')) || Date.now()
  const delayMs = /^\d+$/.test(header) ? Number(header) * millisecondsInSecond : Date.parse(header) - siteTimeMs
  return Number.isNaN(delayMs) ? null : Math.max(0, delayMs)
}
