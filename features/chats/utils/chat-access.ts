import { ApiError, createStatusError, isApiError } from '@/lib/network/api-error'

/** Only the plugin's own error body has a `code`. A 403 or 404 page from a host or firewall says nothing about a chat. */
export function isAccessLostError(error: unknown): boolean {
  return error instanceof ApiError && error.code !== null && isApiError(error, 'forbidden', 'not_found')
}

export function createAccessLostError(): ApiError {
  return createStatusError({ statusCode: 403, headers: {}, body: { code: 'forbidden' } })
}
