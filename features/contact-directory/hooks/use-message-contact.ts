import { useNavigation } from '@react-navigation/native'

import { useAccountClient } from '@/context/account-client-context'
import { useStartChat } from '@/features/chats/queries/use-mutations'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useChatCache } from '@/features/chats/store/chat-cache'
import { getRemainingWindowMs } from '@/features/chats/utils/reply-window'
import type { Contact } from '@/features/contacts/schemas/contact.schema'

interface MessageContactAction {
  /** Opens or creates the contact's chat, with the template picker on top if it has no open reply window. */
  messageContact(contact: Contact): void
  /** The contact whose chat is being requested. */
  pendingContactId: string | null
}

export function useMessageContact(): MessageContactAction {
  const navigation = useNavigation()
  const client = useAccountClient()
  const chatCache = useChatCache()
  const { mutate: startChat, isPending, variables } = useStartChat()

  function openChat({ id: chatId, lastInboundAt }: Chat): void {
    // The user may have moved to another screen during the request.
    if (!navigation.isFocused()) return
    // `pop` returns to the chat if the contact was opened from it.
    navigation.navigate('Chat', { chatId }, { pop: true })
    if (getRemainingWindowMs(lastInboundAt, client.getSiteTimeMs()) === 0) {
      navigation.navigate('TemplatePicker', { chatId })
    }
  }

  function messageContact(contact: Contact): void {
    const cachedChat = contact.lastChatId === null ? undefined : chatCache.getChat(contact.lastChatId)
    if (cachedChat) openChat(cachedChat)
    else startChat({ contactId: contact.id }, { onSuccess: openChat })
  }

  return { messageContact, pendingContactId: isPending ? variables.contactId : null }
}
