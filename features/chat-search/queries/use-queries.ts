import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'
import type { LibraryItem } from '@/features/media/schemas/media.schema'
import { useMessageStore } from '@/features/messages/store/message-store'
import { useIsOffline } from '@/hooks/use-is-offline'
import { useIsSiteUnreachable } from '@/hooks/use-is-site-unreachable'

import type { ContentKind } from '../schemas/chat-search.schema'
import { listChatFiles } from '../utils/chat-content'
import { getChatContentOptions, selectMatches, type Matches, type MatchSource } from './options'

export function useMatchSource(): MatchSource {
  const isOffline = useIsOffline()
  const isSiteUnreachable = useIsSiteUnreachable()
  return { client: useAccountClient(), messageStore: useMessageStore(), isStoredOnly: isOffline || isSiteUnreachable }
}

export function useChatContent(chatId: string, kind: ContentKind): UseInfiniteQueryResult<Matches> {
  return useInfiniteQuery({ ...getChatContentOptions(useMatchSource(), chatId, kind), select: selectMatches })
}

/** Returns the chat's photos and videos as items of a media grid. */
export function useChatMedia(chatId: string): UseInfiniteQueryResult<LibraryItem[]> {
  return useInfiniteQuery({
    ...getChatContentOptions(useMatchSource(), chatId, 'media'),
    select: (data) => listChatFiles(selectMatches(data).messages)
  })
}
