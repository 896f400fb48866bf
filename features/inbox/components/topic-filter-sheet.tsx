import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useAiTopics } from '@/features/ai/hooks/use-ai-topics'
import { TopicSheet } from '@/features/chats/components/topic-sheet'
import { useCachedChats, useChatCounts } from '@/features/chats/queries/use-queries'

import { useInbox } from '../store/inbox-store'
import { countTopics } from '../utils/chat-list'

export function TopicFilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('inbox')
  const selectedTopic = useInbox((state) => state.listParams.topic)
  const setListParams = useInbox((state) => state.setListParams)
  const siteCounts = useChatCounts()?.topics
  const chats = useCachedChats()
  const aiTopics = useAiTopics()

  return (
    <TopicSheet
      isOpen
      topic={selectedTopic}
      emptyLabel={t('filters.allTopics')}
      chatCounts={siteCounts && countTopics(siteCounts, chats, aiTopics)}
      onClose={onClose}
      onSelect={(topic) => setListParams({ filter: 'all', topic })}
    />
  )
}
