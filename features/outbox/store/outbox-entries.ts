import pLimit from 'p-limit'
import type { StoreApi } from 'zustand/vanilla'

import type { AccountFiles } from '@/features/media/store/account-files'
import type { FailureReason } from '@/features/messages/utils/failure-reason'
import { createId } from '@/lib/id'
import type { AccountClient } from '@/lib/network/account-client'
import { createRecordCollection } from '@/lib/storage/record-collection'

import { outboxEntrySchema, type OutboxEntry, type OutgoingMessage } from '../schemas/outbox.schema'
import { isPending } from '../utils/outbox-entry'

/** The stored queue and its attachment files. */
export interface OutboxEntries {
  state: StoreApi<ReadonlyMap<string, OutboxEntry>>
  restore(): Promise<void>
  getEntry(entryId: string): OutboxEntry | undefined
  getAllEntries(): OutboxEntry[]
  getChatEntries(chatId: string): OutboxEntry[]
  /**
   * Stores all of `messages` or none. They become visible, and can be sent, only once stored. With a `draftId`, the
   * entries take ownership of that draft's files; without one, they get copies.
   */
  addEntries(chatId: string, messages: OutgoingMessage[], draftId: string | null): Promise<void>
  /** Does nothing if the entry has been deleted. */
  updateEntry(entryId: string, patch: Partial<OutboxEntry>): Promise<void>
  /** Marks `entry` and the `laterEntries` that must not overtake it as one failure group, no older than `entry`. */
  failEntries(entry: OutboxEntry, reason: FailureReason, laterEntries: OutboxEntry[]): Promise<void>
  /** Makes a failed entry and its failure group pending again, in their original order. */
  requeueEntries(entryId: string): Promise<void>
  /** Removes the entry from memory only. */
  unloadEntry(entryId: string): void
  deleteEntry(entry: OutboxEntry): Promise<void>
}

/** Returns one chat's entries in send order. */
export function selectChatEntries(entries: ReadonlyMap<string, OutboxEntry>, chatId: string): OutboxEntry[] {
  return [...entries.values()]
    .filter((entry) => entry.chatId === chatId)
    .sort((first, second) => first.sequence - second.sequence)
}

export function createOutboxEntries(client: AccountClient, files: AccountFiles): OutboxEntries {
  const records = client.storage.openUserData('outbox', outboxEntrySchema)
  const entries = createRecordCollection(records)
  // Copying an attachment takes time, and a text sent meanwhile must not overtake it.
  const enqueueTask = pLimit(1)
  let lastSequence = 0

  function createPendingState(): Pick<OutboxEntry, 'queuedAt' | 'failureReason'> {
    return { queuedAt: new Date(client.getSiteTimeMs()).toISOString(), failureReason: null }
  }

  function createQueuePosition(): Pick<OutboxEntry, 'sequence' | 'queuedAt' | 'failureReason'> {
    lastSequence += 1
    return { sequence: lastSequence, ...createPendingState() }
  }

  async function updateEntry(entryId: string, patch: Partial<OutboxEntry>): Promise<void> {
    const entry = entries.getRecord(entryId)
    if (entry) await entries.setRecord(entryId, { ...entry, ...patch })
  }

  async function deleteEntry({ id, attachment }: OutboxEntry): Promise<void> {
    await entries.setRecord(id, undefined)
    if (attachment) await files.deleteFile(attachment)
  }

  async function storeEntries(chatId: string, messages: OutgoingMessage[], draftId: string | null): Promise<void> {
    const newEntries: OutboxEntry[] = []
    const shouldCopyFiles = draftId === null
    try {
      for (const { clientMessageId: id = createId(), content, preview = {}, attachment: file } of messages) {
        const attachment = file && shouldCopyFiles ? await files.importFile(file) : (file ?? null)
        newEntries.push({ id, chatId, content, preview, attachment, draftId, ...createQueuePosition() })
      }
      for (const entry of newEntries) await records.write(entry.id, entry)
    } catch (error) {
      await Promise.allSettled(
        newEntries.map((entry) => (shouldCopyFiles ? deleteEntry(entry) : records.remove(entry.id)))
      )
      throw error
    }
    newEntries.forEach((entry) => entries.setInMemory(entry.id, entry))
  }

  /** Writes the last entry first, so a restart in between leaves no pending entry behind a failed one. */
  async function failEntries(entry: OutboxEntry, reason: FailureReason, laterEntries: OutboxEntry[]): Promise<void> {
    const writes = [entry, ...laterEntries].reverse().map(({ id, queuedAt }) =>
      updateEntry(id, {
        queuedAt: queuedAt > entry.queuedAt ? queuedAt : entry.queuedAt,
        failureReason: id === entry.id ? reason : 'earlier_failed',
        errorCode: id === entry.id ? entry.errorCode : undefined,
        failureGroupId: entry.id
      })
    )
    await Promise.all(writes)
  }

  async function requeueEntries(entryId: string): Promise<void> {
    const entry = entries.getRecord(entryId)
    if (!entry || isPending(entry)) return
    const group = selectChatEntries(entries.state.getState(), entry.chatId).filter(
      ({ id, failureGroupId }) => id === entryId || (failureGroupId && failureGroupId === entry.failureGroupId)
    )
    await Promise.all(
      group.map(({ id }) =>
        updateEntry(id, { ...createPendingState(), errorCode: undefined, failureGroupId: undefined })
      )
    )
  }

  return {
    failEntries,
    requeueEntries,
    state: entries.state,
    getEntry: entries.getRecord,
    getAllEntries: entries.getRecords,
    updateEntry,
    deleteEntry,
    unloadEntry: (entryId) => entries.setInMemory(entryId, undefined),
    async restore() {
      await entries.restore()
      lastSequence = Math.max(0, ...entries.getRecords().map((entry) => entry.sequence))
    },
    getChatEntries: (chatId) => selectChatEntries(entries.state.getState(), chatId),
    addEntries: (chatId, messages, draftId) => enqueueTask(() => storeEntries(chatId, messages, draftId))
  }
}
