import { type Chat, CHAT_FILTERS } from '@/features/chats/schemas/chat.schema'
import { CHAT_FILTER_PREDICATES } from '@/features/chats/utils/chat-filters'
import { canViewChat } from '@/lib/permissions'

import { assertRule, requireSample } from '../assertions'
import type { Check, CheckGroup } from '../check'
import type { ContractClient } from '../contract-client'
import { assertErrorResponse } from '../error-response'
import { checkPaging } from './paging'

/** Numeric, so that it also matches the route of a site whose IDs are integers. */
const UNUSED_ID = '2147483646'

async function fetchSampleChat(client: ContractClient): Promise<Chat> {
  const { items } = await client.fetchBody('GET /chats', { query: { filter: 'all' } })
  return requireSample(
    items.find(({ lastMessage }) => lastMessage !== null),
    'chat with a message'
  )
}

function assertNewestFirst(timestamps: string[], fieldName: string): void {
  const index = timestamps.findIndex((timestamp, itemIndex) => timestamp > (timestamps[itemIndex - 1] ?? timestamp))
  assertRule(index === -1, {
    field: `items[${index}].${fieldName}`,
    received: timestamps[index],
    fix: `Sort by ${fieldName}, newest first.`
  })
}

const FILTER_CHECKS = CHAT_FILTERS.map((filter): Check => ({
  title: `GET /chats?filter=${filter} lists matching, visible chats, newest first`,
  async run({ client, user }) {
    const { items } = await client.fetchBody('GET /chats', { query: { filter } })
    for (const [index, chat] of items.entries()) {
      assertRule(canViewChat(user, chat.assigneeId), {
        field: `items[${index}].assigneeId`,
        received: chat.assigneeId,
        fix: `Show the role ${user.role} only unassigned chats and its own.`
      })
      assertRule(CHAT_FILTER_PREDICATES[filter](chat, user.userId), {
        field: `items[${index}].id`,
        received: chat.id,
        fix: `List only chats that match the filter ${filter}.`
      })
    }
    assertNewestFirst(
      items.map((chat) => chat.lastMessageAt),
      'lastMessageAt'
    )
  }
}))

export const CHAT_CHECKS: CheckGroup = {
  checks: [
    ...FILTER_CHECKS,
    {
      title: 'GET /chats/:id has the documented shape',
      run: async ({ client }) => client.fetchBody('GET /chats/:id', { id: (await fetchSampleChat(client)).id })
    },
    {
      title: 'GET /chats/:id answers 404 for an unknown chat',
      run: async ({ client }) => assertErrorResponse(await client.sendRequest('GET /chats/:id', { id: UNUSED_ID }), 404)
    },
    {
      title: 'GET /contacts/:id has the documented shape',
      run: async ({ client }) =>
        client.fetchBody('GET /contacts/:id', { id: (await fetchSampleChat(client)).contactId })
    },
    {
      title: 'GET /chats/:id/messages lists messages, newest first',
      async run({ client }) {
        const { id } = await fetchSampleChat(client)
        const { items } = await client.fetchBody('GET /chats/:id/messages', { id })
        assertNewestFirst(
          items.map((message) => message.createdAt),
          'createdAt'
        )
      }
    },
    {
      title: 'GET /chats/:id/messages continues at nextCursor',
      run: async ({ client }) =>
        checkPaging(client, 'GET /chats/:id/messages', { id: (await fetchSampleChat(client)).id })
    },
    {
      title: 'GET /chats/:id/messages?aroundMessageId includes that message',
      async run({ client }) {
        const { id } = await fetchSampleChat(client)
        const { items } = await client.fetchBody('GET /chats/:id/messages', { id })
        const aroundMessageId = requireSample(items.at(-1), 'message').id
        const page = await client.fetchBody('GET /chats/:id/messages', { id, query: { aroundMessageId, limit: 3 } })
        const ids = page.items.map((message) => message.id)
        assertRule(ids.includes(aroundMessageId), {
          field: 'items',
          received: ids,
          fix: `Return the page around ${aroundMessageId}.`
        })
      }
    },
    {
      title: 'GET /chats/changes returns only a cursor at first, and accepts it',
      async run({ client }) {
        const { items, cursor } = await client.fetchBody('GET /chats/changes')
        assertRule(items.length === 0, {
          field: 'items.length',
          received: items.length,
          fix: 'Return no items without a cursor.'
        })
        const changes = await client.fetchBody('GET /chats/changes', { query: { cursor } })
        assertRule(!changes.hasMore || changes.cursor !== cursor, {
          field: 'cursor',
          received: changes.cursor,
          fix: 'Advance the cursor while hasMore is true.'
        })
      }
    }
  ]
}
