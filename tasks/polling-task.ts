import type { Services } from '@/app/services'

/** Fetches every account's missed pushes. The system may suspend the app as soon as this resolves. */
export async function pollAccounts(services: Services): Promise<void> {
  const { accountActions, adapters, notifications, sessions, startup } = services
  if (!(await startup.waitUntilReady())) throw new Error('Cannot poll: the stored accounts could not be restored')
  await adapters.connectivity.refreshState()

  // One unreachable site must not end the task before the others have answered.
  const results = await Promise.allSettled(sessions.getSessions().map((session) => session.notifications.poll()))
  // A 401 has started a revocation, whose notification must be shown first.
  await accountActions.waitUntilIdle()
  await notifications.updateSystemState()
  await Promise.all(sessions.getSessions().map(({ client }) => client.storage.flushCache()))

  const failure = results.find((result) => result.status === 'rejected')
  if (failure) throw failure.reason
}
