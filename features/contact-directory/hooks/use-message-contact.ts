import { StackActions, useNavigation } from '@react-navigation/native'

import { useAccountClient } from '@/context/account-client-context'
import { useStartChat } from '@/features/chats/queries/use-mutations'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useChatCache } from '@/features/chats/store/chat-cache'
import { getRemainingWindowMs } from '@/features/chats/utils/reply-window'
import { contactKeys } from '@/features/contacts/queries/keys'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { useOpenChat } from '@/hooks/use-open-chat'
import { reportError } from '@/lib/error-reporter'
import { isApiError } from '@/lib/network/api-error'

import { useOpenContact } from './use-open-contact'

interface MessageContactAction {
  /**
   * Opens the contact's chat, with the template picker on top if it has no open reply window. Without a chat, it opens
   * only the picker. If a teammate has the chat, it opens the contact, which says so.
   */
  messageContact(contact: Contact): void
  /** The contact whose chat is being requested. */
  pendingContactId: string | null
}

export function useMessageContact(): MessageContactAction {
  const navigation = useNavigation()
  const openChat = useOpenChat()
  const client = useAccountClient()
  const chatCache = useChatCache()
  const openContact = useOpenContact()
  const { mutate: startChat, isPending, variables } = useStartChat()

  function showChat({ id: chatId, lastInboundAt, contact }: Chat): void {
    // The user may have moved to another screen during the request.
    if (!navigation.isFocused()) return
    openChat({ chatId })
    if (!contact.isBlocked && getRemainingWindowMs(lastInboundAt, client.getSiteTimeMs()) === 0) {
      navigation.dispatch(StackActions.push('TemplatePicker', { chatId }))
    }
  }

  function openTemplatePicker(contact: Contact): void {
    client.queryClient.setQueryData(contactKeys.detail(contact.id), contact)
    navigation.navigate('TemplatePicker', { contactId: contact.id })
  }

  function handleFailure(error: Error, contact: Contact): void {
    if (isApiError(error, 'forbidden') && navigation.isFocused()) openContact(contact)
    else reportError(error)
  }

  function messageContact(contact: Contact): void {
    const cachedChat = chatCache.getChats().find(({ contactId }) => contactId === contact.id)
    if (cachedChat) showChat(cachedChat)
    else if (contact.lastChatId === null) openTemplatePicker(contact)
    else
      startChat({ contactId: contact.id }, { onSuccess: showChat, onError: (error) => handleFailure(error, contact) })
  }

  return { messageContact, pendingContactId: isPending ? variables.contactId : null }
}
