import type { AccountClient } from '@/lib/network/account-client'
import { encodePath } from '@/lib/network/url-path'
import { createPageSchema, type Page } from '@/lib/schemas'
import type { Topic } from '@/types/topic'

import {
  chatChangesSchema,
  chatCountsSchema,
  chatSchema,
  type Chat,
  type ChatChanges,
  type ChatCounts,
  type ChatFilter,
  type ChatPatch
} from '../schemas/chat.schema'

const CHAT_PAGE_SIZE = 50
const chatPageSchema = createPageSchema(chatSchema)

export interface ChatListParams {
  filter: ChatFilter
  topic: Topic | null
  /** Only for a site with the `workload` capability. */
  assigneeId?: string
}

export function fetchChatPage(
  client: AccountClient,
  params: ChatListParams & { cursor: string | null },
  signal: AbortSignal
): Promise<Page<Chat>> {
  return client.request({
    path: '/chats',
    params: { ...params, limit: CHAT_PAGE_SIZE },
    schema: chatPageSchema,
    signal
  })
}

export function fetchChat(client: AccountClient, chatId: string): Promise<Chat> {
  return client.request({ path: encodePath`/chats/${chatId}`, schema: chatSchema })
}

export function fetchChatCounts(client: AccountClient, signal: AbortSignal): Promise<ChatCounts> {
  return client.request({ path: '/chats/counts', schema: chatCountsSchema, signal })
}

/** With a null `cursor`, returns no changes and the current cursor. */
export function fetchChatChanges(client: AccountClient, cursor: string | null): Promise<ChatChanges> {
  return client.request({ path: '/chats/changes', params: { cursor }, schema: chatChangesSchema })
}

/** Returns the contact's existing chat, or a new one. */
export function startChat(client: AccountClient, contactId: string): Promise<Chat> {
  return client.request({ method: 'POST', path: '/chats', body: { contactId }, schema: chatSchema })
}

export function patchChat(client: AccountClient, chatId: string, patch: ChatPatch): Promise<Chat> {
  return client.request({ method: 'PATCH', path: encodePath`/chats/${chatId}`, body: patch, schema: chatSchema })
}

export function markChatRead(client: AccountClient, chatId: string, lastMessageId: string): Promise<Chat> {
  const path = encodePath`/chats/${chatId}/read`
  return client.request({ method: 'POST', path, body: { lastMessageId }, schema: chatSchema })
}

export function markChatUnread(client: AccountClient, chatId: string): Promise<Chat> {
  return client.request({ method: 'POST', path: encodePath`/chats/${chatId}/unread`, body: {}, schema: chatSchema })
}
