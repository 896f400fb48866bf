import { randomUUID } from 'node:crypto'

import { getRemainingWindowMs } from '@/features/chats/utils/reply-window'
import type { Message, SendMessageRequest } from '@/features/messages/schemas/message.schema'
import { newMessageEventSchema } from '@/features/sync/schemas/event.schema'

import { assertRule } from '../assertions'
import type { CheckGroup } from '../check'
import { type ContractClient, parseBody, parseStrictly } from '../contract-client'
import { assertErrorResponse } from '../error-response'
import { captureEvent } from '../site-socket'

const SEND_ROUTE = 'POST /chats/:id/messages'

function createRequest(type: 'text' | 'note', clientMessageId: string): SendMessageRequest {
  return { clientMessageId, type, body: 'Shopbell site check. Please ignore this message.' }
}

/** Notes never reach the customer, so every check but the first sends one. */
function sendNote(client: ContractClient, chatId: string, clientMessageId: string): Promise<Message> {
  return client.fetchBody(SEND_ROUTE, { id: chatId, body: createRequest('note', clientMessageId) })
}

export const SENDING_CHECKS: CheckGroup = {
  chatChecks: [
    {
      title: `${SEND_ROUTE} accepts text only inside the reply window`,
      async run({ client, chatId }) {
        const chat = await client.fetchBody('GET /chats/:id', { id: chatId })
        const body = createRequest('text', randomUUID())
        const response = await client.sendRequest(SEND_ROUTE, { id: chatId, body })
        if (getRemainingWindowMs(chat.lastInboundAt, Date.now()) === 0) {
          assertErrorResponse(response, 409)
          const { code } = response.data
          assertRule(code === 'window_expired', { field: 'code', received: code, fix: 'Send window_expired.' })
        } else {
          const { clientMessageId } = parseBody(SEND_ROUTE, response)
          assertRule(clientMessageId === body.clientMessageId, {
            field: 'clientMessageId',
            received: clientMessageId,
            fix: "Store and return the request's clientMessageId."
          })
        }
      }
    },
    {
      title: `${SEND_ROUTE} stores a repeated clientMessageId once`,
      async run({ client, chatId }) {
        const clientMessageId = randomUUID()
        const original = await sendNote(client, chatId, clientMessageId)
        const { id } = await sendNote(client, chatId, clientMessageId)
        assertRule(id === original.id, { field: 'id', received: id, fix: `Return the stored message, ${original.id}.` })
      }
    },
    {
      title: `${SEND_ROUTE} emits message.new`,
      async run({ client, chatId }) {
        const marker = randomUUID()
        const sendRequest = (): Promise<Message> => sendNote(client, chatId, marker)
        const payload = await captureEvent({ ...client, namespace: '/', event: 'message.new', marker, sendRequest })
        parseStrictly(newMessageEventSchema, payload, 'message.new')
      }
    },
    {
      title: 'GET /chats/changes lists a chat with a higher revision after a message',
      async run({ client, chatId }) {
        const previous = await client.fetchBody('GET /chats/:id', { id: chatId })
        const { cursor } = await client.fetchBody('GET /chats/changes')
        await sendNote(client, chatId, randomUUID())
        const { items } = await client.fetchBody('GET /chats/changes', { query: { cursor } })
        const revision = items.find(({ id }) => id === chatId)?.revision
        assertRule(revision !== undefined && revision > previous.revision, {
          field: 'items[].revision',
          received: revision,
          fix: `List chat ${chatId} with a revision above ${previous.revision}.`
        })
      }
    }
  ]
}
