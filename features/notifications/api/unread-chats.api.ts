import { fetchChatPage } from '@/features/chats/api/chats.api'
import type { AccountClient } from '@/lib/network/account-client'

/** A chat behind this many pages of newer unread chats is too old for an alert. */
const MAX_PAGE_COUNT = 4

/** Returns those of `chatIds` that are unread and that the user can still access. */
export async function fetchUnreadChatIds(client: AccountClient, chatIds: ReadonlySet<string>): Promise<Set<string>> {
  const unreadChatIds = new Set<string>()
  let cursor: string | null = null
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT && unreadChatIds.size < chatIds.size; pageIndex += 1) {
    const page = await fetchChatPage(client, { filter: 'unread', topic: null, cursor }, client.signal)
    for (const { id } of page.items) if (chatIds.has(id)) unreadChatIds.add(id)
    if (page.nextCursor === null) break
    cursor = page.nextCursor
  }
  return unreadChatIds
}
