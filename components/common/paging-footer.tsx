import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useErrorMessage } from '@/hooks/use-error-message'

import { Spinner } from '../ui/spinner'
import { Text } from '../ui/text'
import { TextButton } from '../ui/text-button'

/** For `onEndReached`. After a failure it does nothing, so only the footer's Retry repeats the request. */
export function loadNextPage(query: UseInfiniteQueryResult<unknown>): void {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) void query.fetchNextPage()
}

/** The end of a paged list: a spinner while the next page loads, or its error with Retry. */
export function PagingFooter({ query }: { query: UseInfiniteQueryResult<unknown> }): ReactElement | null {
  if (query.isFetchingNextPage) {
    return (
      <View className='items-center p-4'>
        <Spinner />
      </View>
    )
  }
  if (!query.isFetchNextPageError) return null
  return <PagingError error={query.error} onRetry={() => void query.fetchNextPage()} />
}

export function PagingError({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()

  return (
    <View className='items-center px-4 pt-4'>
      <Text variant='footnote' color='textMuted' role='alert' className='text-center'>
        {getErrorMessage(error)}
      </Text>
      <TextButton label={t('actions.retry')} onPress={onRetry} />
    </View>
  )
}
