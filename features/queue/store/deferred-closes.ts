import { createStore, type StoreApi } from 'zustand/vanilla'

import type { ChatActions } from '@/features/chats/store/chat-actions'
import type { ChatCache } from '@/features/chats/store/chat-cache'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import type { Message } from '@/features/messages/schemas/message.schema'
import type { Outbox } from '@/features/outbox/store/outbox'
import type { Sync } from '@/features/sync/store/sync'
import { getBackoffDelayMs } from '@/lib/async/backoff'
import { createCoalescedTask } from '@/lib/async/task-queue'
import { reportBackgroundError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import { isApiError } from '@/lib/network/api-error'
import { subscribeToResume } from '@/lib/network/resume-events'
import { createRecordCollection } from '@/lib/storage/record-collection'

import { deferredCloseSchema, type CloseRequest, type DeferredClose } from '../schemas/deferred-close.schema'
import { getCloseStep, type CancelReason, type CloseStep } from '../utils/close-step'

/** About half a minute of backoff. After that, each sync and resumption still repeats a failed step. */
const MAX_RETRY_COUNT = 6

/** Tells the user that a chat which they closed is open. */
export interface CloseNotice {
  chatId: string
  contact: Contact
  reason: Exclude<CancelReason, 'undone'> | 'refused'
}

/** Closes a chat once its replies are accepted, and reopens it if one fails or the customer has written meanwhile. */
export interface DeferredCloses {
  /** By chat ID. */
  state: StoreApi<ReadonlyMap<string, DeferredClose>>
  /** Oldest first. A notice stays here until the account's screens have shown it. */
  notices: StoreApi<CloseNotice[]>
  /** Reads the stored closes. Call it before the outbox resumes, so that no accepted reply is missed. */
  restore(): Promise<void>
  /** Call it once the outbox is restored. */
  start(): void
  /** Resolves once the request is stored. */
  requestClose(request: CloseRequest): Promise<void>
  undoClose(chatId: string): Promise<void>
}

export interface DeferredCloseDependencies {
  client: AccountClient
  chatCache: ChatCache
  chatActions: ChatActions
  outbox: Outbox
  sync: Sync
}

export function createDeferredCloses(dependencies: DeferredCloseDependencies): DeferredCloses {
  const { client, chatCache, chatActions, outbox, sync } = dependencies
  const closes = createRecordCollection(client.storage.openUserData('deferred-closes', deferredCloseSchema))
  const notices = createStore<CloseNotice[]>(() => [])
  let retryIndex = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  const runSteps = createCoalescedTask(async () => {
    clearTimeout(retryTimer)
    const results = await Promise.allSettled(closes.getRecords().map(runStep))
    const failures = results.filter((result) => result.status === 'rejected')
    failures.forEach(({ reason }) => reportBackgroundError(reason))
    if (failures.length === 0) retryIndex = 0
    if (failures.some(({ reason }) => isApiError(reason, 'unreachable', 'server'))) scheduleRetry()
  })

  function scheduleRetry(): void {
    if (retryIndex >= MAX_RETRY_COUNT || client.signal.aborted) return
    retryTimer = setTimeout(scheduleSteps, getBackoffDelayMs(retryIndex))
    retryIndex += 1
  }

  function scheduleSteps(): void {
    if (closes.state.getState().size > 0) void runSteps()
  }

  function getStep(chatId: string): CloseStep {
    const close = closes.getRecord(chatId)
    if (!close) return { type: 'wait' }
    return getCloseStep(close, {
      chat: chatCache.getChat(chatId),
      entries: outbox.entries.getState(),
      undeliveredReplies: outbox.undeliveredReplies.state.getState(),
      siteTimeMs: client.getSiteTimeMs()
    })
  }

  async function updateClose(chatId: string, fields: Partial<DeferredClose>): Promise<void> {
    const close = closes.getRecord(chatId)
    if (close) await closes.setRecord(chatId, { ...close, ...fields })
  }

  /** Keeps a record that has changed since `close` was read, because the next run handles that change. */
  async function deleteClose(close: DeferredClose, reason?: CloseNotice['reason']): Promise<void> {
    const { chatId } = close
    if (closes.getRecord(chatId) !== close) return
    const contact = chatCache.getChat(chatId)?.contact
    if (reason && contact) notices.setState((current) => [...current, { chatId, contact, reason }], true)
    await closes.setRecord(chatId, undefined)
  }

  /** The site has no conditional update, so the chat is checked both before the request and in its response. */
  async function closeChat(chatId: string): Promise<void> {
    const { status } = await chatCache.loadChat(chatId)
    if (getStep(chatId).type !== 'close') return
    await updateClose(chatId, { stage: 'closing' })
    if (status === 'open') await chatActions.updateChat(chatId, { status: 'closed' })
    if (getStep(chatId).type === 'close') await updateClose(chatId, { stage: 'closed' })
  }

  async function cancelClose(close: DeferredClose, reason: CancelReason): Promise<void> {
    const isClosed = close.stage !== 'waiting' && (await chatCache.loadChat(close.chatId)).status === 'closed'
    if (isClosed) await chatActions.updateChat(close.chatId, { status: 'open' })
    await deleteClose(close, reason === 'undone' ? undefined : reason)
  }

  /** Unless the plugin refuses the step, a failure keeps the record and rejects, so that the step is repeated. */
  async function runStep(close: DeferredClose): Promise<void> {
    const step = getStep(close.chatId)
    try {
      if (step.type === 'close') await closeChat(close.chatId)
      if (step.type === 'cancel') await cancelClose(close, step.reason)
      if (step.type === 'finish') await deleteClose(close)
    } catch (error) {
      if (!isApiError(error, 'forbidden', 'not_found', 'rejected')) throw error
      await deleteClose(closes.getRecord(close.chatId) ?? close, 'refused')
    }
  }

  function recordAcceptedReply({ id, chatId, clientMessageId }: Message): void {
    const close = closes.getRecord(chatId)
    if (!close?.pendingEntryIds.some((entryId) => entryId === clientMessageId)) return
    updateClose(chatId, {
      pendingEntryIds: close.pendingEntryIds.filter((entryId) => entryId !== clientMessageId),
      acceptedMessageIds: [...close.acceptedMessageIds, id]
    }).catch(reportBackgroundError)
  }

  outbox.onMessageAccepted(recordAcceptedReply)

  return {
    notices,
    state: closes.state,
    restore: closes.restore,
    start() {
      outbox.entries.subscribe(scheduleSteps)
      outbox.undeliveredReplies.state.subscribe(scheduleSteps)
      chatCache.onChatChanged(({ id }) => closes.getRecord(id) && scheduleSteps())
      sync.state.subscribe(scheduleSteps)
      client.signal.addEventListener('abort', subscribeToResume(scheduleSteps))
      client.signal.addEventListener('abort', () => clearTimeout(retryTimer))
      scheduleSteps()
    },
    requestClose(request) {
      const requestedAt = new Date(client.getSiteTimeMs()).toISOString()
      const close = { ...request, requestedAt, stage: 'waiting', isUndone: false } as const
      return closes.setRecord(request.chatId, close).finally(scheduleSteps)
    },
    undoClose: (chatId) => updateClose(chatId, { isUndone: true }).finally(scheduleSteps)
  }
}
