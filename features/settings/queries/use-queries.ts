import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAdapters } from '@/context/adapters-context'
import { useAccountActions, useAccounts } from '@/features/accounts/hooks/use-accounts'

import { measureUsedBytes } from '../utils/storage-usage'
import { settingsKeys } from './keys'

export function useUsedBytes(): UseQueryResult<number> {
  const adapters = useAdapters()
  const accounts = useAccounts()
  const { getClient } = useAccountActions()

  return useQuery({
    queryKey: settingsKeys.usedBytes,
    queryFn: () =>
      measureUsedBytes(
        adapters,
        accounts.flatMap(({ id }) => getClient(id) ?? [])
      ),
    staleTime: 0
  })
}
