import { QueryObserver } from '@tanstack/react-query'

import type { AccountSession } from '@/app/account-session'
import type { MessagePageParams } from '@/features/messages/api/messages.api'
import { getMessagePageOptions } from '@/features/messages/queries/options'

import { observeChat } from '../helpers/chat-observer'

export type ChatScreen = ReturnType<typeof openChatScreen>

/** An open chat, and the page queries that its gap rows and jumps start. */
export function openChatScreen(session: AccountSession, chatId: string) {
  const { client, messageStore } = session
  const chat = observeChat(session, chatId)
  const pageQuery = new QueryObserver(client.queryClient, getMessagePageOptions(messageStore, chatId, null))
  const unsubscribeFromPage = pageQuery.subscribe(() => {})

  return {
    ...chat,
    getGaps: () => chat.getTimeline().items.filter((item) => item.type === 'gap'),
    getSiteBubbles: () => chat.getBubbles().filter((bubble) => bubble.outboxEntryId === null),
    getFailedBubbles: () =>
      chat.getBubbles().filter(({ outboxEntryId, status }) => outboxEntryId && status === 'failed'),
    /** Abandons the previous page request, as scrolling away from its gap row does. */
    loadPage(params: MessagePageParams | null) {
      pageQuery.setOptions(getMessagePageOptions(messageStore, chatId, params))
      if (pageQuery.getCurrentResult().isFetched) void pageQuery.refetch()
    },
    closeChat() {
      unsubscribeFromPage()
      chat.closeChat()
    }
  }
}
