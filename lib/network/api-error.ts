import { millisecondsInSecond } from 'date-fns/constants'
import * as z from 'zod'

export type ApiErrorKind =
  | 'offline'
  | 'unreachable'
  | 'redirected'
  | 'invalid_response'
  | 'unauthorized'
  | 'forbidden'
  | 'not_found'
  | 'too_large'
  | 'rate_limited'
  | 'rejected'
  | 'server'
  | 'cancelled'

export interface ErrorResponse {
  statusCode: number
  headers: Record<string, unknown>
  /** The parsed JSON body, if it has one. */
  body: unknown
}

const KIND_BY_STATUS_CODE: Record<number, ApiErrorKind> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  408: 'unreachable',
  413: 'too_large',
  429: 'rate_limited'
}

const errorBodySchema = z.object({ code: z.union([z.string(), z.number().transform(String)]) })

export class ApiError extends Error {
  override readonly name = 'ApiError'
  readonly kind: ApiErrorKind
  readonly statusCode: number | null
  /** The `code` of the site's error body, such as `window_expired`. */
  readonly code: string | null
  readonly body: unknown
  readonly retryAfterMs: number | null

  constructor(kind: ApiErrorKind, { response, cause }: { response?: ErrorResponse; cause?: unknown } = {}) {
    super(`Site request failed: kind=${kind}, statusCode=${response?.statusCode ?? 'none'}`, { cause })
    this.kind = kind
    this.statusCode = response?.statusCode ?? null
    this.code = errorBodySchema.safeParse(response?.body).data?.code ?? null
    this.body = response?.body
    this.retryAfterMs = response ? parseRetryAfterMs(response) : null
  }
}

export function isApiError(error: unknown, ...kinds: ApiErrorKind[]): boolean {
  return error instanceof ApiError && kinds.includes(error.kind)
}

/** Creates the error for a response whose status is not 2xx. */
export function createStatusError(response: ErrorResponse): ApiError {
  return new ApiError(getErrorKind(response), { response })
}

function getErrorKind(response: ErrorResponse): ApiErrorKind {
  // A Basic challenge comes from a proxy in front of the site, so it says nothing about the device token.
  if (/^basic\b/i.test(getHeader(response, 'www-authenticate'))) return 'unreachable'
  if (response.statusCode < 400) return 'redirected'
  if (response.statusCode >= 500) return 'server'
  return KIND_BY_STATUS_CODE[response.statusCode] ?? 'rejected'
}

function getHeader({ headers }: ErrorResponse, lowerCaseName: string): string {
  const header = Object.entries(headers).find(([name]) => name.toLowerCase() === lowerCaseName)
  return header ? String(header[1]) : ''
}

/** `Retry-After` holds either seconds or an HTTP date by the site's clock. */
function parseRetryAfterMs(response: ErrorResponse): number | null {
  const header = getHeader(response, 'retry-after')
  const siteTimeMs = Date.parse(getHeader(response, 'date')) || Date.now()
  const delayMs = /^\d+$/.test(header) ? Number(header) * millisecondsInSecond : Date.parse(header) - siteTimeMs
  return Number.isNaN(delayMs) ? null : Math.max(0, delayMs)
}
