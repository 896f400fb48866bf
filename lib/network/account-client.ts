import type { QueryClient } from '@tanstack/react-query'
import { io, type Socket } from 'socket.io-client'

import type { KeyValueStorage } from '@/adapters/key-value-storage'

import { createProblemLog, type ProblemLog } from '../diagnostics/problem-log'
import { createAccountStorage, type AccountStorage } from '../storage/account-storage'
import { createQueryPersister, type QueryPersister } from '../storage/query-persister'
import { createSiteClock, type SiteClock } from '../time/site-clock'
import { createQueryClient } from './react-query'
import { createSiteClient, type SiteClient, type SiteClientOptions } from './site-client'

export type { ApiRequest } from './site-client'

/** One account's access to its site, query cache and storage. */
export interface AccountClient extends SiteClient {
  accountId: string
  siteUrl: string
  userId: string
  queryClient: QueryClient
  queryPersister: QueryPersister
  storage: AccountStorage
  siteClock: SiteClock
  problemLog: ProblemLog
  /** Aborts when the client is disposed. */
  signal: AbortSignal
  getSiteTimeMs(): number
  /** Returns an unconnected socket, for `keepSocketConnected`. */
  createSocket(namespace: string): Socket
  dispose(): void
}

interface AccountClientOptions extends SiteClientOptions {
  account: SiteClientOptions['account'] & { id: string }
  keyValueStorage: KeyValueStorage
}

export function createAccountClient(options: AccountClientOptions): AccountClient {
  const { account, deviceToken } = options
  const disposal = new AbortController()
  const storage = createAccountStorage(options.keyValueStorage, account.id, disposal.signal)
  const siteClock = createSiteClock(storage)
  const siteClient = createSiteClient(options, siteClock, disposal.signal)
  const queryClient = createQueryClient()
  queryClient.mount()
  siteClient.onRequestSettled(({ error }) => {
    if (error) error.accountId = account.id
  })

  function createSocket(namespace: string): Socket {
    // socket.io-client reads a URL's path as the namespace, so the site's subdirectory goes in `path`.
    const { origin, pathname } = new URL(`${account.siteUrl}/socket.io`)
    return io(origin + namespace, {
      path: pathname,
      auth: { token: deviceToken },
      transports: ['websocket'],
      autoConnect: false,
      reconnection: false,
      forceNew: true
    })
  }

  return {
    ...siteClient,
    accountId: account.id,
    siteUrl: account.siteUrl,
    userId: account.userId,
    queryClient,
    queryPersister: createQueryPersister(queryClient, storage),
    storage,
    siteClock,
    problemLog: createProblemLog(siteClient, storage),
    signal: disposal.signal,
    createSocket,
    getSiteTimeMs: () => Date.now() + siteClock.offsetMs.getState(),
    dispose() {
      disposal.abort()
      queryClient.unmount()
      queryClient.clear()
    }
  }
}
