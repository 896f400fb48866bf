import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { getMediaType } from '@/features/media/utils/media-type'

import type { DraftContent, DraftKind } from '../schemas/draft.schema'
import { getDraftKey, type Drafts } from '../store/drafts'
import { EMPTY_DRAFT, getDraftSources } from '../utils/draft-content'
import { useOutbox } from './use-outbox'

export function useDrafts(): Drafts {
  return useOutbox().drafts
}

export function useDraft(chatId: string, kind: DraftKind): DraftContent {
  return useStore(useDrafts().state, (drafts) => drafts.get(getDraftKey(chatId, kind)) ?? EMPTY_DRAFT)
}

/** Returns one line for a draft: its text, or else what it holds. It is empty if there is nothing to show. */
export function useDraftPreview(chatId: string, kind: DraftKind): string {
  const { t } = useTranslation(['outbox', 'messages'])
  const draft = useDraft(chatId, kind)
  const text = draft.text.trim().replace(/\s+/g, ' ')
  const sources = getDraftSources(draft)

  if (text !== '') return text
  if (sources.length > 1) return t('draftPreview.attachments', { count: sources.length })
  if (sources[0]) return t(`messages:types.${getMediaType(sources[0].mime)}`)
  return draft.replyTo ? t('draftPreview.quote') : ''
}
