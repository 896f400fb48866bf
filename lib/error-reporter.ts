import { CancelledError } from '@tanstack/react-query'

import { createEmitter } from './async/emitter'
import { ApiError, isApiError } from './network/api-error'

const reportedErrors = createEmitter<unknown>()

export const subscribeToReportedErrors = reportedErrors.subscribe

/** Shows the user text of `error` in a toast. A cancellation is not shown. */
export function reportError(error: unknown): void {
  if (error instanceof CancelledError || isApiError(error, 'cancelled')) return
  reportedErrors.emit(error)
}

/**
 * Like `reportError`, for work that the user did not start. It shows only faults of the phone, such as a full disk.
 * A failed request is left to its account's banner and problem log.
 */
export function reportBackgroundError(error: unknown): void {
  if (!(error instanceof ApiError)) reportError(error)
}
