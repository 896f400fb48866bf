import { hashKey } from '@tanstack/react-query'

import type { AccountClient } from '@/lib/network/account-client'
import { ApiError } from '@/lib/network/api-error'

import { fetchMessagePage, type MessagePageParams } from '../api/messages.api'
import { messageKeys } from '../queries/keys'
import type { Message, MessagePage } from '../schemas/message.schema'
import {
  applyNewestPage,
  applyPage,
  applyRefresh,
  findUnconfirmedMessages,
  listMessages,
  type ChatHistory
} from '../utils/chat-history'
import type { ChatState } from '../utils/history-freshness'
import { createGap } from '../utils/message-gaps'
import type { HistoryCache } from './history-cache'
import { MAX_STORED_MESSAGE_COUNT, trimHistory } from './message-records'

const MAX_REFRESH_PAGE_COUNT = 4

interface HistoryFetcher {
  /** Fetches the newest page, then older ones while they hold messages that are stored or that only events have delivered. */
  refreshHistory(chat: ChatState, connectionId: string | null): Promise<void>
  /** Fetches one page. Rejects if a gap would then repeat the same request, because the site is not paging. */
  extendHistory(chatId: string, params: MessagePageParams, signal?: AbortSignal): Promise<void>
}

function isRequestedByGap(history: ChatHistory, params: MessagePageParams): boolean {
  const gaps = history.ranges.flatMap((range, rangeIndex) => (range.hasOlder ? createGap(history, rangeIndex) : []))
  return gaps.flatMap((gap) => [gap.olderPage, gap.newerPage]).some((other) => hashKey([other]) === hashKey([params]))
}

/**
 * A stored message may have been edited while no socket was open. Returns `createdAt` of the oldest one that the previous
 * refresh covered; undefined if there is none, or if older pages are loaded, which cost too much to fetch again.
 */
function getOldestStoredAt(history: ChatHistory): string | undefined {
  const newestMessageAt = history.lastRefresh?.newestMessageAt ?? ''
  const messages = listMessages(history).filter(({ createdAt }) => createdAt <= newestMessageAt)
  return messages.length > MAX_STORED_MESSAGE_COUNT ? undefined : messages[0]?.createdAt
}

export function createHistoryFetcher(
  client: AccountClient,
  histories: HistoryCache,
  onMessagesAdded: (messages: Message[]) => void
): HistoryFetcher {
  async function fetchPage(
    chatId: string,
    params: MessagePageParams,
    applyResponse: typeof applyPage,
    signal?: AbortSignal
  ): Promise<MessagePage> {
    const request = fetchMessagePage(client, chatId, params, signal)
    const page = await histories.updateFromRequest(chatId, request, (history, response) =>
      applyResponse(history, response, params)
    )
    onMessagesAdded(page.items)
    return page
  }

  function isChatOpen(chatId: string): boolean {
    return (
      client.queryClient
        .getQueryCache()
        .get(hashKey(messageKeys.history(chatId)))
        ?.isActive() ?? false
    )
  }

  async function needsOlderPage(chatId: string, fetchedMessages: Message[], oldestStoredAt?: string): Promise<boolean> {
    const oldestFetchedAt = fetchedMessages.at(-1)?.createdAt ?? ''
    if (isChatOpen(chatId) && oldestStoredAt !== undefined && oldestStoredAt < oldestFetchedAt) return true
    return findUnconfirmedMessages(await histories.readHistory(chatId), fetchedMessages).length > 0
  }

  return {
    async refreshHistory({ id: chatId, revision }, connectionId) {
      const oldestStoredAt = getOldestStoredAt(await histories.readHistory(chatId))
      let page = await fetchPage(chatId, {}, (history, response) => applyNewestPage(history, response, connectionId))
      const fetchedMessages = [...page.items]
      for (let pageCount = 1; page.nextCursor !== null && pageCount < MAX_REFRESH_PAGE_COUNT; pageCount += 1) {
        if (!(await needsOlderPage(chatId, fetchedMessages, oldestStoredAt))) break
        page = await fetchPage(chatId, { cursor: page.nextCursor }, applyPage)
        fetchedMessages.push(...page.items)
      }
      const refresh = { syncedRevision: revision, connectionId }
      await histories.updateHistory(chatId, (history) => {
        const refreshedHistory = applyRefresh(history, refresh, fetchedMessages)
        // A closed chat drops the stored messages that the newest page has displaced, instead of fetching them.
        return isChatOpen(chatId) ? refreshedHistory : trimHistory(refreshedHistory)
      })
    },
    async extendHistory(chatId, params, signal) {
      await fetchPage(chatId, params, applyPage, signal)
      if (isRequestedByGap(await histories.readHistory(chatId), params)) throw new ApiError('invalid_response')
    }
  }
}
