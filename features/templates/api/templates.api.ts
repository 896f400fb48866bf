import type { AccountClient } from '@/lib/account-client'
import { fetchAllPages } from '@/lib/paging'

import { templateSchema, type Template } from '../schemas/template.schema'

export async function fetchApprovedTemplates(client: AccountClient): Promise<Template[]> {
  const templates = await fetchAllPages(client, { path: '/templates', itemSchema: templateSchema })
  return templates.filter((template) => template.status === 'approved')
}
