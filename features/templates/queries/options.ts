import { queryOptions } from '@tanstack/react-query'

import type { AccountClient } from '@/lib/network/account-client'

import { fetchApprovedTemplates } from '../api/templates.api'
import { templateSchema } from '../schemas/template.schema'
import { templateKeys } from './keys'

const templatesSchema = templateSchema.array()

export function getTemplatesOptions(client: AccountClient) {
  return queryOptions({
    queryKey: templateKeys.approved,
    queryFn: () => fetchApprovedTemplates(client),
    ...client.queryPersister.getOptions(templateKeys.approved, templatesSchema)
  })
}
