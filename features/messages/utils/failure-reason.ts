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
  'country_restricted',
  'platform_setup',
  'platform_unavailable',
  'message_refused',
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

const PERMISSION_ERROR_CODES = Array.from({ length: 100 }, (_, index) => 200 + index)

/** A string is one of the site's own error codes, and a number one of the messaging platform's. */
const ERROR_CODES_BY_REASON: [FailureReason, (string | number)[]][] = [
  ['window_expired', ['window_expired', 131047]],
  ['contact_blocked', ['contact_blocked']],
  ['undeliverable', [131021, 131026, 131062, 137000]],
  ['marketing_held', [130472, 131049]],
  ['opted_out', [131050]],
  ['country_restricted', [130497]],
  ['file_refused', [131052, 131053]],
  ['template_mismatch', [132000, 132008, 132012]],
  ['template_unavailable', [132001, 132007, 132016, 132068]],
  ['template_too_long', [132005]],
  ['template_paused', [132015, 132069]],
  ['rate_limited', [4, 80007, 130429, 131056]],
  ['account_restricted', [368, 131031, 131042, 131044, 131048, 131064]],
  ['platform_setup', [0, 3, 10, 190, ...PERMISSION_ERROR_CODES, 131005, 131030, 131037, 131045, 131063, 133016]],
  ['platform_unavailable', [131000, 131016, 131057]],
  ['message_refused', [131008, 131009, 131051, 135000]]
]

const REASONS_BY_ERROR_CODE = new Map(
  ERROR_CODES_BY_REASON.flatMap(([reason, errorCodes]) => errorCodes.map((code) => [String(code), reason] as const))
)

export function getReasonForErrorCode(errorCode: string | number | null): FailureReason | undefined {
  return REASONS_BY_ERROR_CODE.get(String(errorCode))
}

/** What removes a failure's cause: a retry, a changed message, an Admin, the customer or the messaging platform. */
export type FailureRemedy = 'retry' | 'sender' | 'admin' | 'customer' | 'platform'

const REMEDIES: Record<FailureReason, FailureRemedy> = {
  window_expired: 'retry',
  rate_limited: 'retry',
  platform_unavailable: 'retry',
  site_error: 'retry',
  invalid_response: 'retry',
  upload_failed: 'retry',
  timed_out: 'retry',
  earlier_failed: 'retry',
  unknown: 'retry',
  file_refused: 'sender',
  file_too_large: 'sender',
  file_deleted: 'sender',
  template_mismatch: 'sender',
  template_unavailable: 'sender',
  template_too_long: 'sender',
  template_paused: 'sender',
  account_restricted: 'admin',
  platform_setup: 'admin',
  message_refused: 'admin',
  contact_blocked: 'admin',
  not_allowed: 'admin',
  host_refused: 'admin',
  undeliverable: 'customer',
  opted_out: 'customer',
  marketing_held: 'platform',
  country_restricted: 'platform'
}

export function getFailureRemedy(reason: FailureReason): FailureRemedy {
  return REMEDIES[reason]
}

/** Whether another template, or other values for it, would be accepted. */
export function isTemplateFailure(reason: FailureReason): boolean {
  return reason.startsWith('template_')
}
