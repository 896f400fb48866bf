import { createChat, createTimestamp, getIds } from '@/test/helpers/records'

import { countTopics, filterChats, type ChatListCriteria } from './chat-list'

const ALL_CHATS: ChatListCriteria = {
  filter: 'all',
  topic: null,
  userId: 'me',
  oldestLoadedMessageAt: null,
  aiTopics: {}
}

describe('filterChats', () => {
  const chats = [
    createChat({ id: 'unread', unreadCount: 1, needsReply: true }),
    createChat({ id: 'mine', assigneeId: 'me', topic: 'order' }),
    createChat({ id: 'closed', status: 'closed', needsReply: true, followUpAt: createTimestamp(0) })
  ]

  it.each([
    ['all', ['unread', 'mine', 'closed']],
    ['unread', ['unread']],
    ['mine', ['mine']],
    ['follow_ups', ['closed']],
    ['open', ['unread', 'mine']],
    ['needs_reply', ['unread']],
    ['unassigned', ['unread']]
  ] as const)('filter %s lists %j', (filter, expectedIds) => {
    expect(getIds(filterChats(chats, { ...ALL_CHATS, filter }))).toEqual(expectedIds)
  })

  it("matches the model's topic only where the site has none", () => {
    const aiTopics = { unread: 'booking', mine: 'booking' } as const

    expect(getIds(filterChats(chats, { ...ALL_CHATS, topic: 'booking', aiTopics }))).toEqual(['unread'])
  })

  it('excludes chats older than oldestLoadedMessageAt', () => {
    const newChat = createChat({ id: 'new', lastMessageAt: createTimestamp(5) })

    expect(
      getIds(filterChats([newChat, ...chats], { ...ALL_CHATS, oldestLoadedMessageAt: createTimestamp(5) }))
    ).toEqual(['new'])
  })
})

it("adds the model's topics to the site's counts", () => {
  expect(countTopics({ order: 4 }, [createChat()], { 'chat-1': 'order' })).toEqual({ order: 5 })
})
