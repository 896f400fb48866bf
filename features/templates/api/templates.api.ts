import type { AccountClient } from '@/lib/network/account-client'
import { fetchAllPages } from '@/lib/network/paging'

import { templateSchema, type Template } from '../schemas/template.schema'

export async function fetchApprovedTemplates(client: AccountClient): Promise<Template[]> {
  const templates = await fetchAllPages(client, { path: '/templates', itemSchema: templateSchema })
  return templates.filter((template) => template.status === 'approved')
}
