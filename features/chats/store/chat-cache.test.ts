import { createAccountClient } from '@/lib/network/account-client'
import type { Role } from '@/lib/permissions'
import { createFakeKeyValueStorage } from '@/test/fakes/key-value-storage'
import { registerCleanup } from '@/test/helpers/cleanup'
import { createChat, createMessage, createTimestamp, getIds } from '@/test/helpers/records'

import { createChatCache } from './chat-cache'
import { createChatRecords } from './chat-records'

const DELIVERED_UPDATE = {
  chatId: 'chat-1',
  messageId: 'message-1',
  status: 'delivered',
  clientMessageId: null,
  errorCode: null
} as const

function createCache(role: Role = 'admin') {
  const client = createAccountClient({
    account: { id: 'account', siteUrl: 'https://shop.example', userId: 'me' },
    deviceToken: null,
    keyValueStorage: createFakeKeyValueStorage(),
    config: { isHttpAllowed: false, httpOptions: {} },
    onUnauthorized: jest.fn(),
    onForbidden: jest.fn()
  })
  registerCleanup(client.dispose)

  async function getStoredChatIds() {
    return getIds(await createChatRecords(client.storage).readChats()).sort()
  }
  return { cache: createChatCache(client, () => ({ userId: 'me', role })), getStoredChatIds }
}

function createChats(chatCount: number) {
  return Array.from({ length: chatCount }, (_, index) =>
    createChat({ id: `chat-${index}`, lastMessageAt: createTimestamp(index + 1) })
  )
}

it('moves a chat with a new message to the top', () => {
  const { cache } = createCache()
  cache.upsertChats(createChats(3))

  cache.upsertChats([createChat({ id: 'chat-0', revision: 2, lastMessageAt: createTimestamp(9) })])

  expect(getIds(cache.getChats())).toEqual(['chat-0', 'chat-2', 'chat-1'])
})

it('ignores a chat with a lower revision', () => {
  const { cache } = createCache()
  cache.upsertChats([createChat({ revision: 5, status: 'closed' })])

  cache.upsertChats([createChat({ revision: 4, status: 'open' })])

  expect(cache.getChat('chat-1')?.status).toBe('closed')
})

it('does not restore a removed chat from a late page', () => {
  const { cache } = createCache()
  cache.removeChat({ id: 'chat-1', revision: 5 })

  cache.upsertChats([createChat({ revision: 4 })])

  expect(cache.getChats()).toEqual([])
})

it('restores a removed chat that is assigned back to the user', () => {
  const { cache } = createCache('agent')
  cache.applyAssignment({ chatId: 'chat-1', assigneeId: 'teammate', revision: 2 })

  cache.upsertChats([createChat({ revision: 3, assigneeId: 'me' })])

  expect(getIds(cache.getChats())).toEqual(['chat-1'])
})

it('accepts the complete chat after an assignment event of the same revision', () => {
  const { cache } = createCache()
  cache.upsertChats([createChat()])
  cache.applyAssignment({ chatId: 'chat-1', assigneeId: 'teammate', revision: 3 })

  cache.upsertChats([createChat({ revision: 3, assigneeId: 'teammate', unreadCount: 2 })])

  expect(cache.getChat('chat-1')?.unreadCount).toBe(2)
})

it('does not lower the status of the last message', () => {
  const { cache } = createCache()
  cache.upsertChats([createChat({ lastMessage: createMessage({ status: 'read' }) })])

  cache.applyMessageStatus(DELIVERED_UPDATE)

  expect(cache.getChat('chat-1')?.lastMessage?.status).toBe('read')
})

it.each([
  ['sent', 1],
  ['delivered', 0],
  ['read', 0]
] as const)('for a delivered event and a %s last message, reports %i changes', (status, expectedCount) => {
  const { cache } = createCache()
  cache.upsertChats([createChat({ lastMessage: createMessage({ status }) })])
  const onChatChanged = jest.fn()
  cache.onChatChanged(onChatChanged)

  cache.applyMessageStatus(DELIVERED_UPDATE)

  expect(onChatChanged).toHaveBeenCalledTimes(expectedCount)
})

it('stores only the newest 1,000 chats', async () => {
  const { cache, getStoredChatIds } = createCache()

  cache.upsertChats(createChats(1001))

  expect(await getStoredChatIds()).toEqual(getIds(createChats(1001).slice(1)).sort())
})

it('stores an older chat that has a follow-up', async () => {
  const { cache, getStoredChatIds } = createCache()

  cache.upsertChats([...createChats(1000), createChat({ id: 'old', followUpAt: createTimestamp(0) })])

  expect(await getStoredChatIds()).toContain('old')
})
