import pLimit from 'p-limit'
import type { StoreApi } from 'zustand/vanilla'
import * as z from 'zod'

import type { RemovedChat } from '@/features/chats/store/chat-cache'
import type { AccountFiles } from '@/features/media/store/account-files'
import type { MessageStore } from '@/features/messages/store/message-store'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { createEmitter, type Subscribe } from '@/lib/async/emitter'
import { createId } from '@/lib/id'
import type { AccountClient } from '@/lib/network/account-client'
import { createRecordCollection, type RecordCollection } from '@/lib/storage/record-collection'

import {
  DRAFT_KINDS,
  unsentTextSchema,
  type DraftKind,
  type OutboxEntry,
  type OutgoingMessage,
  type UnsentText
} from '../schemas/outbox.schema'
import { createResendMessage, getUndeliveredMessageId } from '../utils/timeline'
import { createDrafts, EMPTY_DRAFT, type Drafts } from './drafts'
import { createEntryRequests, type EntryRequests } from './entry-requests'
import { createOutboxEntries } from './outbox-entries'
import { createOutboxSender, type OutboxSender } from './outbox-sender'

export interface Outbox extends Pick<
  OutboxSender,
  'waits' | 'sendNow' | 'skipBackoff' | 'onMessageAccepted' | 'onSendFailed'
> {
  entries: StoreApi<ReadonlyMap<string, OutboxEntry>>
  uploadProgress: EntryRequests['uploadProgress']
  drafts: Drafts
  /** Undelivered messages that the user has deleted. The site keeps them; the app hides them. */
  dismissedMessageIds: StoreApi<ReadonlyMap<string, true>>
  unsentTexts: RecordCollection<UnsentText>
  /** Reads the stored queue and resumes sending it. */
  restore(): Promise<void>
  /** Resolves once `messages` are stored. With `draftKind` it also clears that draft, unless it rejects. */
  enqueueMessages(chatId: string, messages: OutgoingMessage[], draftKind?: DraftKind): Promise<void>
  /** Also retries the entries that failed together with `message`. */
  retryMessage(message: TimelineMessage): Promise<void>
  /** Cancels a pending message or deletes a failed one. */
  discardMessage(message: TimelineMessage): Promise<void>
  /** Reports the cancellation of a message that the site may already have. */
  onLateCancellation: Subscribe<void>
  /** Returns the chats that have a draft or an entry. */
  getUnsentChatIds(): string[]
  /** Moves the text of an inaccessible chat's drafts and entries to `unsentTexts`. */
  recoverUnsentText(removedChat: RemovedChat): Promise<void>
}

export function createOutbox(client: AccountClient, files: AccountFiles, messageStore: MessageStore): Outbox {
  const { storage } = client
  const drafts = createDrafts(storage)
  const entries = createOutboxEntries(client, files)
  const requests = createEntryRequests(client, entries, files)
  const sender = createOutboxSender({ client, entries, requests, messageStore })
  const dismissals = createRecordCollection(storage.openUserData('dismissed-messages', z.literal(true)))
  const unsentTexts = createRecordCollection(storage.openUserData('unsent-texts', unsentTextSchema))
  const lateCancellations = createEmitter()
  // An event and a sync can both report one removal.
  const enqueueRecovery = pLimit(1)

  async function enqueueMessages(chatId: string, messages: OutgoingMessage[], draftKind?: DraftKind): Promise<void> {
    if (draftKind) await drafts.consumeDraft(chatId, draftKind, (id) => entries.addEntries(chatId, messages, id))
    else await entries.addEntries(chatId, messages, null)
    sender.sendChatEntries(chatId)
  }

  async function discardMessage({ id, outboxEntryId }: TimelineMessage): Promise<void> {
    if (outboxEntryId === null) return dismissals.setRecord(id, true)
    const entry = entries.getEntry(outboxEntryId)
    if (!entry) return

    const isPending = entry.failureReason === null
    if (isPending && sender.wasPosted(entry)) lateCancellations.emit()
    // Cancelling a retry shows the undelivered message again, whereas deleting a failed retry deletes both.
    const undeliveredMessageId = isPending ? null : getUndeliveredMessageId(entry)
    if (undeliveredMessageId !== null) await dismissals.setRecord(undeliveredMessageId, true)
    await sender.discardEntry(entry)
  }

  async function moveUnsentText({ chatId, chat }: RemovedChat): Promise<void> {
    const chatEntries = entries.getChatEntries(chatId)
    const draftKinds = DRAFT_KINDS.filter((kind) => drafts.getDraft(chatId, kind) !== EMPTY_DRAFT)
    const entryTexts = chatEntries.flatMap(({ attachment, preview, content }) => [
      (attachment ?? preview.media)?.fileName,
      content.body
    ])
    const draftTexts = draftKinds.map((kind) => drafts.getDraft(chatId, kind).text)
    const text = [...entryTexts, ...draftTexts].filter((part) => part?.trim()).join('\n\n')

    const id = createId()
    if (text !== '') await unsentTexts.setRecord(id, { id, contact: chat?.contact ?? null, text })
    draftKinds.forEach((kind) => drafts.updateDraft(chatId, kind, EMPTY_DRAFT))
    await Promise.all(chatEntries.map(sender.discardEntry))
  }

  return {
    drafts,
    unsentTexts,
    enqueueMessages,
    discardMessage,
    entries: entries.state,
    dismissedMessageIds: dismissals.state,
    uploadProgress: requests.uploadProgress,
    waits: sender.waits,
    sendNow: sender.sendNow,
    skipBackoff: sender.skipBackoff,
    onMessageAccepted: sender.onMessageAccepted,
    onSendFailed: sender.onSendFailed,
    onLateCancellation: lateCancellations.subscribe,
    recoverUnsentText: (removedChat) => enqueueRecovery(() => moveUnsentText(removedChat)),
    async restore() {
      await Promise.all([entries.restore(), dismissals.restore(), unsentTexts.restore()])
      await drafts.restore(new Set(entries.getAllEntries().map((entry) => entry.draftId)))
      entries.getAllEntries().forEach((entry) => sender.sendChatEntries(entry.chatId))
    },
    async retryMessage(message) {
      if (message.outboxEntryId === null) return enqueueMessages(message.chatId, [createResendMessage(message)])
      await entries.requeueEntries(message.outboxEntryId).finally(() => sender.sendNow(message.chatId))
    },
    getUnsentChatIds() {
      const unsentItems = [...entries.getAllEntries(), ...drafts.state.getState().values()]
      return [...new Set(unsentItems.map(({ chatId }) => chatId))]
    }
  }
}
