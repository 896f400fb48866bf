import { useNavigation } from '@react-navigation/native'

import type { Message } from '@/features/messages/schemas/message.schema'
import { useMessageStore } from '@/features/messages/store/message-store'
import { reportError } from '@/lib/error-reporter'

/** Opens a message's chat at that message, which shows while the pages around it load. */
export function useShowMessage(): (message: Message) => void {
  const navigation = useNavigation()
  const messageStore = useMessageStore()

  return (message) => {
    messageStore.addMessage(message).catch(reportError)
    navigation.navigate('Chat', { chatId: message.chatId, messageId: message.id }, { pop: true })
  }
}
