import { useStore } from 'zustand'
import type { StoreApi } from 'zustand/vanilla'

import { useIsOffline } from '@/hooks/use-is-offline'
import { createRequiredContext } from '@/lib/ui/required-context'

import type { Connection } from '../utils/connection'
import { getSiteStatus, type SiteStatus } from '../utils/site-status'

type ConnectionStore = Omit<StoreApi<ReadonlyMap<string, Connection>>, 'setState'>

export const [ConnectionsContext, useConnections] = createRequiredContext<ConnectionStore>('Connections')

/** Returns undefined unless the account is connected. */
export function useConnection(accountId: string): Connection | undefined {
  return useStore(useConnections(), (connections) => connections.get(accountId))
}

export function useSiteStatus({ client }: Connection): SiteStatus {
  const status = useStore(client.siteState, getSiteStatus)
  return useIsOffline() ? 'offline' : status
}
