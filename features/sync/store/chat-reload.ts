import { hashKey } from '@tanstack/react-query'

import { fetchChatChanges } from '@/features/chats/api/chats.api'
import { chatKeys } from '@/features/chats/queries/keys'
import { getChatPagingOptions } from '@/features/chats/queries/options'
import type { ChatFilter } from '@/features/chats/schemas/chat.schema'
import type { ChatCache } from '@/features/chats/store/chat-cache'
import { isAccessLostError } from '@/features/chats/utils/chat-access'
import type { AccountClient } from '@/lib/network/account-client'

/**
 * Replaces the cached chats with the first page of All, of Follow-ups and of each list on screen, the open chats and
 * `unsentChatIds`, under a new sync cursor. The old chats stay until these have arrived, and the old cursor stays too
 * if a request fails.
 */
export async function reloadChats(client: AccountClient, chatCache: ChatCache, unsentChatIds: string[]): Promise<void> {
  const { queryClient } = client

  function isChatOpen(chatId: string): boolean {
    const lookupQuery = queryClient.getQueryCache().get(hashKey(chatKeys.lookup(chatId)))
    return lookupQuery !== undefined && lookupQuery.getObserversCount() > 0
  }

  function loadFirstPage(filter: ChatFilter): Promise<unknown> {
    return queryClient.infiniteQuery(getChatPagingOptions(client, chatCache, { filter, topic: null }))
  }

  /** Loading a lost chat removes it, which offers its unsent text for copying. */
  async function loadChat(chatId: string): Promise<void> {
    try {
      await chatCache.loadChat(chatId)
    } catch (error) {
      if (!isAccessLostError(error)) throw error
    }
  }

  const { cursor } = await fetchChatChanges(client, null)
  await chatCache.replaceChats(async (outdatedChatIds) => {
    await Promise.all([
      queryClient.resetQueries({ queryKey: chatKeys.lists }),
      loadFirstPage('all'),
      // Due today reports a failure of this page.
      Promise.allSettled([loadFirstPage('follow_ups')])
    ])
    const unconfirmedChatIds = unsentChatIds.filter((id) => outdatedChatIds.has(id) || !chatCache.getChat(id))
    await Promise.allSettled(unconfirmedChatIds.map(loadChat))
    await Promise.all([...outdatedChatIds].filter(isChatOpen).map(loadChat))
  })
  await chatCache.syncCursor.advanceCursor(cursor)
  void queryClient.refetchQueries({ queryKey: chatKeys.counts })
}
