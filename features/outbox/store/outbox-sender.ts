import { onlineManager } from '@tanstack/react-query'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { LocalFile } from '@/features/media/schemas/media.schema'
import type { AccountFiles } from '@/features/media/store/account-files'
import { postMessage } from '@/features/messages/api/messages.api'
import type { Message, MessageContent } from '@/features/messages/schemas/message.schema'
import type { MessageStore } from '@/features/messages/store/message-store'
import type { FailureReason } from '@/features/messages/utils/failure-reason'
import { getBackoffDelayMs } from '@/lib/async/backoff'
import { createEmitter, type Subscribe } from '@/lib/async/emitter'
import { reportError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import { ApiError } from '@/lib/network/api-error'

import type { OutboxEntry } from '../schemas/outbox.schema'
import { waitForRetry } from '../utils/retry-delay'
import { getFailureReason, getMaxAttemptCount, getRemainingPendingMs, isUploadRequired } from '../utils/retry-policy'
import type { OutboxEntries } from './outbox-entries'

export interface SendFailure {
  entry: OutboxEntry
  reason: FailureReason
}

export interface OutboxSender {
  /** The uploaded fraction by entry ID, for uploads in progress. */
  uploadProgress: StoreApi<Record<string, number | undefined>>
  /** Starts sending the chat's pending entries, one at a time, unless that is already under way. */
  sendChatEntries(chatId: string): void
  /** Ends every backoff delay, because the connection has probably returned. */
  skipBackoff(): void
  /** Whether a request for the pending entry has left the device, so that the site may have its message. */
  wasPosted(entry: OutboxEntry): boolean
  /** Aborts the entry's request, if any, and deletes it. */
  discardEntry(entry: OutboxEntry): Promise<void>
  /** Deletes an entry whose message is in the message cache. */
  completeEntry(entry: OutboxEntry): Promise<void>
  /** Reports the site's response to each successful send. */
  onMessageAccepted: Subscribe<Message>
  onSendFailed: Subscribe<SendFailure>
}

interface SenderDependencies {
  client: AccountClient
  entries: OutboxEntries
  files: AccountFiles
  messageStore: MessageStore
}

export function createOutboxSender({ client, entries, files, messageStore }: SenderDependencies): OutboxSender {
  const uploadProgress = createStore<Record<string, number | undefined>>(() => ({}))
  const deliveriesByChatId = new Map<string, { entryId: string; controller: AbortController }>()
  const lastPostedIdsByChatId = new Map<string, string>()
  const backoffInterrupts = createEmitter()
  const acceptances = createEmitter<Message>()
  const failures = createEmitter<SendFailure>()
  client.signal.addEventListener('abort', () => deliveriesByChatId.forEach(({ controller }) => controller.abort()))

  function discardEntry(entry: OutboxEntry): Promise<void> {
    const delivery = deliveriesByChatId.get(entry.chatId)
    if (delivery?.entryId === entry.id) delivery.controller.abort()
    return entries.deleteEntry(entry)
  }

  async function completeEntry(entry: OutboxEntry): Promise<void> {
    entries.unloadEntry(entry.id)
    // The accepted message is stored before the entry's record is deleted, so a restart in between still shows it.
    await client.storage.flushCache()
    await discardEntry(entry)
  }

  async function failEntry(entry: OutboxEntry, reason: FailureReason): Promise<void> {
    failures.emit({ entry, reason })
    // A reaction has no bubble from which to retry or delete it.
    if (entry.content.type === 'reaction') await entries.deleteEntry(entry)
    else await entries.updateEntry(entry.id, { failureReason: reason })
  }

  /** Stores the media ID in the entry, so that no later attempt uploads the file again. */
  async function uploadAttachment(entry: OutboxEntry, file: LocalFile, signal: AbortSignal): Promise<MessageContent> {
    try {
      const onProgress = (fraction: number): void => uploadProgress.setState({ [entry.id]: fraction })
      const media = await files.uploadFile(file, { onProgress, signal })
      const content = { ...entry.content, mediaId: media.id }
      await entries.updateEntry(entry.id, { content })
      return content
    } finally {
      uploadProgress.setState({ [entry.id]: undefined })
    }
  }

  async function attemptSend(entry: OutboxEntry, signal: AbortSignal): Promise<void> {
    const { id, chatId, attachment } = entry
    const content =
      attachment && isUploadRequired(entry) ? await uploadAttachment(entry, attachment, signal) : entry.content
    if (onlineManager.isOnline()) lastPostedIdsByChatId.set(chatId, id)
    const message = await postMessage(client, chatId, { ...content, clientMessageId: id }, signal)
    acceptances.emit(message)
    // The site has the message now, so a cache error must not mark it as failed.
    await messageStore.addMessage(message).catch(reportError)
    // The outbox's cache listener also starts this, but only this call holds back the chat's next entry until it ends.
    await completeEntry(entry)
  }

  function waitBeforeRetry(entry: OutboxEntry, error: unknown, retryIndex: number, signal: AbortSignal): Promise<void> {
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : null
    if (retryAfterMs === null) return waitForRetry(getBackoffDelayMs(retryIndex), signal, backoffInterrupts.subscribe)
    return waitForRetry(Math.min(retryAfterMs, getRemainingPendingMs(entry, client.getSiteTimeMs())), signal)
  }

  /** Repeats attempts until the entry is accepted, fails or is discarded. */
  async function deliverEntry(entryId: string, signal: AbortSignal): Promise<void> {
    let limitedAttemptCount = 0
    for (let retryIndex = 0; !signal.aborted; retryIndex += 1) {
      const entry = entries.getEntry(entryId)
      if (!entry) return
      if (getRemainingPendingMs(entry, client.getSiteTimeMs()) === 0) return failEntry(entry, 'timed_out')

      try {
        return await attemptSend(entry, signal)
      } catch (error) {
        // Read again: the attempt may have finished the upload.
        const attemptedEntry = entries.getEntry(entryId)
        if (!attemptedEntry || signal.aborted) return

        const maxAttemptCount = getMaxAttemptCount(attemptedEntry, error)
        if (maxAttemptCount !== Infinity) limitedAttemptCount += 1
        if (limitedAttemptCount >= maxAttemptCount) return failEntry(entry, getFailureReason(attemptedEntry, error))
        await waitBeforeRetry(entry, error, retryIndex, signal)
      }
    }
  }

  function sendChatEntries(chatId: string): void {
    if (deliveriesByChatId.has(chatId) || client.signal.aborted) return
    const nextEntry = entries.getChatEntries(chatId).find((entry) => entry.failureReason === null)
    if (!nextEntry) return

    const controller = new AbortController()
    deliveriesByChatId.set(chatId, { entryId: nextEntry.id, controller })
    void deliverEntry(nextEntry.id, controller.signal)
      .catch(reportError)
      .then(() => {
        deliveriesByChatId.delete(chatId)
        sendChatEntries(chatId)
      })
  }

  return {
    uploadProgress,
    sendChatEntries,
    discardEntry,
    completeEntry,
    wasPosted: ({ id, chatId }) => lastPostedIdsByChatId.get(chatId) === id,
    skipBackoff: backoffInterrupts.emit,
    onMessageAccepted: acceptances.subscribe,
    onSendFailed: failures.subscribe
  }
}
