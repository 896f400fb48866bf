import { StackActions, useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { QueryFallback } from '@/components/common/query-content'
import { useAccountClient } from '@/context/account-client-context'
import { useStartChat } from '@/features/chats/queries/use-mutations'
import { getContactOptions } from '@/features/contacts/queries/options'
import type { Template } from '@/features/templates/schemas/template.schema'
import { useOpenChat } from '@/hooks/use-open-chat'

import { FormSkeleton } from './form-skeleton'
import { RecipientGate } from './recipient-gate'
import { TemplateForm } from './template-form'
import { STEP_COUNT } from './template-step-header'

/** Sends a contact's first message. The chat is created on Send, so leaving the form adds none to the team's inbox. */
export function NewChatTemplateForm({ contactId, template }: { contactId: string; template: Template }): ReactElement {
  const navigation = useNavigation()
  const openChat = useOpenChat()
  const contactQuery = useQuery(getContactOptions(useAccountClient(), contactId))
  const { mutateAsync: startChat } = useStartChat()
  if (!contactQuery.data) return <QueryFallback query={contactQuery} skeleton={<FormSkeleton />} />

  function showChat(chatId: string): void {
    // The user may have left the form while the chat was being created.
    if (!navigation.isFocused()) return
    navigation.dispatch(StackActions.pop(STEP_COUNT))
    openChat({ chatId })
  }

  return (
    <RecipientGate template={template} recipient={contactQuery.data}>
      <TemplateForm
        template={template}
        recipient={contactQuery.data}
        resolveChat={() => startChat({ contactId })}
        onSent={showChat}
      />
    </RecipientGate>
  )
}
