import { randomUUID } from 'node:crypto'

import { canViewChat } from '@/lib/permissions'

import { assertRule, requireSample } from '../../assertions'
import type { CheckGroup } from '../../check'

export const MENTIONS_CHECKS: CheckGroup = {
  checks: [
    {
      title: 'GET /chats has mentionedUserIds',
      async run({ client }) {
        const { data } = await client.sendRequest('GET /chats')
        const { mentionedUserIds } = requireSample(data.items?.[0], 'chat')
        assertRule(mentionedUserIds !== undefined, {
          field: 'items[0].mentionedUserIds',
          received: mentionedUserIds,
          fix: 'Send mentionedUserIds on each chat, also if it is empty.'
        })
      }
    }
  ],
  chatChecks: [
    {
      title: 'POST /chats/:id/messages lists a mentioned teammate on the note and its chat',
      async run({ client, user, chatId: id }) {
        const { assigneeId } = await client.fetchBody('GET /chats/:id', { id })
        const { items: team } = await client.fetchBody('GET /team')
        const teammate = requireSample(
          team.find(({ id: userId, role }) => userId !== user.userId && canViewChat({ userId, role }, assigneeId)),
          'teammate who sees the chat'
        )
        const body = {
          clientMessageId: randomUUID(),
          type: 'note',
          body: `@${teammate.name} Shopbell site check. Please ignore this note.`,
          mentionedUserIds: [teammate.id]
        }
        const note = await client.fetchBody('POST /chats/:id/messages', { id, body })
        const chat = await client.fetchBody('GET /chats/:id', { id })
        for (const [name, { mentionedUserIds }] of Object.entries({ note, chat })) {
          assertRule(mentionedUserIds.includes(teammate.id), {
            field: `${name}.mentionedUserIds`,
            received: mentionedUserIds,
            fix: `List ${teammate.id}, whom the note mentions.`
          })
        }
      }
    }
  ]
}
