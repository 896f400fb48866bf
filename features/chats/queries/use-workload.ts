import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'
import { useCapability } from '@/hooks/use-capability'

import { fetchWorkload } from '../api/workload.api'
import type { Workload } from '../schemas/workload.schema'
import { chatKeys } from './keys'

/** Fetches each time that `isShown` becomes true, and never on a site without the capability. */
export function useWorkload(isShown: boolean): UseQueryResult<Workload> {
  const client = useAccountClient()
  const hasWorkload = useCapability('workload')
  return useQuery({
    queryKey: chatKeys.workload,
    queryFn: ({ signal }) => fetchWorkload(client, signal),
    enabled: hasWorkload && isShown
  })
}
