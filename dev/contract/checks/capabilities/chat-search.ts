import { CONTENT_KINDS, type ContentKind } from '@/features/chat-search/schemas/chat-search.schema'
import { hasContent } from '@/features/chat-search/utils/chat-content'

import { assertRule, requireSample } from '../../assertions'
import type { Check, CheckGroup } from '../../check'
import { ENDPOINTS } from '../../endpoints'

function createContentCheck(content: ContentKind): Check {
  return {
    title: `GET /chats/:id/messages?content=${content} lists no other message`,
    async run({ client }) {
      const { id } = requireSample((await client.fetchBody('GET /chats')).items[0], 'chat')
      const { items } = await client.fetchBody('GET /chats/:id/messages', { id, query: { content } })
      for (const [index, message] of items.entries()) {
        assertRule(hasContent(message, content), {
          field: `items[${index}].id`,
          received: message.id,
          fix: `List only the messages that have ${content}.`,
          // Libraries disagree on what a link is.
          isOptional: content === 'links'
        })
      }
    }
  }
}

export const CHAT_SEARCH_CHECKS: CheckGroup = {
  checks: [
    {
      title: 'GET /search?chatId finds the messages of that chat only',
      async run({ client }) {
        const query = { ...ENDPOINTS['GET /search'].sampleQuery, kind: 'messages' }
        const { id, chatId } = requireSample(
          (await client.fetchBody('GET /search', { query })).messages.items[0],
          `message that contains "${query.query}"`
        )
        const { items } = (await client.fetchBody('GET /search', { query: { ...query, chatId } })).messages
        assertRule(
          items.some((message) => message.id === id),
          {
            field: 'messages.items[].id',
            received: items.map((message) => message.id),
            fix: `List ${id}, which the same query finds without chatId.`
          }
        )
        for (const [index, message] of items.entries()) {
          assertRule(message.chatId === chatId, {
            field: `messages.items[${index}].chatId`,
            received: message.chatId,
            fix: `List only the messages of ${chatId}.`
          })
        }
      }
    },
    ...CONTENT_KINDS.map(createContentCheck)
  ]
}
