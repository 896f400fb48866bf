import type { InfiniteData, QueryClient } from '@tanstack/react-query'

import type { Page } from '@/lib/schemas'

import type { LibraryItem } from '../schemas/media.schema'
import { mediaKeys } from './keys'

/** Removes the files of a chat that the user has lost from every cached list of the library. */
export function removeChatFiles(queryClient: QueryClient, chatId: string): void {
  function filterPage(page: Page<LibraryItem>): Page<LibraryItem> {
    return { ...page, items: page.items.filter((item) => item.chatId !== chatId) }
  }

  queryClient.setQueriesData<InfiniteData<Page<LibraryItem>>>(
    { queryKey: mediaKeys.library({ source: 'chats' }) },
    (data) => data && { ...data, pages: data.pages.map(filterPage) }
  )
}
