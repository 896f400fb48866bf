import type { QueryClient, QueryKey } from '@tanstack/react-query'

interface ListedRecord {
  id: string
}

/** Does nothing if the list is not loaded, because a list of only the changed record would look complete. */
async function updateCachedList(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateList: (records: ListedRecord[]) => ListedRecord[]
): Promise<void> {
  // A request that started before the change would otherwise overwrite it.
  await queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData<ListedRecord[]>(queryKey, (records) => records && updateList(records))
}

/** Replaces the record with the same ID in the list at `queryKey`, or appends `record` if there is none. */
export function cacheRecord(queryClient: QueryClient, queryKey: QueryKey, record: ListedRecord): Promise<void> {
  return updateCachedList(queryClient, queryKey, (records) =>
    records.some(({ id }) => id === record.id)
      ? records.map((other) => (other.id === record.id ? record : other))
      : [...records, record]
  )
}

export function removeCachedRecord(queryClient: QueryClient, queryKey: QueryKey, recordId: string): Promise<void> {
  return updateCachedList(queryClient, queryKey, (records) => records.filter(({ id }) => id !== recordId))
}

/** Call it after every change, including a failed one: the site may have applied a change whose response was lost. */
export function refetchRecords(queryClient: QueryClient, queryKey: QueryKey): void {
  void queryClient.invalidateQueries({ queryKey })
}
