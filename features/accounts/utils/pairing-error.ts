import type { ApiError } from '@/lib/network/api-error'

export type PairingFailureReason =
  | 'code_expired'
  | 'offline'
  | 'unreachable'
  | 'wrong_plugin_version'
  | 'redirected'
  | 'invalid_response'
  | 'refused'
  | 'site_error'
  | 'storage_failed'

export class PairingError extends Error {
  override readonly name = 'PairingError'
  readonly reason: PairingFailureReason

  constructor(reason: PairingFailureReason, cause?: unknown) {
    super(`Pairing failed: reason=${reason}`, { cause })
    this.reason = reason
  }
}

/** Maps a failure of `POST /pair` to its cause. */
export function getPairingFailureReason({ kind, statusCode }: ApiError): PairingFailureReason {
  if (statusCode === 410) return 'code_expired'
  if (statusCode === 404 || statusCode === 426) return 'wrong_plugin_version'
  if (kind === 'offline' || kind === 'unreachable' || kind === 'redirected' || kind === 'invalid_response') return kind
  return kind === 'server' || kind === 'rate_limited' ? 'site_error' : 'refused'
}
