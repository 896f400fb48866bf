import { queryOptions, useQuery } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'
import { reportError } from '@/lib/error-reporter'

import { searchKeys } from '../queries/keys'
import { recentSearchesSchema, type RecentSearches } from '../schemas/recent-searches.schema'
import { NO_RECENT_SEARCHES } from '../utils/recent-searches'

const RECORD_ID = 'recent'

type RecentSearchesUpdate = (recents: RecentSearches) => RecentSearches

interface RecentSearchesState {
  /** Undefined while storage is being read. */
  recents: RecentSearches | undefined
  updateRecents(update: RecentSearchesUpdate): void
}

export function useRecentSearches(): RecentSearchesState {
  const { queryClient, storage } = useAccountClient()
  const records = storage.openUserData('search', recentSearchesSchema)
  const options = queryOptions({
    queryKey: searchKeys.recents,
    queryFn: async () => (await records.read(RECORD_ID)) ?? NO_RECENT_SEARCHES,
    staleTime: Infinity
  })
  const { data, isError } = useQuery(options)

  function updateRecents(update: RecentSearchesUpdate): void {
    // Without a successful read there is nothing to update, and the stored record is not overwritten.
    const recents = queryClient.setQueryData(options.queryKey, (current) => current && update(current))
    if (recents) records.write(RECORD_ID, recents).catch(reportError)
  }

  return { recents: isError ? NO_RECENT_SEARCHES : data, updateRecents }
}
