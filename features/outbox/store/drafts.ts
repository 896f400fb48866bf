import { focusManager } from '@tanstack/react-query'
import pLimit from 'p-limit'
import type { StoreApi } from 'zustand/vanilla'

import { isLocalFile, type MediaSource } from '@/features/media/schemas/media.schema'
import type { AccountFiles } from '@/features/media/store/account-files'
import { createThrottledTask } from '@/lib/async/throttle'
import { reportError } from '@/lib/error-reporter'
import { createId } from '@/lib/id'
import type { AccountClient } from '@/lib/network/account-client'
import { createRecordCollection } from '@/lib/storage/record-collection'

import { draftSchema, type Draft, type DraftContent, type DraftKind } from '../schemas/draft.schema'
import type { OutgoingMessage } from '../schemas/outbox.schema'
import {
  appendAttachments,
  EMPTY_DRAFT,
  getDraftSources,
  getRemainingDraft,
  isDraftEmpty,
  mergeUnqueuedDraft
} from '../utils/draft-content'
import type { OutboxEntries } from './outbox-entries'

export const TEXT_WRITE_DELAY_MS = 3000

/** The content of every composer. If a draft cannot be stored, it stays in memory and the user is told. */
export interface Drafts {
  state: StoreApi<ReadonlyMap<string, Draft>>
  /** Call after `entries.restore`. Removes from each draft what was queued just before the app stopped. */
  restore(): Promise<void>
  getDraft(chatId: string, kind: DraftKind): DraftContent
  /** Stores the draft at once, and then deletes the local files that `patch` removes from it. */
  updateDraft(chatId: string, kind: DraftKind, patch: Partial<DraftContent>): void
  /** For keystrokes. In the foreground, a change between two non-empty texts is written within `TEXT_WRITE_DELAY_MS`. */
  setTypedText(chatId: string, kind: DraftKind, text: string): void
  /** Performs the writes that `setTypedText` has delayed. */
  flushDrafts(): void
  addAttachments(chatId: string, sources: MediaSource[]): void
  removeAttachment(chatId: string, source: MediaSource): void
  /**
   * Moves the content of `messages` from the draft to the outbox. It leaves the composer at once, and the stored draft
   * only after its entries are stored. If they cannot be, it returns to the composer and the promise rejects.
   */
  queueDraft(chatId: string, kind: DraftKind, messages: OutgoingMessage[]): Promise<void>
}

export function getDraftKey(chatId: string, kind: DraftKind): string {
  return `${kind}:${chatId}`
}

export function createDrafts(client: AccountClient, files: AccountFiles, entries: OutboxEntries): Drafts {
  const records = client.storage.openUserData('drafts', draftSchema)
  const drafts = createRecordCollection(records)
  const unwrittenDrafts = new Map<string, Draft>()
  const enqueueWrite = pLimit(1)
  const scheduleFlush = createThrottledTask(flushDrafts, TEXT_WRITE_DELAY_MS, client.signal)

  function getDraft(chatId: string, kind: DraftKind): DraftContent {
    return drafts.getRecord(getDraftKey(chatId, kind)) ?? EMPTY_DRAFT
  }

  function getOrCreateDraft(chatId: string, kind: DraftKind): Draft {
    return drafts.getRecord(getDraftKey(chatId, kind)) ?? { ...EMPTY_DRAFT, id: createId(), chatId, kind }
  }

  function setInMemory(draft: Draft): void {
    drafts.setInMemory(getDraftKey(draft.chatId, draft.kind), isDraftEmpty(draft) ? undefined : draft)
  }

  function storeDraft(draft: Draft): Promise<void> {
    setInMemory(draft)
    return writeDraft(draft)
  }

  function writeDraft(draft: Draft): Promise<void> {
    const key = getDraftKey(draft.chatId, draft.kind)
    unwrittenDrafts.delete(key)
    return enqueueWrite(() => (isDraftEmpty(draft) ? records.remove(key) : records.write(key, draft)))
  }

  function flushDrafts(): void {
    for (const draft of unwrittenDrafts.values()) writeDraft(draft).catch(reportError)
  }

  function updateDraft(chatId: string, kind: DraftKind, patch: Partial<DraftContent>): void {
    const previousDraft = getOrCreateDraft(chatId, kind)
    const draft = { ...previousDraft, ...patch }
    const removedSources = getDraftSources(previousDraft).filter((source) => !getDraftSources(draft).includes(source))
    storeDraft(draft)
      .then(() => Promise.all(removedSources.filter(isLocalFile).map(files.deleteFile)))
      .catch(reportError)
  }

  function setTypedText(chatId: string, kind: DraftKind, text: string): void {
    const previousDraft = getOrCreateDraft(chatId, kind)
    // Autocorrection and dictation can change the text after the app has left the screen, where timers stop.
    if (previousDraft.text === '' || text === '' || !focusManager.isFocused())
      return updateDraft(chatId, kind, { text })
    const draft = { ...previousDraft, text }
    setInMemory(draft)
    unwrittenDrafts.set(getDraftKey(chatId, kind), draft)
    scheduleFlush()
  }

  async function queueDraft(chatId: string, kind: DraftKind, messages: OutgoingMessage[]): Promise<void> {
    const draft = getOrCreateDraft(chatId, kind)
    const remainingDraft = getRemainingDraft(draft, messages)
    flushDrafts()
    setInMemory(remainingDraft)
    const entriesAdded = entries.addEntries(chatId, messages, draft.id)
    // Until the entries are stored, the stored draft is the only copy, so text typed meanwhile must not replace it.
    void enqueueWrite(() => Promise.allSettled([entriesAdded]))
    try {
      await entriesAdded
    } catch (error) {
      // The cause that the caller reports, such as a full disk, may fail this write too.
      await Promise.allSettled([storeDraft(mergeUnqueuedDraft(draft, remainingDraft, getDraft(chatId, kind)))])
      throw error
    }
    await writeDraft(getOrCreateDraft(chatId, kind)).catch(reportError)
  }

  return {
    state: drafts.state,
    getDraft,
    updateDraft,
    setTypedText,
    flushDrafts,
    queueDraft,
    addAttachments(chatId, sources) {
      updateDraft(chatId, 'reply', { attachments: appendAttachments(getDraft(chatId, 'reply').attachments, sources) })
    },
    removeAttachment(chatId, source) {
      const attachments = getDraft(chatId, 'reply').attachments.filter((attachment) => attachment !== source)
      updateDraft(chatId, 'reply', { attachments })
    },
    async restore() {
      await drafts.restore()
      for (const draft of drafts.getRecords()) {
        const draftEntries = entries.getChatEntries(draft.chatId).filter(({ draftId }) => draftId === draft.id)
        if (draftEntries.length > 0) await storeDraft(getRemainingDraft(draft, draftEntries)).catch(reportError)
      }
    }
  }
}
