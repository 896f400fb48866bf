import { queryOptions } from '@tanstack/react-query'

import type { AccountClient } from '@/lib/network/account-client'

import { fetchAutomations } from '../api/automations.api'
import { automationSchema } from '../schemas/automation.schema'
import { automationKeys } from './keys'

const automationsSchema = automationSchema.array()

export function getAutomationsOptions(client: AccountClient) {
  return queryOptions({
    queryKey: automationKeys.list,
    queryFn: ({ signal }) => fetchAutomations(client, signal),
    ...client.queryPersister.getOptions(automationKeys.list, automationsSchema)
  })
}
