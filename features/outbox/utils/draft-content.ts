import { getSourceKey, type MediaSource } from '@/features/media/schemas/media.schema'
import { createId } from '@/lib/id'

import type { Draft, DraftContent } from '../schemas/draft.schema'
import type { OutgoingMessage } from '../schemas/outbox.schema'

export const EMPTY_DRAFT: DraftContent = {
  text: '',
  replyTo: null,
  attachments: [],
  voiceNote: null,
  lastSeenMessageAt: null
}

export function getDraftSources({ attachments, voiceNote }: DraftContent): MediaSource[] {
  return voiceNote === null ? attachments : [voiceNote, ...attachments]
}

export function isDraftEmpty(draft: DraftContent): boolean {
  return draft.text === '' && draft.replyTo === null && getDraftSources(draft).length === 0
}

/** Appends `added` to `attachments`. A library item that is already attached is not repeated. */
export function appendAttachments(attachments: MediaSource[], added: MediaSource[]): MediaSource[] {
  const attachedKeys = new Set(attachments.map(getSourceKey))
  return [...attachments, ...added.filter((source) => !attachedKeys.has(getSourceKey(source)))]
}

/** Returns the parts of `draft` that are not in `messages`, under a new ID to which no outbox entry refers. */
export function getRemainingDraft(draft: Draft, messages: OutgoingMessage[]): Draft {
  const queuedKeys = new Set(messages.map(({ attachment, content }) => attachment?.uri ?? content.mediaId))
  const hasRemainingText = draft.text.trim() !== '' && !messages.some(({ content }) => content.body)
  return {
    ...draft,
    id: createId(),
    text: hasRemainingText ? draft.text : '',
    replyTo: messages.some(({ content }) => content.replyToId) ? null : draft.replyTo,
    attachments: draft.attachments.filter((source) => !queuedKeys.has(getSourceKey(source))),
    voiceNote: draft.voiceNote && queuedKeys.has(draft.voiceNote.uri) ? null : draft.voiceNote,
    lastSeenMessageAt: null
  }
}

/** Reverses `getRemainingDraft`. It keeps what the user has added to `remainingDraft`, which is now `currentDraft`. */
export function mergeUnqueuedDraft(draft: Draft, remainingDraft: Draft, currentDraft: DraftContent): Draft {
  return {
    ...draft,
    text: remainingDraft.text === '' ? draft.text + currentDraft.text : currentDraft.text,
    replyTo: currentDraft.replyTo ?? draft.replyTo,
    attachments: appendAttachments(draft.attachments, currentDraft.attachments),
    voiceNote: draft.voiceNote ?? currentDraft.voiceNote
  }
}
