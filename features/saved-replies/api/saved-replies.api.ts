import * as z from 'zod'

import type { AccountClient } from '@/lib/network/account-client'
import { ApiError } from '@/lib/network/api-error'
import { fetchAllPages } from '@/lib/network/paging'
import { encodePath } from '@/lib/network/url-path'

import { savedReplySchema, type SavedReply, type SavedReplyInput } from '../schemas/saved-reply.schema'

export function fetchSavedReplies(client: AccountClient): Promise<SavedReply[]> {
  return fetchAllPages(client, { path: '/saved-replies', itemSchema: savedReplySchema })
}

export function createSavedReply(client: AccountClient, input: SavedReplyInput): Promise<SavedReply> {
  return client.request({ method: 'POST', path: '/saved-replies', body: input, schema: savedReplySchema })
}

export function updateSavedReply(client: AccountClient, id: string, input: SavedReplyInput): Promise<SavedReply> {
  return client.request({
    method: 'PATCH',
    path: encodePath`/saved-replies/${id}`,
    body: input,
    schema: savedReplySchema
  })
}

export async function deleteSavedReply(client: AccountClient, id: string): Promise<void> {
  await client.request({ method: 'DELETE', path: encodePath`/saved-replies/${id}`, schema: z.unknown() })
}

export function isDuplicateShortcutError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'duplicate_shortcut'
}
