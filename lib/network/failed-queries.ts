import type { Query, QueryClient } from '@tanstack/react-query'

import { ApiError, isApiError } from './api-error'

function isRetryable({ state: { error } }: Query): boolean {
  return error instanceof ApiError && !isApiError(error, 'forbidden', 'not_found', 'rejected')
}

/** Returns the observed queries whose last request failed, unless the plugin refused it. */
export function findFailedQueries(queryClient: QueryClient): Query[] {
  return queryClient.getQueryCache().findAll({ type: 'active', predicate: isRetryable })
}

/** Repeats each failed request. For a list, that is the page that failed, which a refetch would leave out. */
export async function retryFailedQueries(queryClient: QueryClient): Promise<void> {
  await Promise.allSettled(
    findFailedQueries(queryClient).map((query) => query.fetch(undefined, { meta: query.state.fetchMeta ?? undefined }))
  )
}
