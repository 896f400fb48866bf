import type { AccountClient } from '@/lib/network/account-client'
import { ApiError } from '@/lib/network/api-error'
import { encodePath } from '@/lib/network/url-path'

import {
  messagePageSchema,
  messageSchema,
  type Message,
  type MessagePage,
  type SendMessageRequest
} from '../schemas/message.schema'

const MESSAGE_PAGE_SIZE = 50

/** With neither field, the newest page. */
export interface MessagePageParams {
  cursor?: string
  aroundMessageId?: string
}

export async function fetchMessagePage(
  client: AccountClient,
  chatId: string,
  params: MessagePageParams,
  signal?: AbortSignal
): Promise<MessagePage> {
  const page = await client.request({
    path: encodePath`/chats/${chatId}/messages`,
    params: { ...params, limit: MESSAGE_PAGE_SIZE },
    schema: messagePageSchema,
    signal
  })
  // Each message carries its current reactions, so a reaction in a page is at best redundant.
  const items = page.items.filter((message) => message.type !== 'reaction')
  // Paging could not advance past a repeated cursor, or past a page that holds no readable message.
  const isStuck = page.nextCursor !== null && (page.nextCursor === params.cursor || items.length === 0)
  if (isStuck) throw new ApiError('invalid_response')
  return { ...page, items }
}

export async function postMessage(
  client: AccountClient,
  chatId: string,
  { mentionedUserIds, ...content }: SendMessageRequest,
  signal: AbortSignal
): Promise<Message> {
  if (content.type === 'location' && !client.hasCapability('locations')) {
    throw new Error('A message of type location needs the capability locations')
  }
  const path = encodePath`/chats/${chatId}/messages`
  // The site may have dropped the capability while the note was queued.
  const canMention = content.type === 'note' && client.hasCapability('mentions')
  const body = canMention ? { ...content, mentionedUserIds } : content
  return client.request({ method: 'POST', path, body, schema: messageSchema, signal })
}
