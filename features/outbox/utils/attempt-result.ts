import { getReasonForErrorCode, type FailureReason } from '@/features/messages/utils/failure-reason'
import { ApiError, isApiError } from '@/lib/network/api-error'
import { numberSchema } from '@/lib/schemas'

import type { OutboxEntry } from '../schemas/outbox.schema'
import { isUploadRequired } from './outbox-entry'

/** The delays before the second and the third attempt after a 500. */
const SITE_ERROR_DELAYS_MS = [3000, 7000]
const UPLOAD_BUDGET_FACTOR = 3
const MIN_UPLOAD_BUDGET_BYTES = 20 * 1024 * 1024

export type WaitCause =
  | 'offline'
  | 'unreachable'
  | 'rate_limited'
  | 'invalid_response'
  | 'site_error'
  /** The host blocks every request. */
  | 'site_blocked'
  /** The host blocked this request, but not `/me`. */
  | 'request_blocked'
  /** The upload has used its budget in the background. */
  | 'background'

export interface Wait {
  type: 'wait'
  cause: WaitCause
  /** Null selects the exponential backoff, which ends as soon as the site answers again. */
  delayMs: number | null
}

export interface Failure {
  /** After a `refusal`, later entries continue. After a `failure`, they fail too, so that none overtakes this one. */
  type: 'refusal' | 'failure'
  reason: FailureReason
}

export type AttemptResult = Wait | Failure

/** A `refusal`, because each entry has its own 24-hour timeout and later entries must continue. */
export const PENDING_TIMEOUT_RESULT: Failure = { type: 'refusal', reason: 'timed_out' }

export interface FailedAttempt {
  entry: OutboxEntry
  error: unknown
  /** Whether `/me` failed too. It is requested only if `needsSiteCheck(error)`. */
  isSiteDown: boolean
  /** Why the entry waited after each of its earlier attempts. */
  earlierCauses: WaitCause[]
  /** The bytes that its uploads have sent since the app last entered or left the foreground. */
  uploadedBytes: number
  isForeground: boolean
}

function createWait(cause: WaitCause, delayMs: number | null = null): Wait {
  return { type: 'wait', cause, delayMs }
}

/** Whether `error` is a host's answer that may apply to this request or to the whole site. */
export function needsSiteCheck(error: unknown): boolean {
  const isHostCrash = error instanceof ApiError && error.source === 'host' && error.statusCode === 500
  return isHostCrash || isApiError(error, 'host_refused', 'host_unauthorized', 'redirected')
}

export function isDeletedFileError({ content }: OutboxEntry, error: unknown): boolean {
  return isApiError(error, 'not_found') && Boolean(content.mediaId)
}

/** Returns the `code` of an error response if it is a number, as the messaging platform's codes are. */
export function getErrorCode(error: unknown): number | undefined {
  return error instanceof ApiError ? numberSchema.safeParse(error.code).data : undefined
}

function classifyServerError({ statusCode, code }: ApiError, attempt: FailedAttempt): AttemptResult {
  // 0 is also the default code of a PHP exception, so in a 5xx it identifies nothing.
  const platformReason = code === '0' ? undefined : getReasonForErrorCode(code)
  const isRefusedByPlatform = platformReason !== undefined && platformReason !== 'platform_unavailable'
  const isOutage = attempt.isSiteDown || (statusCode !== 500 && !isRefusedByPlatform)
  if (isOutage) return createWait('unreachable')

  const delayMs = SITE_ERROR_DELAYS_MS[attempt.earlierCauses.filter((cause) => cause === 'site_error').length]
  if (delayMs === undefined) return { type: 'failure', reason: platformReason ?? 'site_error' }
  return createWait('site_error', delayMs)
}

function classifyHostRefusal({ isSiteDown, earlierCauses }: FailedAttempt): AttemptResult {
  if (isSiteDown) return createWait('site_blocked')
  // An outage may have ended between the request and `/me`, so only a second refusal in a row is final.
  if (earlierCauses.at(-1) !== 'request_blocked') return createWait('request_blocked', 0)
  return { type: 'refusal', reason: 'host_refused' }
}

function getRefusalReason({ entry, error }: FailedAttempt): FailureReason {
  const platformReason = error instanceof ApiError && getReasonForErrorCode(error.code)
  if (platformReason) return platformReason
  if (isApiError(error, 'forbidden')) return 'not_allowed'
  if (isApiError(error, 'too_large')) return 'file_too_large'
  if (isDeletedFileError(entry, error)) return 'file_deleted'
  return isUploadRequired(entry) ? 'upload_failed' : 'unknown'
}

function classifyError(error: ApiError, attempt: FailedAttempt): AttemptResult {
  switch (error.kind) {
    case 'offline':
    case 'unreachable':
    case 'invalid_response':
      return createWait(error.kind)
    // The session is about to end. Its successor resumes the entry, unless the account is revoked.
    case 'unauthorized':
    case 'cancelled':
      return createWait('unreachable')
    case 'rate_limited':
      // `Retry-After: 0` would repeat the request without a pause.
      return createWait('rate_limited', error.retryAfterMs === 0 ? null : error.retryAfterMs)
    case 'server':
      return classifyServerError(error, attempt)
    case 'host_refused':
    case 'host_unauthorized':
    case 'redirected':
      return classifyHostRefusal(attempt)
    case 'forbidden':
    case 'not_found':
    case 'rejected':
    case 'too_large':
      return { type: 'refusal', reason: getRefusalReason(attempt) }
  }
}

function isUploadBudgetSpent({ entry, uploadedBytes }: FailedAttempt): boolean {
  const budgetBytes = Math.max(MIN_UPLOAD_BUDGET_BYTES, UPLOAD_BUDGET_FACTOR * (entry.attachment?.sizeBytes ?? 0))
  return isUploadRequired(entry) && uploadedBytes >= budgetBytes
}

/** Decides whether an entry stays pending or fails after an attempt that the site did not accept. */
export function classifyAttempt(attempt: FailedAttempt): AttemptResult {
  if (!(attempt.error instanceof ApiError)) return { type: 'refusal', reason: getRefusalReason(attempt) }

  const result = classifyError(attempt.error, attempt)
  if (result.type !== 'wait' || !isUploadBudgetSpent(attempt)) return result
  // In the background, the cause may be that iOS has suspended the app.
  return attempt.isForeground ? { type: 'failure', reason: 'upload_failed' } : createWait('background', Infinity)
}
