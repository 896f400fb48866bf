import { fetchChatPage } from '@/features/chats/api/chats.api'
import type { AccountClient } from '@/lib/network/account-client'
import { followCursors } from '@/lib/network/paging'

/** A chat behind this many pages of newer unread chats is too old for an alert. */
const MAX_PAGE_COUNT = 4

/** Returns those of `chatIds` that are unread and that the user can still access. */
export async function fetchUnreadChatIds(client: AccountClient, chatIds: ReadonlySet<string>): Promise<Set<string>> {
  const unreadChatIds = new Set<string>()
  await followCursors(
    async (cursor) => {
      const page = await fetchChatPage(client, { filter: 'unread', topic: null, cursor }, client.signal)
      for (const { id } of page.items) if (chatIds.has(id)) unreadChatIds.add(id)
      return unreadChatIds.size < chatIds.size ? page.nextCursor : null
    },
    { maxPageCount: MAX_PAGE_COUNT }
  )
  return unreadChatIds
}
