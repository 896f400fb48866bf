import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAdapters } from '@/context/adapters-context'
import { useAccountActions, useAccounts } from '@/features/accounts/hooks/use-accounts'
import { createAccountFiles } from '@/features/media/store/account-files'

import { settingsKeys } from './keys'

/** The size of every account's files. Stored records are left out: they are capped, and sizing them means reading all. */
export function useUsedBytes(): UseQueryResult<number> {
  const { media } = useAdapters()
  const accounts = useAccounts()
  const { getClient } = useAccountActions()

  async function measureUsedBytes(): Promise<number> {
    const clients = accounts.flatMap(({ id }) => getClient(id) ?? [])
    const sizes = await Promise.all(clients.map((client) => createAccountFiles(client, media).getUsedBytes()))
    return sizes.reduce((totalBytes, sizeBytes) => totalBytes + sizeBytes, 0)
  }

  return useQuery({ queryKey: settingsKeys.usedBytes, queryFn: measureUsedBytes, staleTime: 0 })
}
