import { useEffect, type ReactElement } from 'react'

import { AssignSheet } from '@/features/chats/components/assign-sheet'
import { FollowUpSheet } from '@/features/chats/components/follow-up-sheet'
import { TopicSheet } from '@/features/chats/components/topic-sheet'
import { useCachedChats } from '@/features/chats/queries/use-queries'

import { useTriage } from '../hooks/use-triage'
import { useInbox } from '../store/inbox-store'
import { ChatMenu } from './chat-menu'

/** The sheet that a row has opened, if any. It is outside the list because rows are recycled. */
export function ChatSheets(): ReactElement | null {
  const chatSheet = useInbox((state) => state.chatSheet)
  const setChatSheet = useInbox((state) => state.setChatSheet)
  const triageChats = useTriage()
  const chat = useCachedChats().find(({ id }) => id === chatSheet?.chatId)
  const isChatRemoved = chatSheet !== null && chat === undefined

  useEffect(() => {
    if (isChatRemoved) setChatSheet(null)
  }, [isChatRemoved, setChatSheet])

  if (!chatSheet || !chat) return null

  const closeSheet = (): void => setChatSheet(null)

  switch (chatSheet.type) {
    case 'menu':
      return <ChatMenu chat={chat} onClose={closeSheet} />
    case 'followUp':
      return <FollowUpSheet isOpen chat={chat} onClose={closeSheet} />
    case 'assign':
      return (
        <AssignSheet
          isOpen
          assigneeId={chat.assigneeId}
          onClose={closeSheet}
          onSelect={(assigneeId) => triageChats([chat], { type: 'assign', assigneeId })}
        />
      )
    case 'topic':
      return (
        <TopicSheet
          isOpen
          topic={chat.topic}
          onClose={closeSheet}
          onSelect={(topic) => triageChats([chat], { type: 'setTopic', topic })}
        />
      )
  }
}
