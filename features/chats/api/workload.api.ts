import type { AccountClient } from '@/lib/network/account-client'

import { type Workload, workloadSchema } from '../schemas/workload.schema'

/** The site counts the replies of today in the device's time zone. */
export function fetchWorkload(client: AccountClient, signal?: AbortSignal): Promise<Workload> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions()
  return client.request({ path: '/team/workload', params: { timeZone }, schema: workloadSchema, signal })
}
