import { StackActions, useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { ChatPlaceholder } from '@/features/chats/components/chat-placeholder'
import { useChat } from '@/features/chats/queries/use-queries'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { CollisionDialog } from '@/features/composer/components/collision-dialog'
import { useCollisionGuard } from '@/features/composer/hooks/use-collision-guard'
import { useTimeline } from '@/features/outbox/hooks/use-timeline'
import type { Template } from '@/features/templates/schemas/template.schema'

import { FormSkeleton } from './form-skeleton'
import { RecipientGate } from './recipient-gate'
import { TemplateForm } from './template-form'

function LoadedChatForm({ chat, template }: { chat: Chat; template: Template }): ReactElement {
  const navigation = useNavigation()
  const { messages } = useTimeline(chat)
  const { collision, sendWithConfirmation } = useCollisionGuard(chat, messages)

  return (
    <>
      <TemplateForm
        template={template}
        recipient={chat.contact}
        conversation={{ chat, messages }}
        confirmSend={sendWithConfirmation}
        resolveChat={() => Promise.resolve(chat)}
        onSent={(chatId) => navigation.dispatch(StackActions.popTo('Chat', { chatId }))}
      />
      {collision && <CollisionDialog {...collision} />}
    </>
  )
}

/** Sends a template in an existing chat. */
export function ChatTemplateForm({ chatId, template }: { chatId: string; template: Template }): ReactElement {
  const { chat, ...chatStatus } = useChat(chatId)
  if (!chat) return <ChatPlaceholder {...chatStatus} skeleton={<FormSkeleton />} />
  return (
    <RecipientGate template={template} recipient={chat.contact}>
      <LoadedChatForm chat={chat} template={template} />
    </RecipientGate>
  )
}
