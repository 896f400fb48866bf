import { ApiError } from '@/lib/network/api-error'

export type PairingFailureReason =
  | 'code_expired'
  | 'offline'
  | 'unreachable'
  | 'wrong_plugin_version'
  | 'redirected'
  | 'invalid_response'
  | 'extra_text'
  | 'invalid_field'
  | 'host_refused'
  | 'authorization_removed'
  | 'other_user'
  | 'refused'
  | 'site_error'
  | 'storage_failed'

export class PairingError extends Error {
  override readonly name = 'PairingError'
  readonly reason: PairingFailureReason
  /** The response field that `invalid_field` refers to. */
  readonly field: string | undefined

  constructor(reason: PairingFailureReason, cause?: unknown) {
    super(`Pairing failed: reason=${reason}`, { cause })
    this.reason = reason
    this.field = cause instanceof ApiError ? cause.defect?.field : undefined
  }
}

/** Maps a failure of `POST /pair` to its cause. */
export function getPairingFailureReason({ kind, statusCode, defect }: ApiError): PairingFailureReason {
  if (statusCode === 410) return 'code_expired'
  if (statusCode === 404 || statusCode === 426) return 'wrong_plugin_version'
  // `/pair` needs no token, so its 401 is not the plugin's.
  if (statusCode === 401 || kind === 'host_refused') return 'host_refused'
  if (defect && defect.type !== 'web_page') return defect.type
  if (kind === 'offline' || kind === 'unreachable' || kind === 'redirected' || kind === 'invalid_response') return kind
  return kind === 'server' || kind === 'rate_limited' ? 'site_error' : 'refused'
}

/** Maps a failure of the first `GET /me` to its cause. Returns null for a failure that may be temporary. */
export function getTokenFailureReason({ kind, defect }: ApiError): PairingFailureReason | null {
  // The plugin refuses a token that it has just issued only if the token does not reach it.
  if (kind === 'unauthorized') return 'authorization_removed'
  if (kind === 'host_unauthorized' || kind === 'host_refused') return 'host_refused'
  return defect?.type === 'other_user' ? 'other_user' : null
}
