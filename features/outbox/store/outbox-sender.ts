import { focusManager } from '@tanstack/react-query'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Message } from '@/features/messages/schemas/message.schema'
import type { MessageStore } from '@/features/messages/store/message-store'
import type { FailureReason } from '@/features/messages/utils/failure-reason'
import { getBackoffDelayMs } from '@/lib/async/backoff'
import { createEmitter, type Emitter, type Subscribe } from '@/lib/async/emitter'
import { reportBackgroundError, reportError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import { isApiError } from '@/lib/network/api-error'
import { subscribeToResume } from '@/lib/network/resume-events'

import type { OutboxEntry } from '../schemas/outbox.schema'
import {
  classifyAttempt,
  needsSiteCheck,
  PENDING_TIMEOUT_RESULT,
  getErrorCode,
  type Failure,
  type Wait
} from '../utils/attempt-result'
import { getRemainingPendingMs, hasBubble, isPending } from '../utils/outbox-entry'
import { waitForRetry } from '../utils/retry-delay'
import type { EntryRequests } from './entry-requests'
import type { OutboxEntries } from './outbox-entries'

export interface SendFailure {
  entry: OutboxEntry
  reason: FailureReason
}

export interface OutboxSender {
  /** The latest wait of each chat's first pending entry, by chat ID. It stays during the next attempt. */
  waits: StoreApi<Record<string, Wait | undefined>>
  /** Starts sending the restored entries, except those whose accepted message was stored before the app stopped. */
  resumeEntries(): Promise<void>
  /** Starts sending the chat's pending entries, one at a time, unless that is already under way. */
  sendChatEntries(chatId: string): void
  /** Attempts the chat's first pending entry without waiting any longer. */
  sendNow(chatId: string): void
  /** Ends every backoff, because the connection has probably returned. */
  skipBackoff(): void
  /** Whether a request for the pending entry has left the device, so that the site may have its message. */
  wasPosted(entry: OutboxEntry): boolean
  /** Aborts the entry's request, if any, and deletes it. */
  discardEntry(entry: OutboxEntry): Promise<void>
  /** Reports each accepted entry once. The message's `clientMessageId` is the entry's ID. */
  onMessageAccepted: Subscribe<Message>
  /** Reports each entry just before it is marked as failed. */
  onSendFailed: Subscribe<SendFailure>
}

interface SenderDependencies {
  client: AccountClient
  entries: OutboxEntries
  requests: EntryRequests
  messageStore: MessageStore
}

/** The state that all attempts to send one entry share. */
interface Delivery {
  entryId: string
  controller: AbortController
  /** The wait after each attempt so far. */
  waits: Wait[]
  waitInterrupts: Emitter<void>
  uploadedBytes: number
}

export function createOutboxSender({ client, entries, requests, messageStore }: SenderDependencies): OutboxSender {
  const latestWaits = createStore<Record<string, Wait | undefined>>(() => ({}))
  const deliveriesByChatId = new Map<string, Delivery>()
  const postedEntryIds = new Set<string>()
  const acceptances = createEmitter<Message>()
  const failures = createEmitter<SendFailure>()

  function getPendingEntries(chatId: string): OutboxEntry[] {
    return entries.getChatEntries(chatId).filter(isPending)
  }

  function abortDelivery({ id, chatId }: OutboxEntry): void {
    const delivery = deliveriesByChatId.get(chatId)
    if (delivery?.entryId === id) delivery.controller.abort()
    postedEntryIds.delete(id)
  }

  /** Runs for the response, the echo and any page with the message. Only the first of them finds the entry. */
  async function completeEntry(message: Message): Promise<void> {
    const entry = message.clientMessageId && entries.getEntry(message.clientMessageId)
    if (!entry) return
    entries.unloadEntry(entry.id)
    abortDelivery(entry)
    acceptances.emit(message)
    // The accepted message is stored before the entry's record is deleted, so a restart in between still shows it.
    await client.storage.flushCache()
    await entries.deleteEntry(entry)
  }

  function completeEntries(messages: Message[]): void {
    messages.forEach((message) => completeEntry(message).catch(reportError))
  }

  /** A failed entry is sorted by its time, so it must not be older than the replies that were sent while it waited. */
  async function getFailureTimestamp({ chatId, queuedAt }: OutboxEntry): Promise<string> {
    const messages = await messageStore.readMessages(chatId).catch(reportError)
    const lastSentAt = messages?.findLast(({ authorId }) => authorId === client.userId)?.createdAt ?? queuedAt
    return lastSentAt > queuedAt ? lastSentAt : queuedAt
  }

  async function failEntry(entry: OutboxEntry, { type, reason }: Failure): Promise<void> {
    const queuedAt = await getFailureTimestamp(entry)
    if (!entries.getEntry(entry.id)) return
    failures.emit({ entry, reason })
    if (!hasBubble(entry)) return entries.deleteEntry(entry)

    const laterEntries = getPendingEntries(entry.chatId).filter(
      (other) => type === 'failure' && other.sequence > entry.sequence && hasBubble(other)
    )
    laterEntries.forEach((laterEntry) => failures.emit({ entry: laterEntry, reason: 'earlier_failed' }))
    await entries.failEntries({ ...entry, queuedAt }, reason, laterEntries)
  }

  function checkIsSiteDown(): Promise<boolean> {
    return client.confirmAuthorization().then(
      () => false,
      () => true
    )
  }

  /** A site may store a message and corrupt every response to it. A page that holds the message completes its entry. */
  async function fetchStoredMessage({ entryId, waits }: Delivery): Promise<void> {
    const entry = entries.getEntry(entryId)
    // A successful page ends every backoff, so a page per attempt would let two chats repeat theirs in a loop.
    if (!entry || !postedEntryIds.has(entryId) || waits.at(-1)?.cause === 'invalid_response') return
    await messageStore.loadPage(entry.chatId, {}).catch(reportBackgroundError)
  }

  async function handleError(delivery: Delivery, error: unknown, startedAtMs: number): Promise<void> {
    if (isApiError(error, 'invalid_response')) await fetchStoredMessage(delivery)
    const isSiteDown = needsSiteCheck(error) && (await checkIsSiteDown())
    // The attempt may have stored a media ID in the entry.
    const entry = entries.getEntry(delivery.entryId)
    if (!entry || delivery.controller.signal.aborted) return

    const result = classifyAttempt({
      entry,
      error,
      isSiteDown,
      earlierCauses: delivery.waits.map(({ cause }) => cause),
      uploadedBytes: delivery.uploadedBytes,
      isForeground: focusManager.isFocused()
    })
    if (result.type !== 'wait') return failEntry({ ...entry, errorCode: getErrorCode(error) }, result)

    // The backoff includes the attempt's duration, so a timeout does not add to the longest pause.
    const backoffMs = getBackoffDelayMs(delivery.waits.length) - (performance.now() - startedAtMs)
    const delayMs = Math.min(result.delayMs ?? backoffMs, getRemainingPendingMs(entry, client.getSiteTimeMs()))
    delivery.waits.push(result)
    latestWaits.setState({ [entry.chatId]: result })
    await waitForRetry(Math.max(0, delayMs), delivery.controller.signal, delivery.waitInterrupts.subscribe)
  }

  async function attemptEntry(entry: OutboxEntry, delivery: Delivery): Promise<void> {
    const response = await requests.sendEntry(entry, {
      signal: delivery.controller.signal,
      isRetry: delivery.waits.length > 0,
      onBytesUploaded: (byteCount) => (delivery.uploadedBytes += byteCount),
      onPosted: () => postedEntryIds.add(entry.id)
    })
    const message = { ...response, clientMessageId: entry.id }
    // The site has the message now, so a storage error must not mark it as failed.
    await messageStore.addMessage(message).catch(reportError)
    await completeEntry(message).catch(reportError)
  }

  /** Repeats attempts while the delivery's entry is the chat's first pending one. */
  async function runDelivery(chatId: string, delivery: Delivery): Promise<void> {
    while (!delivery.controller.signal.aborted) {
      const [entry] = getPendingEntries(chatId)
      if (entry?.id !== delivery.entryId) return
      if (getRemainingPendingMs(entry, client.getSiteTimeMs()) === 0) return failEntry(entry, PENDING_TIMEOUT_RESULT)

      const startedAtMs = performance.now()
      await attemptEntry(entry, delivery).catch((error: unknown) => handleError(delivery, error, startedAtMs))
    }
  }

  function sendChatEntries(chatId: string): void {
    const [entry] = getPendingEntries(chatId)
    if (!entry || deliveriesByChatId.has(chatId) || client.signal.aborted) return

    const controller = new AbortController()
    const delivery = { entryId: entry.id, controller, waits: [], waitInterrupts: createEmitter(), uploadedBytes: 0 }
    deliveriesByChatId.set(chatId, delivery)
    void runDelivery(chatId, delivery)
      .catch(reportError)
      // After a crash, an accepted message that was not stored is pending again, so no later entry may precede its write.
      .then(client.storage.flushCache)
      .then(() => {
        deliveriesByChatId.delete(chatId)
        latestWaits.setState({ [chatId]: undefined })
        sendChatEntries(chatId)
      })
  }

  function skipBackoff(): void {
    for (const { waits, waitInterrupts } of deliveriesByChatId.values()) {
      if (waits.at(-1)?.delayMs === null) waitInterrupts.emit()
    }
  }

  /** iOS interrupts an upload when it suspends the app, which says nothing about the connection. */
  function resetUploadBudgets(): void {
    for (const delivery of deliveriesByChatId.values()) {
      delivery.uploadedBytes = 0
      if (delivery.waits.at(-1)?.cause === 'background') delivery.waitInterrupts.emit()
    }
  }

  messageStore.onMessagesAdded(completeEntries)
  client.onRequestSettled(({ path, error }) => {
    // Attempts request `/me` themselves, so two chats would end each other's backoff in a loop.
    if (error === null && path !== '/me') skipBackoff()
  })
  client.signal.addEventListener('abort', subscribeToResume(skipBackoff))
  client.signal.addEventListener('abort', focusManager.subscribe(resetUploadBudgets))
  client.signal.addEventListener('abort', () => deliveriesByChatId.forEach(({ controller }) => controller.abort()))

  return {
    waits: latestWaits,
    sendChatEntries,
    skipBackoff,
    onMessageAccepted: acceptances.subscribe,
    onSendFailed: failures.subscribe,
    wasPosted: ({ id }) => postedEntryIds.has(id),
    async resumeEntries() {
      const chatIds = [...new Set(entries.getAllEntries().map(({ chatId }) => chatId))]
      await Promise.all(chatIds.map((chatId) => messageStore.readMessages(chatId).then(completeEntries, reportError)))
      chatIds.forEach(sendChatEntries)
    },
    sendNow(chatId) {
      deliveriesByChatId.get(chatId)?.waitInterrupts.emit()
      sendChatEntries(chatId)
    },
    discardEntry(entry) {
      abortDelivery(entry)
      return entries.deleteEntry(entry)
    }
  }
}
