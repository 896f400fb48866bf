import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query'

import type { AccountSession } from '@/app/account-session'
import { getChatPagingOptions } from '@/features/chats/queries/options'
import { getMessageHistoryOptions } from '@/features/messages/queries/options'
import { combineMessages } from '@/features/messages/utils/recent-messages'
import { selectChatEntries } from '@/features/outbox/store/outbox-entries'
import { buildTimeline } from '@/features/outbox/utils/timeline'

export type ChatObserver = ReturnType<typeof observeChat>

/** Fetches the first page of chats, as the Chats screen does. */
export async function loadChatList({ client, chatCache }: AccountSession) {
  await client.queryClient.infiniteQuery(getChatPagingOptions(client, chatCache, { filter: 'all', topic: null }))
}

/** Subscribes to a chat's queries as the Chat screen does, without React. */
export function observeChat({ client, messageCache, outbox }: AccountSession, chatId: string) {
  const historyOptions = getMessageHistoryOptions(messageCache, chatId)
  const history = new InfiniteQueryObserver(client.queryClient, historyOptions)
  const recent = new QueryObserver(client.queryClient, messageCache.getRecentOptions(chatId))
  const subscriptions = [recent, history].map((observer) => observer.subscribe(() => {}))

  function closeChat() {
    subscriptions.forEach((unsubscribe) => unsubscribe())
  }
  client.signal.addEventListener('abort', closeChat)

  function getBubbles() {
    const recentMessages = recent.getCurrentResult().data
    return buildTimeline({
      messages: recentMessages ? combineMessages(history.getCurrentResult().data?.pages ?? [], recentMessages) : [],
      entries: selectChatEntries(outbox.entries.getState(), chatId),
      dismissedMessageIds: outbox.dismissedMessageIds.getState(),
      userId: client.userId
    })
  }

  return {
    chatId,
    closeChat,
    getBubbles,
    isFetched: () => history.getCurrentResult().isSuccess,
    getError: () => history.getCurrentResult().error,
    findBubbles: (body: string) => getBubbles().filter((bubble) => bubble.body === body),
    /** Types `body` into the composer and presses Send. */
    sendText(body: string) {
      outbox.drafts.updateDraft(chatId, 'reply', { text: body })
      return outbox.enqueueMessages(chatId, [{ content: { type: 'text', body } }], 'reply')
    }
  }
}
