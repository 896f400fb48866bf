import { onlineManager } from '@tanstack/react-query'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { LocalFile } from '@/features/media/schemas/media.schema'
import type { AccountFiles } from '@/features/media/store/account-files'
import { postMessage } from '@/features/messages/api/messages.api'
import type { Message, MessageContent } from '@/features/messages/schemas/message.schema'
import { reportError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'

import type { OutboxEntry } from '../schemas/outbox.schema'
import { isDeletedFileError } from '../utils/attempt-result'
import { isUploadRequired } from '../utils/outbox-entry'
import type { OutboxEntries } from './outbox-entries'

interface AttemptOptions {
  signal: AbortSignal
  isRetry: boolean
  onBytesUploaded(byteCount: number): void
  /** Called when the message's request leaves the device. */
  onPosted(): void
}

/** Performs the requests of one attempt. */
export interface EntryRequests {
  /** The uploaded fraction by entry ID, for uploads in progress. */
  uploadProgress: StoreApi<Record<string, number | undefined>>
  /** Uploads the entry's attachment, unless an earlier attempt has, and posts its message. */
  sendEntry(entry: OutboxEntry, options: AttemptOptions): Promise<Message>
}

export function createEntryRequests(client: AccountClient, entries: OutboxEntries, files: AccountFiles): EntryRequests {
  const uploadProgress = createStore<Record<string, number | undefined>>(() => ({}))

  async function uploadAttachment(
    entry: OutboxEntry,
    file: LocalFile,
    options: AttemptOptions
  ): Promise<MessageContent> {
    function onProgress(fraction: number): void {
      options.onBytesUploaded((fraction - (uploadProgress.getState()[entry.id] ?? 0)) * file.sizeBytes)
      uploadProgress.setState({ [entry.id]: fraction })
    }

    // A proxy receives the whole file before it answers 502, so an outage would otherwise use the upload's budget.
    if (options.isRetry) await client.confirmAuthorization()
    try {
      const media = await files.uploadFile(file, { chatId: entry.chatId, onProgress, signal: options.signal })
      const content = { ...entry.content, mediaId: media.id }
      await entries.updateEntry(entry.id, { content }).catch(reportError)
      return content
    } finally {
      uploadProgress.setState({ [entry.id]: undefined })
    }
  }

  function postContent(
    { id, chatId }: OutboxEntry,
    content: MessageContent,
    options: AttemptOptions
  ): Promise<Message> {
    if (onlineManager.isOnline()) options.onPosted()
    return postMessage(client, chatId, { ...content, clientMessageId: id }, options.signal)
  }

  /** Replaces the media ID of a deleted file with the device's copy of it. Resolves with null if there is no copy. */
  async function attachLocalCopy(entry: OutboxEntry): Promise<OutboxEntry | null> {
    const { media } = entry.preview
    const attachment = entry.attachment ?? (media && (await files.importDownload(media)))
    if (!attachment) return null
    const patch = {
      attachment,
      content: { ...entry.content, mediaId: null },
      preview: { ...entry.preview, media: null }
    }
    await entries.updateEntry(entry.id, patch)
    return { ...entry, ...patch }
  }

  async function sendEntry(entry: OutboxEntry, options: AttemptOptions): Promise<Message> {
    if (entry.attachment && isUploadRequired(entry)) {
      return postContent(entry, await uploadAttachment(entry, entry.attachment, options), options)
    }
    try {
      return await postContent(entry, entry.content, options)
    } catch (error) {
      const entryWithCopy = isDeletedFileError(entry, error) && (await attachLocalCopy(entry))
      if (!entryWithCopy) throw error
      return sendEntry(entryWithCopy, options)
    }
  }

  return { uploadProgress, sendEntry }
}
