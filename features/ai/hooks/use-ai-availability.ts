import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { AiAvailability } from '@/adapters/local-ai'
import { useAdapters } from '@/context/adapters-context'

import { getAiAvailabilityOptions } from '../queries/options'

export function useAiAvailability(): UseQueryResult<AiAvailability> {
  const { localAI } = useAdapters()
  return useQuery(getAiAvailabilityOptions(localAI))
}

export function useIsAiAvailable(): boolean {
  return useAiAvailability().data === 'available'
}
