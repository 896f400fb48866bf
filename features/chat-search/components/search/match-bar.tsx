import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CacheNotice } from '@/components/common/cache-notice'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { TextButton } from '@/components/ui/text-button'
import { useErrorMessage } from '@/hooks/use-error-message'
import { useFormatter } from '@/hooks/use-formatter'

import { useMatchSource } from '../../queries/use-queries'
import { useChatSearch } from './chat-search-provider'

const ARROWS = [
  { name: 'older', icon: 'chevron-up', step: 1 },
  { name: 'newer', icon: 'chevron-down', step: -1 }
] as const

function useStatusText(): string {
  const { t } = useTranslation(['chat-search', 'common'])
  const { formatNumber } = useFormatter()
  const getErrorMessage = useErrorMessage()
  const { query, selectedIndex } = useChatSearch()

  if (!query.isEnabled) return t('search.hint')
  if (query.error) return getErrorMessage(query.error)
  if (!query.data) return t('search.searching')
  const { messages, totalCount } = query.data
  if (messages.length === 0) return t('common:states.noResultsTitle')
  return t('search.position', {
    position: formatNumber(selectedIndex + 1),
    total: formatNumber(totalCount ?? messages.length)
  })
}

/** Replaces the composer during a search: "2 of 5", and arrows that step through the matches. */
export function MatchBar(): ReactElement {
  const { t } = useTranslation(['chat-search', 'common'])
  const insets = useSafeAreaInsets()
  const { isStoredOnly } = useMatchSource()
  const { query, selectedIndex, selectedMessageId, selectMatch } = useChatSearch()
  const statusText = useStatusText()
  const isPosition = selectedMessageId !== undefined && !query.error

  function retrySearch(): void {
    void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch())
  }

  return (
    <View className='border-t border-separator bg-surface' style={{ paddingBottom: insets.bottom }}>
      {isStoredOnly && <CacheNotice message={t('search.storedNotice')} />}
      <View className='min-h-14 flex-row items-center gap-2 py-1.5 pe-3 ps-4'>
        <Text
          variant={isPosition ? 'heading' : 'footnote'}
          color={isPosition ? 'text' : 'textMuted'}
          aria-live='polite'
          className='flex-1'
        >
          {statusText}
        </Text>
        {query.error && <TextButton label={t('common:actions.retry')} onPress={retrySearch} />}
        {selectedMessageId !== undefined &&
          ARROWS.map(({ name, icon, step }) => (
            <IconButton
              key={name}
              isRepeatable
              icon={icon}
              iconSize={22}
              color='text'
              label={t(`search.${name}`)}
              isDisabled={query.data?.messages[selectedIndex + step] === undefined}
              onPress={() => selectMatch(selectedIndex + step)}
              className='bg-surface-muted'
            />
          ))}
      </View>
    </View>
  )
}
