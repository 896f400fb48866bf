import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import { fetchAutomations } from '../api/automations.api'
import { type Automation, automationSchema } from '../schemas/automation.schema'
import { automationKeys } from './keys'

const automationsSchema = automationSchema.array()

export function useAutomations(): UseQueryResult<Automation[]> {
  const client = useAccountClient()
  return useQuery({
    queryKey: automationKeys.list,
    queryFn: ({ signal }) => fetchAutomations(client, signal),
    ...client.queryPersister.getOptions(automationKeys.list, automationsSchema)
  })
}
