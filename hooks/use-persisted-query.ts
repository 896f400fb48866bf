import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query'
import type * as z from 'zod'

import { useAccountClient } from '@/context/account-client-context'

/** A `useQuery` that starts from its last stored result. Offline, it has both `data` and an `error`. */
export function usePersistedQuery<Data, Selected = Data, Key extends QueryKey = QueryKey>(
  options: UseQueryOptions<Data, Error, Selected, Key>,
  schema: z.ZodType<Data>
): UseQueryResult<Selected> {
  const { queryPersister } = useAccountClient()
  return useQuery({ ...options, ...queryPersister.getOptions(options.queryKey, schema) })
}
