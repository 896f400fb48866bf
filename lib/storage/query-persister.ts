import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query'
import * as z from 'zod'

import type { AccountStorage } from './account-storage'

interface PersistenceOptions<Data> {
  initialData: () => Data | undefined
  initialDataUpdatedAt: number
  meta: { isPersisted: true }
}

export interface QueryPersister {
  restoreQueries(): Promise<void>
  /** Forgets the stored data, for use when the account's cache is cleared. */
  clear(): void
  /** Returns the options that start a query from its stored data, marked stale, and store each new result. */
  getOptions<Data>(queryKey: QueryKey, schema: z.ZodType<Data>): PersistenceOptions<Data>
}

/**
 * Keeps small queries, such as the team and the templates, available offline. TanStack's persisters do not fit:
 * `persistQueryClient` rewrites all queries on each change, and the per-query one restores after the first render.
 */
export function createQueryPersister(queryClient: QueryClient, storage: AccountStorage): QueryPersister {
  const records = storage.openCache('queries', z.unknown())
  let dataByQueryHash = new Map<string, unknown>()

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || !event.query.meta?.isPersisted) return
    dataByQueryHash.set(event.query.queryHash, event.query.state.data)
    records.write(event.query.queryHash, event.query.state.data)
  })
  storage.onCacheDeleted(() => dataByQueryHash.forEach((data, queryHash) => records.write(queryHash, data)))

  return {
    clear: () => dataByQueryHash.clear(),
    async restoreQueries() {
      dataByQueryHash = await records.readAll()
    },
    getOptions: (queryKey, schema) => ({
      initialData: () => schema.safeParse(dataByQueryHash.get(hashKey(queryKey))).data,
      initialDataUpdatedAt: 0,
      meta: { isPersisted: true }
    })
  }
}
