import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/ui/icon-button'
import { FollowUpSheet } from '@/features/chats/components/follow-up-sheet'
import { TopicSheet } from '@/features/chats/components/topic-sheet'
import { useChatTriage } from '@/features/chats/hooks/use-chat-triage'
import type { Chat } from '@/features/chats/schemas/chat.schema'

import { ChatActionSheet } from './chat-action-sheet'
import { ChatShortcuts } from './chat-shortcuts'

export interface ChatMenuProps {
  chat: Chat
  onAddNote: () => void
}

/** The header's buttons and the sheets that they open. */
export function ChatMenu({ chat, onAddNote }: ChatMenuProps): ReactElement {
  const { t } = useTranslation()
  const triageChats = useChatTriage()
  const [sheetName, setSheetName] = useState<'actions' | 'followUp' | 'topic' | null>(null)

  function closeSheet(): void {
    setSheetName(null)
  }

  return (
    <>
      <ChatShortcuts contact={chat.contact} />
      <IconButton
        icon='ellipsis-horizontal'
        color='onHeader'
        label={t('actions.moreOptions')}
        onPress={() => setSheetName('actions')}
      />
      {sheetName === 'actions' && (
        <ChatActionSheet chat={chat} onAddNote={onAddNote} onOpenSheet={setSheetName} onClose={closeSheet} />
      )}
      {sheetName === 'followUp' && <FollowUpSheet isOpen chat={chat} onClose={closeSheet} />}
      {sheetName === 'topic' && (
        <TopicSheet
          isOpen
          topic={chat.topic}
          onSelect={(topic) => void triageChats([chat], { type: 'setTopic', topic })}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
