import { getActiveAccount, type AccountStore } from '@/features/accounts/store/account-store'
import { describeAppError, type Problem } from '@/lib/diagnostics/problem'
import { subscribeToReportedErrors } from '@/lib/error-reporter'
import { ApiError } from '@/lib/network/api-error'
import { subscribeToRenderErrors } from '@/lib/render-errors'

import type { SessionRegistry } from './session-registry'

/** Adds the app's own errors to the active account's problem log, until the returned function is called. */
export function logAppErrors(accountStore: AccountStore, sessions: SessionRegistry): () => void {
  function addProblem(problem: Problem): void {
    const account = getActiveAccount(accountStore.state.getState())
    if (account) sessions.getSession(account.id)?.client.problemLog.addProblem(problem)
  }

  const cleanups = [
    subscribeToRenderErrors((error) => addProblem(describeAppError('render', error))),
    subscribeToReportedErrors((error) => {
      // Each account logs its own requests.
      if (!(error instanceof ApiError)) addProblem(describeAppError('task', error))
    })
  ]
  return () => cleanups.forEach((cleanUp) => cleanUp())
}
