import type { UseQueryOptions } from '@tanstack/react-query'

import type { AccountClient } from '@/lib/network/account-client'

import { fetchApprovedTemplates } from '../api/templates.api'
import { templateSchema, type Template } from '../schemas/template.schema'
import { templateKeys } from './keys'

const templatesSchema = templateSchema.array()

export function getTemplatesOptions(client: AccountClient): UseQueryOptions<Template[]> {
  return {
    queryKey: templateKeys.approved,
    queryFn: () => fetchApprovedTemplates(client),
    ...client.queryPersister.getOptions(templateKeys.approved, templatesSchema)
  }
}
