import type { AccountClient } from '@/lib/network/account-client'
import { ApiError } from '@/lib/network/api-error'
import { fetchAllPages } from '@/lib/network/paging'
import { deleteRecord, type RecordEndpoint } from '@/lib/network/shared-records'

import { savedReplySchema, type SavedReply, type SavedReplyInput } from '../schemas/saved-reply.schema'

export const SAVED_REPLIES_ENDPOINT: RecordEndpoint<SavedReplyInput, SavedReply> = {
  path: '/saved-replies',
  schema: savedReplySchema
}

export function fetchSavedReplies(client: AccountClient): Promise<SavedReply[]> {
  return fetchAllPages(client, { path: SAVED_REPLIES_ENDPOINT.path, itemSchema: savedReplySchema })
}

export function deleteSavedReply(client: AccountClient, id: string): Promise<void> {
  return deleteRecord(client, SAVED_REPLIES_ENDPOINT.path, id)
}

export function isDuplicateShortcutError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'duplicate_shortcut'
}
