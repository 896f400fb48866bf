import type { StoreApi } from 'zustand/vanilla'

import { reportError } from '@/lib/error-reporter'
import { createId } from '@/lib/id'
import type { AccountStorage } from '@/lib/storage/account-storage'
import { createRecordCollection } from '@/lib/storage/record-collection'

import { draftSchema, type Draft, type DraftContent, type DraftKind } from '../schemas/outbox.schema'

export const EMPTY_DRAFT: DraftContent = { text: '', replyTo: null, lastSeenMessageAt: null }

export interface Drafts {
  state: StoreApi<ReadonlyMap<string, Draft>>
  /** Drops the drafts in `queuedDraftIds`: the app stopped after queueing them and before clearing them. */
  restore(queuedDraftIds: Set<string | null>): Promise<void>
  getDraft(chatId: string, kind: DraftKind): DraftContent
  /** If the draft cannot be stored, it stays in memory and the user is told. */
  updateDraft(chatId: string, kind: DraftKind, patch: Partial<DraftContent>): void
  /**
   * Empties the composer at once, but keeps the stored draft until `queueMessages` has stored its replacement.
   * If that rejects, the draft returns to the composer.
   */
  consumeDraft(chatId: string, kind: DraftKind, queueMessages: (draftId: string | null) => Promise<void>): Promise<void>
}

export function getDraftKey(chatId: string, kind: DraftKind): string {
  return `${kind}:${chatId}`
}

export function createDrafts(storage: AccountStorage): Drafts {
  const drafts = createRecordCollection(storage.openUserData('drafts', draftSchema))

  function getDraft(chatId: string, kind: DraftKind): DraftContent {
    return drafts.getRecord(getDraftKey(chatId, kind)) ?? EMPTY_DRAFT
  }

  function updateDraft(chatId: string, kind: DraftKind, patch: Partial<DraftContent>): void {
    const key = getDraftKey(chatId, kind)
    const draft = { ...(drafts.getRecord(key) ?? { ...EMPTY_DRAFT, id: createId(), chatId, kind }), ...patch }
    const isEmpty = draft.text === '' && draft.replyTo === null
    drafts.setRecord(key, isEmpty ? undefined : draft).catch(reportError)
  }

  return {
    state: drafts.state,
    getDraft,
    updateDraft,
    async restore(queuedDraftIds) {
      await drafts.restore()
      for (const { id, chatId, kind } of drafts.getRecords()) {
        if (queuedDraftIds.has(id)) updateDraft(chatId, kind, EMPTY_DRAFT)
      }
    },
    async consumeDraft(chatId, kind, queueMessages) {
      const key = getDraftKey(chatId, kind)
      const draft = drafts.getRecord(key)
      drafts.setInMemory(key, undefined)
      try {
        await queueMessages(draft?.id ?? null)
      } catch (error) {
        if (draft) drafts.setInMemory(key, { ...draft, text: draft.text + getDraft(chatId, kind).text })
        throw error
      }
      // Stores what the composer holds now: nothing, or what the user has typed since.
      updateDraft(chatId, kind, {})
    }
  }
}
