import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import type { Automation } from '../schemas/automation.schema'
import { getAutomationsOptions } from './options'

export function useAutomations(): UseQueryResult<Automation[]> {
  return useQuery(getAutomationsOptions(useAccountClient()))
}
