import { millisecondsInMinute } from 'date-fns/constants'

import { compareTimestamps } from '@/lib/time/timestamps'

import type { Message, MessageEdit, MessagePreview } from '../schemas/message.schema'

const MAX_EDIT_COUNT = 50
const CLOCK_TOLERANCE_MS = millisecondsInMinute

/** Every content field of a message, with the value that it has where it does not apply. */
export const EMPTY_CONTENT = {
  body: null,
  media: null,
  replyToId: null,
  replyTo: null,
  reactions: [],
  template: null,
  location: null,
  contactCard: null,
  contactCards: [],
  order: null,
  formReply: null,
  referral: null,
  isForwarded: false,
  editedAt: null
} satisfies Partial<Message>

interface Version {
  editedAt: string | null
  deletedAt: string | null
}

/** A deletion is newer than every edit, and an edit is newer than the original. */
export function isNewerVersion(candidate: Version, current: Version): boolean {
  if (current.deletedAt !== null) return false
  return candidate.deletedAt !== null || (candidate.editedAt ?? '') > (current.editedAt ?? '')
}

/** Returns `copy` itself unless it is deleted. It can be a message, a quote or a chat's last message. */
export function removeDeletedContent<Copy extends Version>(copy: Copy): Copy {
  if (copy.deletedAt === null) return copy
  return { ...copy, ...Object.fromEntries(Object.entries(EMPTY_CONTENT).filter(([fieldName]) => fieldName in copy)) }
}

/** Two edits within one second have the same `editedAt`, so the one that arrives later wins. */
function isOutdated(copy: Version & Pick<MessagePreview, 'body'>, edit: MessageEdit): boolean {
  return isNewerVersion(edit, copy) || (!isNewerVersion(copy, edit) && copy.body !== edit.body)
}

/** Returns `copy` itself unless `edit` is a later version of the same message. */
export function applyEdit<Copy extends MessagePreview>(copy: Copy, edit: MessageEdit | undefined): Copy {
  if (edit?.id !== copy.id || !isOutdated(copy, edit)) return copy
  return removeDeletedContent({ ...copy, body: edit.body, editedAt: edit.editedAt, deletedAt: edit.deletedAt })
}

/** Applies the edits of `message` and of the message that it quotes. Returns `message` itself if there are none. */
export function applyEdits(message: Message, editsById: ReadonlyMap<string, MessageEdit>): Message {
  const editedMessage = applyEdit(message, editsById.get(message.id))
  const quote = editedMessage.replyTo
  const replyTo = quote && applyEdit(quote, editsById.get(quote.id))
  return replyTo === quote ? editedMessage : { ...editedMessage, replyTo }
}

/** Returns the edits and deletions that `messages` or their quotes report. */
export function findEdits(messages: (MessageEdit & Pick<Message, 'replyTo'>)[]): MessageEdit[] {
  return messages
    .flatMap((message) => (message.replyTo ? [{ ...message.replyTo, mediaId: null }, message] : [message]))
    .filter(({ editedAt, deletedAt }) => editedAt !== null || deletedAt !== null)
    .map(({ id, body, mediaId, editedAt, deletedAt }) => ({ id, body, mediaId, editedAt, deletedAt }))
}

function getEditTime({ editedAt, deletedAt }: MessageEdit): string {
  return deletedAt ?? editedAt ?? ''
}

/** Whether something that the phone received at `deviceTimeMs` may hold the text from before `edit`. */
export function mayPrecedeEdit(deviceTimeMs: number, edit: MessageEdit, siteNowMs: number): boolean {
  return Date.now() - deviceTimeMs + CLOCK_TOLERANCE_MS >= siteNowMs - Date.parse(getEditTime(edit))
}

/** Returns the latest edit of each message, up to `MAX_EDIT_COUNT`; `edits` itself if `addedEdits` has nothing new. */
export function mergeEdits(edits: MessageEdit[], addedEdits: MessageEdit[]): MessageEdit[] {
  let mergedEdits = edits
  for (const edit of addedEdits) {
    const knownEdit = mergedEdits.find(({ id }) => id === edit.id)
    if (knownEdit && !isOutdated(knownEdit, edit)) continue
    mergedEdits = [...mergedEdits.filter((other) => other !== knownEdit), edit]
  }
  if (mergedEdits === edits) return edits
  mergedEdits.sort((first, second) => compareTimestamps(getEditTime(first), getEditTime(second)))
  return mergedEdits.slice(-MAX_EDIT_COUNT)
}
