import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { AiSheetContent } from '@/features/ai/components/ai-sheet-content'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'

import { useChatSummary } from '../hooks/use-chat-summary'

interface ChatSummaryProps {
  chat: Chat
  onClose: () => void
}

export function ChatSummary({ chat, onClose }: ChatSummaryProps): ReactElement {
  const { t } = useTranslation('ai')
  const { data: summary, error, retry } = useChatSummary(chat)
  const name = getContactName(chat.contact)
  const subtitleKey = summary?.coversWholeChat ? 'summary.allMessages' : 'summary.latestMessages'
  const points = summary?.messageCount === 0 ? [t('summary.empty')] : summary?.points

  return (
    <AiSheetContent
      title={t('summary.title')}
      subtitle={summary ? t(subtitleKey, { name, count: summary.messageCount }) : name}
      progressLabel={t('summary.progress')}
      result={{ data: points, error, retry }}
      onClose={onClose}
    />
  )
}
