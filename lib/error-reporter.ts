import { CancelledError } from '@tanstack/react-query'

import { createEmitter } from './async/emitter'
import { isApiError } from './network/api-error'

const reportedErrors = createEmitter<unknown>()

export const subscribeToReportedErrors = reportedErrors.subscribe

/** Shows the user text of `error` in a toast. A cancellation is not shown. */
export function reportError(error: unknown): void {
  if (error instanceof CancelledError || isApiError(error, 'cancelled')) return
  reportedErrors.emit(error)
}

/** Like `reportError`, for work that the user did not start. The banner already shows connection errors. */
export function reportBackgroundError(error: unknown): void {
  if (isApiError(error, 'offline', 'unreachable', 'unauthorized', 'host_unauthorized')) return
  reportError(error)
}
