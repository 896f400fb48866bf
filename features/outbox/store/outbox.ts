import type { StoreApi } from 'zustand/vanilla'
import * as z from 'zod'

import type { RemovedChat } from '@/features/chats/store/chat-cache'
import { isLocalFile, type LocalFile } from '@/features/media/schemas/media.schema'
import type { AccountFiles } from '@/features/media/store/account-files'
import type { MessageStore } from '@/features/messages/store/message-store'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { createEmitter, type Subscribe } from '@/lib/async/emitter'
import { reportBackgroundError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import { createRecordCollection } from '@/lib/storage/record-collection'

import type { DraftKind } from '../schemas/draft.schema'
import type { OutboxEntry, OutgoingMessage } from '../schemas/outbox.schema'
import { getDraftSources } from '../utils/draft-content'
import { isPending } from '../utils/outbox-entry'
import { createResendMessage, getUndeliveredMessageId } from '../utils/timeline'
import { createDrafts, type Drafts } from './drafts'
import { createEntryRequests, type EntryRequests } from './entry-requests'
import { createOutboxEntries } from './outbox-entries'
import { createOutboxSender, type OutboxSender } from './outbox-sender'
import { createSentReplies, type SentReplies } from './sent-replies'
import { editUnsentQuotes } from './quote-edits'
import { watchUndeliveredReactions } from './undelivered-reactions'
import { createUndeliveredReplies, type UndeliveredReplies } from './undelivered-replies'
import { createUnsentTexts, type UnsentTexts } from './unsent-texts'

export interface Outbox extends Pick<
  OutboxSender,
  'waits' | 'sendNow' | 'skipBackoff' | 'onMessageAccepted' | 'onSendFailed'
> {
  entries: StoreApi<ReadonlyMap<string, OutboxEntry>>
  uploadProgress: EntryRequests['uploadProgress']
  drafts: Drafts
  /** Undelivered messages that the user has deleted. The site keeps them; the app hides them. */
  dismissedMessageIds: StoreApi<ReadonlyMap<string, true>>
  sentReplies: SentReplies
  undeliveredReplies: UndeliveredReplies
  unsentTexts: UnsentTexts
  /** Reads the stored queue and resumes sending it. Deletes the local files that neither it nor `otherFiles` holds. */
  restore(otherFiles: LocalFile[]): Promise<void>
  /** Resolves once `messages` are stored. With `draftKind` it removes their content from that draft, unless it rejects. */
  enqueueMessages(chatId: string, messages: OutgoingMessage[], draftKind?: DraftKind): Promise<void>
  /** Also retries the entries that failed together with `message`. */
  retryMessage(message: TimelineMessage): Promise<void>
  /** Cancels a pending message or deletes a failed one. */
  discardMessage(message: TimelineMessage): Promise<void>
  /** Reports the cancellation of a message that the site may already have. */
  onLateCancellation: Subscribe<void>
  /** Reports the error code of a reaction that the messaging platform has failed. */
  onReactionUndelivered: Subscribe<number | null>
  /** Returns the chats that have a draft, an entry or an undelivered reply. */
  getUnsentChatIds(): string[]
  /** Moves the text of an inaccessible chat's drafts and entries to `unsentTexts`. */
  recoverUnsentText(removedChat: RemovedChat): Promise<void>
}

export function createOutbox(client: AccountClient, files: AccountFiles, messageStore: MessageStore): Outbox {
  const { storage } = client
  const entries = createOutboxEntries(client, files)
  const drafts = createDrafts(client, files, entries)
  const requests = createEntryRequests(client, entries, files)
  const sender = createOutboxSender({ client, entries, requests, messageStore })
  const dismissals = createRecordCollection(storage.openUserData('dismissed-messages', z.literal(true)))
  const undeliveredReplies = createUndeliveredReplies({
    client,
    entries,
    messageStore,
    dismissedMessageIds: dismissals.state
  })
  const sentReplies = createSentReplies(client, messageStore, (message) => {
    undeliveredReplies.receiveStatus({ ...message, messageId: message.id }).catch(reportBackgroundError)
  })
  const unsentTexts = createUnsentTexts({ storage, drafts, entries, sender })
  const lateCancellations = createEmitter()

  sender.onMessageAccepted(sentReplies.addReply)

  messageStore.onMessageEdited((edit) => void editUnsentQuotes(drafts, entries, edit).catch(reportBackgroundError))

  async function enqueueMessages(chatId: string, messages: OutgoingMessage[], draftKind?: DraftKind): Promise<void> {
    if (draftKind) await drafts.queueDraft(chatId, draftKind, messages)
    else await entries.addEntries(chatId, messages, null)
    sender.sendChatEntries(chatId)
  }

  async function retryMessage(message: TimelineMessage): Promise<void> {
    const { id, chatId, outboxEntryId } = message
    if (outboxEntryId !== null) return entries.requeueEntries(outboxEntryId).finally(() => sender.sendNow(chatId))
    // The site omits the record of a deleted file, which is needed to find the device's copy.
    const media = message.media ?? undeliveredReplies.state.getState().get(id)?.media ?? null
    await enqueueMessages(chatId, [createResendMessage({ ...message, media })])
  }

  async function discardMessage({ id, outboxEntryId }: TimelineMessage): Promise<void> {
    if (outboxEntryId === null) return dismissals.setRecord(id, true)
    const entry = entries.getEntry(outboxEntryId)
    if (!entry) return

    if (isPending(entry) && sender.wasPosted(entry)) lateCancellations.emit()
    // Cancelling a retry shows the undelivered message again, whereas deleting a failed retry deletes both.
    const undeliveredMessageId = isPending(entry) ? null : getUndeliveredMessageId(entry)
    if (undeliveredMessageId !== null) await dismissals.setRecord(undeliveredMessageId, true)
    await sender.discardEntry(entry)
  }

  function deleteOrphanedFiles(otherFiles: LocalFile[]): Promise<void> {
    const entryFiles = entries.getAllEntries().flatMap(({ attachment }) => attachment ?? [])
    const draftFiles = [...drafts.state.getState().values()].flatMap(getDraftSources).filter(isLocalFile)
    return files.deleteOrphanedFiles([...entryFiles, ...draftFiles, ...otherFiles])
  }

  return {
    drafts,
    unsentTexts,
    sentReplies,
    undeliveredReplies,
    enqueueMessages,
    retryMessage,
    discardMessage,
    entries: entries.state,
    dismissedMessageIds: dismissals.state,
    uploadProgress: requests.uploadProgress,
    waits: sender.waits,
    sendNow: sender.sendNow,
    skipBackoff: sender.skipBackoff,
    onMessageAccepted: sender.onMessageAccepted,
    onSendFailed: sender.onSendFailed,
    onReactionUndelivered: watchUndeliveredReactions(messageStore, client.userId),
    onLateCancellation: lateCancellations.subscribe,
    recoverUnsentText(removedChat) {
      sentReplies.deleteChatReplies(removedChat.chatId)
      undeliveredReplies.deleteChatReplies(removedChat.chatId)
      return unsentTexts.recoverChat(removedChat)
    },
    async restore(otherFiles) {
      const stores = [entries, dismissals, sentReplies, undeliveredReplies, unsentTexts]
      await Promise.all(stores.map((store) => store.restore()))
      await drafts.restore()
      await deleteOrphanedFiles(otherFiles).catch(reportBackgroundError)
      await sender.resumeEntries()
    },
    getUnsentChatIds() {
      const unsentItems = [
        ...entries.getAllEntries(),
        ...drafts.state.getState().values(),
        ...undeliveredReplies.state.getState().values()
      ]
      return [...new Set(unsentItems.map(({ chatId }) => chatId))]
    }
  }
}
