export const FAILURE_REASONS = [
  'window_expired',
  'undeliverable',
  'marketing_held',
  'opted_out',
  'contact_blocked',
  'file_refused',
  'file_too_large',
  'file_deleted',
  'template_mismatch',
  'template_unavailable',
  'template_too_long',
  'template_paused',
  'account_restricted',
  'rate_limited',
  'not_allowed',
  'site_error',
  'host_refused',
  'invalid_response',
  'upload_failed',
  'timed_out',
  'earlier_failed',
  'unknown'
] as const

export type FailureReason = (typeof FAILURE_REASONS)[number]

/** The site's own error codes, then those of the messaging platform. */
const REASONS_BY_ERROR_CODE = new Map<string, FailureReason>([
  ['window_expired', 'window_expired'],
  ['contact_blocked', 'contact_blocked'],
  ['131047', 'window_expired'],
  ['131026', 'undeliverable'],
  ['131049', 'marketing_held'],
  ['131050', 'opted_out'],
  ['131053', 'file_refused'],
  ['132000', 'template_mismatch'],
  ['132001', 'template_unavailable'],
  ['132005', 'template_too_long'],
  ['132015', 'template_paused'],
  ['130429', 'rate_limited'],
  ['131056', 'rate_limited'],
  ['131042', 'account_restricted'],
  ['131031', 'account_restricted'],
  ['131048', 'account_restricted']
])

export function getReasonForErrorCode(errorCode: string | number | null): FailureReason | undefined {
  return REASONS_BY_ERROR_CODE.get(String(errorCode))
}

const TRANSIENT_REASONS: FailureReason[] = [
  'window_expired',
  'rate_limited',
  'site_error',
  'invalid_response',
  'upload_failed',
  'timed_out',
  'earlier_failed',
  'unknown'
]

/** Whether the same message would fail again unless someone removes the cause. */
export function isPermanentFailure(reason: FailureReason): boolean {
  return !TRANSIENT_REASONS.includes(reason)
}

/** Whether another template, or other values for it, would be accepted. */
export function isTemplateFailure(reason: FailureReason): boolean {
  return reason.startsWith('template_')
}
