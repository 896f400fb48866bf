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

export const MESSAGE_PAGE_SIZE = 50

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
  // Paging on with a repeated cursor would never end.
  if (page.nextCursor === params.cursor) throw new ApiError('invalid_response')
  // Each message carries its current reactions, so a reaction in a page is at best redundant.
  return { ...page, items: page.items.filter((message) => message.type !== 'reaction') }
}

export function postMessage(
  client: AccountClient,
  chatId: string,
  body: SendMessageRequest,
  signal: AbortSignal
): Promise<Message> {
  const path = encodePath`/chats/${chatId}/messages`
  return client.request({ method: 'POST', path, body, schema: messageSchema, signal })
}
