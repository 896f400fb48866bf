import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import type { Template } from '../schemas/template.schema'
import { getTemplatesOptions } from './options'

/** Returns the approved templates, starting from the stored copy. */
export function useTemplates(): UseQueryResult<Template[]> {
  return useQuery(getTemplatesOptions(useAccountClient()))
}
