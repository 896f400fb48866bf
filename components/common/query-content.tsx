import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { isApiError } from '@/lib/network/api-error'

import { ErrorState } from './error-state'

interface QueryFallbackProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'refetch'>
  skeleton: ReactElement
}

/** What a screen shows instead of its data: the error with Retry, or the skeleton. */
export function QueryFallback<Data>({ query, skeleton }: QueryFallbackProps<Data>): ReactElement {
  return query.error ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : skeleton
}

/** Shows cached data even after a failed refetch, unless the site now refuses it for the user's role. */
export function QueryContent<Data>({
  children,
  ...props
}: QueryFallbackProps<Data> & { children: (data: Data) => ReactElement }): ReactElement {
  const { data, error } = props.query
  return data === undefined || isApiError(error, 'forbidden') ? <QueryFallback {...props} /> : children(data)
}
