import { isLocalFile, type MediaSource } from '@/features/media/schemas/media.schema'
import type { AccountFiles } from '@/features/media/store/account-files'
import type { AccountClient } from '@/lib/network/account-client'
import { createRecordSaver } from '@/lib/network/shared-records'

import type { SavedReplyFormValues } from '../schemas/saved-reply-form.schema'
import type { SavedReply } from '../schemas/saved-reply.schema'
import { SAVED_REPLIES_ENDPOINT } from './saved-replies.api'

export interface SavedReplyEdit {
  /** The reply as the form showed it. Undefined for a new reply. */
  original?: SavedReply
  values: SavedReplyFormValues
}

/** Returns the save function of one form. It uploads each picked file to the library once, however often it is retried. */
export function createSavedReplySaver(
  client: AccountClient,
  accountFiles: AccountFiles,
  existingReplies?: SavedReply[]
): (edit: SavedReplyEdit) => Promise<SavedReply> {
  const saveRecord = createRecordSaver(client, SAVED_REPLIES_ENDPOINT, existingReplies)
  const mediaIdsByUri = new Map<string, string>()

  async function resolveMediaId(file: MediaSource): Promise<string> {
    if (!isLocalFile(file)) return file.id
    const mediaId = mediaIdsByUri.get(file.uri) ?? (await accountFiles.uploadFile(file)).id
    mediaIdsByUri.set(file.uri, mediaId)
    return mediaId
  }

  return async ({ original, values: { files, ...fields } }) => {
    if (!client.hasCapability('saved_reply_media')) return saveRecord({ original, edited: fields })
    const mediaIds = await Promise.all(files.map(resolveMediaId))
    return saveRecord({ original, edited: { ...fields, mediaIds } })
  }
}
