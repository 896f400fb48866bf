import { onlineManager } from '@tanstack/react-query'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { LocalFile } from '@/features/media/schemas/media.schema'
import type { AccountFiles } from '@/features/media/store/account-files'
import { postMessage } from '@/features/messages/api/messages.api'
import type { Message, MessageContent } from '@/features/messages/schemas/message.schema'
import { reportError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'

import type { OutboxEntry } from '../schemas/outbox.schema'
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
      const media = await files.uploadFile(file, { onProgress, signal: options.signal })
      const content = { ...entry.content, mediaId: media.id }
      await entries.updateEntry(entry.id, { content }).catch(reportError)
      return content
    } finally {
      uploadProgress.setState({ [entry.id]: undefined })
    }
  }

  return {
    uploadProgress,
    async sendEntry(entry, options) {
      const { id, chatId, attachment } = entry
      const content =
        attachment && isUploadRequired(entry) ? await uploadAttachment(entry, attachment, options) : entry.content
      if (onlineManager.isOnline()) options.onPosted()
      return postMessage(client, chatId, { ...content, clientMessageId: id }, options.signal)
    }
  }
}
