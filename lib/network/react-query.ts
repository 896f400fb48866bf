import { MutationCache, QueryClient } from '@tanstack/react-query'

import { getBackoffDelayMs } from '../async/backoff'
import { reportError } from '../error-reporter'
import { isApiError } from './api-error'

const MAX_QUERY_RETRY_COUNT = 1

/** With `networkMode: 'always'`, an offline request fails at once and its screen says so, instead of waiting. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (retryCount, error) => retryCount < MAX_QUERY_RETRY_COUNT && isApiError(error, 'unreachable', 'server'),
        retryDelay: getBackoffDelayMs
      },
      mutations: { networkMode: 'always', gcTime: 0 }
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _onMutateResult, mutation) {
        if (!mutation.meta?.hasInlineError) reportError(error)
      }
    })
  })
}
