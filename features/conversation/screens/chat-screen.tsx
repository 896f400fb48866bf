import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { ChatPlaceholder } from '@/features/chats/components/chat-placeholder'
import { useChat } from '@/features/chats/queries/use-queries'
import type { RootScreenProps } from '@/types/navigation'

import { Conversation } from '../components/conversation'
import { HistorySkeleton } from '../components/message-list/history-skeleton'
import { useHasBackButton } from '../hooks/use-has-back-button'

export function ChatScreen({ route }: RootScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation('conversation')
  const { chatId } = route.params
  const { chat, ...chatStatus } = useChat(chatId)
  const hasBackButton = useHasBackButton()

  if (chat) return <Conversation key={chatId} chat={chat} />
  return (
    <Screen
      isFullWidth
      background='chatBackground'
      header={<Header hasBackButton={hasBackButton} title={t('title')} />}
    >
      <ChatPlaceholder {...chatStatus} skeleton={<HistorySkeleton />} />
    </Screen>
  )
}
