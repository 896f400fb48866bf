import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { RoundAction } from '@/components/ui/round-action'
import { useChat } from '@/features/chats/queries/use-queries'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { isApiError } from '@/lib/network/api-error'

import { useMessageContact } from '../hooks/use-message-contact'

function ChatAccessGate({ chatId, children }: { chatId: string; children: ReactElement }): ReactElement | null {
  return isApiError(useChat(chatId).error, 'forbidden') ? null : children
}

/** Absent if the contact's chat belongs to a teammate and the user's role may not see it. */
export function MessageButton({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation('contact-directory')
  const { messageContact, pendingContactId } = useMessageContact()
  const button = (
    <RoundAction
      icon='chatbubble-outline'
      label={t('detail.message')}
      isLoading={pendingContactId !== null}
      onPress={() => messageContact(contact)}
    />
  )

  return contact.lastChatId === null ? button : <ChatAccessGate chatId={contact.lastChatId}>{button}</ChatAccessGate>
}
