import { millisecondsInDay } from 'date-fns/constants'

import { getReasonForErrorCode, type FailureReason } from '@/features/messages/utils/failure-reason'
import { ApiError, isApiError, type ApiErrorKind } from '@/lib/network/api-error'

import type { OutboxEntry } from '../schemas/outbox.schema'

const PENDING_TIMEOUT_MS = millisecondsInDay
const LIMITED_ATTEMPT_COUNT = 3

const REASONS_BY_ERROR_KIND: Partial<Record<ApiErrorKind, FailureReason>> = {
  forbidden: 'not_allowed',
  too_large: 'file_refused',
  rate_limited: 'rate_limited',
  server: 'site_error',
  host_refused: 'site_error',
  redirected: 'invalid_response',
  invalid_response: 'invalid_response'
}

export function isUploadRequired({ attachment, content }: OutboxEntry): boolean {
  return attachment !== null && !content.mediaId
}

/** Returns the milliseconds until a pending entry fails; 0 if it is overdue. */
export function getRemainingPendingMs({ queuedAt }: OutboxEntry, nowMs: number): number {
  return Math.max(0, Date.parse(queuedAt) + PENDING_TIMEOUT_MS - nowMs)
}

/** Returns how many attempts may end in `error` before `entry` fails. Infinity keeps it pending until its timeout. */
export function getMaxAttemptCount(entry: OutboxEntry, error: unknown): number {
  // After a 401 the account is either revoked, which deletes the entry, or usable again, which resumes it.
  if (isApiError(error, 'offline', 'unauthorized', 'host_unauthorized')) return Infinity
  // Each attempt at an upload may use 100 MB of mobile data.
  if (isApiError(error, 'unreachable')) return isUploadRequired(entry) ? LIMITED_ATTEMPT_COUNT : Infinity
  return isApiError(error, 'rate_limited', 'server', 'invalid_response', 'redirected') ? LIMITED_ATTEMPT_COUNT : 1
}

export function getFailureReason(entry: OutboxEntry, error: unknown): FailureReason {
  const defaultReason = isUploadRequired(entry) ? 'upload_failed' : 'unknown'
  if (!(error instanceof ApiError)) return defaultReason
  return getReasonForErrorCode(error.code) ?? REASONS_BY_ERROR_KIND[error.kind] ?? defaultReason
}
