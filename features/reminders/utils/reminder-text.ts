import { MAX_REMINDER_LENGTH } from '../schemas/reminder.schema'

/** A code point takes up to two UTF-16 units, so an excerpt of this many and its ellipsis always fit the limit. */
const MAX_EXCERPT_CODE_POINT_COUNT = MAX_REMINDER_LENGTH / 2 - 1

/** Shortens a message's text to the initial text of a reminder. */
export function createMessageExcerpt(messageText: string): string {
  const codePoints = [...messageText]
  if (codePoints.length <= MAX_EXCERPT_CODE_POINT_COUNT) return messageText
  return `${codePoints.slice(0, MAX_EXCERPT_CODE_POINT_COUNT).join('').trimEnd()}…`
}
