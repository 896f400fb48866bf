import * as z from 'zod'

import type { AccountClient } from '@/lib/network/account-client'
import { fetchAllPages } from '@/lib/network/paging'
import { encodePath } from '@/lib/network/url-path'

import { type Automation, type AutomationInput, automationSchema } from '../schemas/automation.schema'

export function fetchAutomations(client: AccountClient, signal: AbortSignal): Promise<Automation[]> {
  return fetchAllPages(client, { path: '/automations', itemSchema: automationSchema, signal })
}

export function createAutomation(client: AccountClient, body: AutomationInput): Promise<Automation> {
  return client.request({ method: 'POST', path: '/automations', body, schema: automationSchema })
}

export function updateAutomation(
  client: AccountClient,
  id: string,
  body: Partial<AutomationInput>
): Promise<Automation> {
  return client.request({ method: 'PATCH', path: encodePath`/automations/${id}`, body, schema: automationSchema })
}

export async function deleteAutomation(client: AccountClient, id: string): Promise<void> {
  await client.request({ method: 'DELETE', path: encodePath`/automations/${id}`, schema: z.unknown() })
}
