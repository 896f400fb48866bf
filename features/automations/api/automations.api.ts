import type { AccountClient } from '@/lib/network/account-client'
import { fetchAllPages } from '@/lib/network/paging'
import { deleteRecord, type RecordEndpoint } from '@/lib/network/shared-records'
import { encodePath } from '@/lib/network/url-path'

import { type Automation, type AutomationInput, automationSchema } from '../schemas/automation.schema'

export const AUTOMATIONS_ENDPOINT: RecordEndpoint<AutomationInput> = {
  path: '/automations',
  schema: automationSchema,
  fieldGroups: [
    ['trigger', 'triggerValue'],
    ['action', 'actionValue']
  ]
}

export function fetchAutomations(client: AccountClient, signal: AbortSignal): Promise<Automation[]> {
  return fetchAllPages(client, { path: AUTOMATIONS_ENDPOINT.path, itemSchema: automationSchema, signal })
}

export function setAutomationEnabled(client: AccountClient, id: string, enabled: boolean): Promise<Automation> {
  const path = encodePath`/automations/${id}`
  return client.request({ method: 'PATCH', path, body: { enabled }, schema: automationSchema })
}

export function deleteAutomation(client: AccountClient, id: string): Promise<void> {
  return deleteRecord(client, AUTOMATIONS_ENDPOINT.path, id)
}
