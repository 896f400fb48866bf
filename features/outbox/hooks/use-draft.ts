import { useStore } from 'zustand'

import type { DraftContent, DraftKind } from '../schemas/outbox.schema'
import { EMPTY_DRAFT, getDraftKey, type Drafts } from '../store/drafts'
import { useOutbox } from './use-outbox'

export function useDrafts(): Drafts {
  return useOutbox().drafts
}

export function useDraft(chatId: string, kind: DraftKind): DraftContent {
  return useStore(useDrafts().state, (drafts) => drafts.get(getDraftKey(chatId, kind)) ?? EMPTY_DRAFT)
}
