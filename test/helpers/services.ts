import { focusManager, onlineManager } from '@tanstack/react-query'

import { createServices } from '@/app/services'
import type { ResetOptions } from '@/dev/site/control/control.schema'
import { getActiveAccount } from '@/features/accounts/store/account-store'
import type { Role } from '@/lib/permissions'
import { registerTasks } from '@/tasks/register-tasks'
import type { AppConfig } from '@/types/app-config'

import { createFakeAdapters, type FakeAdapters } from '../fakes/fake-adapters'
import { registerCleanup } from './cleanup'
import { createRequestTracker } from './request-tracker'
import { startSites, type SiteControl } from './site'
import { waitUntil } from './wait-until'

export interface StartOptions {
  /** The florist's user to pair as. Null leaves the app without an account, like a fresh install. */
  role?: Role | null
  /** Generated records in place of the florist's fixtures. */
  siteData?: ResetOptions
  config?: Partial<AppConfig>
  /** Runs before the app starts. */
  prepare?(context: { site: SiteControl; secondSite: SiteControl; adapters: FakeAdapters }): unknown
}

export type RunningServices = Awaited<ReturnType<typeof startServices>>

/**
 * Starts the stand-in and the app's services, without React. Both stop after the test. It waits for the paired account's
 * socket and first requests, so that they neither consume a test's fault nor miss its event.
 */
export async function startServices({ role = 'admin', siteData, config, prepare }: StartOptions = {}) {
  const { server, site, secondSite } = await startSites(siteData)
  registerCleanup(server.close)
  const adapters = createFakeAdapters()
  const { adapter, waitForRequests } = createRequestTracker(config?.httpOptions?.adapter)
  await prepare?.({ site, secondSite, adapters })

  let services = await launchServices()
  registerCleanup(() => services.dispose())

  async function launchServices() {
    const newServices = createServices(adapters, { isHttpAllowed: true, ...config, httpOptions: { adapter } })
    registerTasks(newServices)
    await newServices.startup.waitUntilReady()
    return newServices
  }

  /** Adds an account and makes it the active one. */
  async function pairAccount(targetSite: SiteControl, userRole: Role) {
    const account = await services.accountActions.pairAccount(await targetSite.createPairingCode(userRole))
    await services.accountActions.activateAccount(account.id)
    return account
  }

  function getSession(accountId = getActiveAccount(services.accountStore.state.getState())?.id) {
    const session = accountId && services.sessions.getSession(accountId)
    if (!session) throw new Error(`No open session: accountId=${accountId}`)
    return session
  }

  if (role) {
    await pairAccount(site, role)
    const canConnect = !site.isSocketBlocked() && onlineManager.isOnline() && focusManager.isFocused()
    if (canConnect) await waitUntil(() => expect(getSession().sync.state.getState().isLive).toBe(true))
    await waitForRequests()
  }

  return {
    site,
    secondSite,
    adapters,
    pairAccount,
    getSession,
    waitForRequests,
    getServices: () => services,
    getAccounts: () => services.accountStore.state.getState().accounts,
    /** Writes the buffered cache changes, as moving to the background does. */
    flushCaches: () => Promise.all(services.sessions.getSessions().map(({ client }) => client.storage.flushCache())),
    /** Ends the process without warning and starts it again on the same storage. */
    async restartServices() {
      services.dispose()
      services = await launchServices()
    }
  }
}
