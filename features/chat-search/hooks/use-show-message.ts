import type { Message } from '@/features/messages/schemas/message.schema'
import { useMessageStore } from '@/features/messages/store/message-store'
import { useOpenChat } from '@/hooks/use-open-chat'
import { reportError } from '@/lib/error-reporter'

/** Opens a message's chat at that message, which shows while the pages around it load. */
export function useShowMessage(): (message: Message) => void {
  const openChat = useOpenChat()
  const messageStore = useMessageStore()

  return (message) => {
    messageStore.addMessage(message).catch(reportError)
    openChat({ chatId: message.chatId, messageId: message.id })
  }
}
