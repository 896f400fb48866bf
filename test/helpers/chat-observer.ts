import { QueryObserver } from '@tanstack/react-query'

import type { AccountSession } from '@/app/account-session'
import { getChatPagingOptions } from '@/features/chats/queries/options'
import { getRefreshOptions } from '@/features/messages/queries/options'
import { EMPTY_HISTORY } from '@/features/messages/utils/chat-history'
import { selectChatEntries } from '@/features/outbox/store/outbox-entries'
import { buildTimeline } from '@/features/outbox/utils/timeline'

import { createChat } from './records'

export type ChatObserver = ReturnType<typeof observeChat>

/** Fetches the first page of chats, as the Chats screen does. */
export async function loadChatList({ client, chatCache }: AccountSession) {
  await client.queryClient.infiniteQuery(getChatPagingOptions(client, chatCache, { filter: 'all', topic: null }))
}

/** Subscribes to a chat's queries as the Chat screen does, without React. */
export function observeChat({ client, chatCache, messageStore, outbox }: AccountSession, chatId: string) {
  const history = new QueryObserver(client.queryClient, messageStore.getHistoryOptions(chatId))
  const getHistory = () => history.getCurrentResult().data
  const getChat = () => chatCache.getChat(chatId) ?? createChat({ id: chatId, revision: 0 })
  const getOptions = () =>
    getRefreshOptions(messageStore, getChat(), getHistory(), messageStore.connectionId.getState())
  const refresh = new QueryObserver(client.queryClient, getOptions())
  // React renders once after a batch of changes.
  const updateOptions = () => void Promise.resolve().then(() => refresh.setOptions(getOptions()))
  const subscriptions = [
    history.subscribe(updateOptions),
    refresh.subscribe(() => {}),
    messageStore.connectionId.subscribe(updateOptions),
    chatCache.onChatChanged(updateOptions)
  ]

  function closeChat() {
    subscriptions.forEach((unsubscribe) => unsubscribe())
  }
  client.signal.addEventListener('abort', closeChat)

  function getTimeline() {
    return buildTimeline({
      chat: getChat(),
      history: getHistory() ?? EMPTY_HISTORY,
      connectionId: messageStore.connectionId.getState(),
      entries: selectChatEntries(outbox.entries.getState(), chatId),
      dismissedMessageIds: outbox.dismissedMessageIds.getState(),
      userId: client.userId
    })
  }
  const getBubbles = () => getTimeline().messages

  return {
    chatId,
    closeChat,
    getHistory,
    getTimeline,
    getBubbles,
    isFetched: () => getHistory() !== undefined && !getOptions().enabled,
    getError: () => refresh.getCurrentResult().error,
    findBubbles: (body: string) => getBubbles().filter((bubble) => bubble.body === body),
    /** Types `body` into the composer and presses Send. */
    sendText(body: string) {
      outbox.drafts.updateDraft(chatId, 'reply', { text: body })
      return outbox.enqueueMessages(chatId, [{ content: { type: 'text', body } }], 'reply')
    }
  }
}
