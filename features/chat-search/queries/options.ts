import { infiniteQueryOptions, type InfiniteData } from '@tanstack/react-query'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Message } from '@/features/messages/schemas/message.schema'
import type { MessageStore } from '@/features/messages/store/message-store'
import { matchesMessage } from '@/features/messages/utils/message-search'
import type { AccountClient } from '@/lib/network/account-client'
import { getPagedStaleTimeMs } from '@/lib/network/paged-stale-time'
import { getPagingOptions } from '@/lib/network/paging'
import { parseSearchQuery } from '@/lib/text/text-search'

import { fetchChatContent, fetchChatMatches } from '../api/chat-search.api'
import type { ContentKind, MatchPage } from '../schemas/chat-search.schema'
import { hasContent } from '../utils/chat-content'
import { chatSearchKeys } from './keys'

export interface MatchSource {
  client: AccountClient
  messageStore: MessageStore
  /** Whether the messages on the phone are searched instead of the site. */
  isStoredOnly: boolean
}

export interface Matches {
  /** The loaded matches, newest first. */
  messages: Message[]
  /** Null if pages remain and the site has not counted them. */
  totalCount: number | null
}

export function selectMatches({ pages }: InfiniteData<MatchPage>): Matches {
  const messages = pages.flatMap(({ items }) => items)
  const lastPage = pages.at(-1)
  return { messages, totalCount: lastPage?.nextCursor ? lastPage.totalCount : messages.length }
}

async function readStoredMatches(
  messageStore: MessageStore,
  chatId: string,
  isMatch: (message: Message) => boolean
): Promise<MatchPage> {
  const items = (await messageStore.readMessages(chatId)).filter(isMatch).reverse()
  return { items, nextCursor: null, totalCount: items.length }
}

export function getChatMatchOptions(
  { client, messageStore, isStoredOnly }: MatchSource,
  chat: Chat,
  searchText: string
) {
  const query = parseSearchQuery(searchText)

  return infiniteQueryOptions({
    queryKey: chatSearchKeys.matches(chat.id, searchText, isStoredOnly),
    ...getPagingOptions((cursor, signal) =>
      isStoredOnly
        ? readStoredMatches(messageStore, chat.id, (message) => matchesMessage(message, chat.contact, query))
        : fetchChatMatches(client, chat.id, { query: searchText, cursor }, signal)
    ),
    select: selectMatches,
    enabled: query.length > 0 && client.hasCapability('chat_search'),
    // A refetch would renumber the matches while the user steps through them.
    staleTime: Infinity,
    gcTime: 0
  })
}

export function getChatContentOptions(
  { client, messageStore, isStoredOnly }: MatchSource,
  chatId: string,
  kind: ContentKind
) {
  const isListed = (message: Message): boolean => hasContent(message, kind)

  return infiniteQueryOptions({
    queryKey: chatSearchKeys.content(chatId, kind, isStoredOnly),
    ...getPagingOptions(async (cursor, signal) => {
      if (isStoredOnly) return readStoredMatches(messageStore, chatId, isListed)
      const page = await fetchChatContent(client, chatId, { content: kind, cursor }, signal)
      // The site may take text for a link that the app cannot open, or list a message whose file is deleted.
      return { ...page, items: page.items.filter(isListed) }
    }),
    enabled: client.hasCapability('chat_search'),
    staleTime: getPagedStaleTimeMs
  })
}
