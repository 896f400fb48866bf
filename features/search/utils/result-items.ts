import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Contact } from '@/features/contacts/schemas/contact.schema'

import { SEARCH_KINDS, type MessageResult, type SearchKind, type SearchResults } from '../schemas/search.schema'

export const SEARCH_TABS = ['all', ...SEARCH_KINDS] as const
export type SearchTab = (typeof SEARCH_TABS)[number]

/** The number of results that each group shows on the All tab. */
const GROUP_PREVIEW_COUNT = 3

export type SearchResult = { key: string; contact: Contact } & (
  { type: 'chats'; chat: Chat } | { type: 'messages'; message: MessageResult } | { type: 'contacts' }
)

interface GroupHeading {
  type: 'heading'
  key: string
  kind: SearchKind
  totalCount: number
  isTruncated: boolean
}

export type ResultItem = GroupHeading | SearchResult

function getResults(page: SearchResults, type: SearchKind): SearchResult[] {
  switch (type) {
    case 'chats':
      return page.chats.items.map((chat) => ({ type, key: `chat:${chat.id}`, contact: chat.contact, chat }))
    case 'messages':
      return page.messages.items.map((message) => ({
        type,
        key: `message:${message.id}`,
        contact: message.contact,
        message
      }))
    case 'contacts':
      return page.contacts.items.map((contact) => ({ type, key: `contact:${contact.id}`, contact }))
  }
}

function createGroupItems(pages: SearchResults[], kind: SearchKind, maxCount: number): ResultItem[] {
  // A record that moved between two page requests can be in both pages.
  const results = new Map(pages.flatMap((page) => getResults(page, kind)).map((result) => [result.key, result]))
  if (results.size === 0) return []

  const totalCount = pages[0]?.[kind].totalCount ?? 0
  const heading: GroupHeading = { type: 'heading', key: kind, kind, totalCount, isTruncated: totalCount > maxCount }
  return [heading, ...[...results.values()].slice(0, maxCount)]
}

/** Returns the rows of `tab`: a heading and results for each group that is not empty. */
export function createResultItems(pages: SearchResults[], tab: SearchTab): ResultItem[] {
  if (tab !== 'all') return createGroupItems(pages, tab, Infinity)
  return SEARCH_KINDS.flatMap((kind) => createGroupItems(pages, kind, GROUP_PREVIEW_COUNT))
}

export function hasResults(pages: SearchResults[], tab: SearchTab): boolean {
  return createResultItems(pages, tab).length > 0
}
