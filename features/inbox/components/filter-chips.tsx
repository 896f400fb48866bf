import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/ui/chip'
import { useChatCounts } from '@/features/chats/queries/use-queries'
import type { ChatFilter } from '@/features/chats/schemas/chat.schema'

import { useInbox, useListName } from '../store/inbox-store'
import { FilterRow } from './filter-row'
import { TopicFilterSheet } from './topic-filter-sheet'

const CHIP_NAMES = ['all', 'unread', 'mine', 'follow_ups', 'open', 'topic', 'needs_reply', 'unassigned'] as const

function FilterChip({ filter }: { filter: ChatFilter }): ReactElement {
  const { t } = useTranslation('inbox')
  const counts = useChatCounts()
  const isSelected = useListName() === filter
  const setListParams = useInbox((state) => state.setListParams)

  return (
    <Chip
      label={t(`filters.${filter}`)}
      count={counts?.[filter]}
      isSelected={isSelected}
      onPress={() => setListParams({ filter, topic: null })}
    />
  )
}

function TopicChip(): ReactElement {
  const { t } = useTranslation(['inbox', 'common'])
  const topic = useInbox((state) => state.listParams.topic)
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <>
      <Chip
        hasMenu
        label={topic ? t(`common:topics.${topic}`) : t('filters.topic')}
        isSelected={topic !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <TopicFilterSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}

export function FilterChips(): ReactElement {
  const selectedName = useListName()

  return (
    <FilterRow initialIndex={CHIP_NAMES.indexOf(selectedName)}>
      {CHIP_NAMES.map((name) =>
        name === 'topic' ? <TopicChip key={name} /> : <FilterChip key={name} filter={name} />
      )}
    </FilterRow>
  )
}
