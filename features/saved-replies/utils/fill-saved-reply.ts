import { getFirstName } from '@/lib/text/first-name'

import type { SavedReply } from '../schemas/saved-reply.schema'

export const NAME_PLACEHOLDERS = { firstName: '{first_name}', fullName: '{name}' }

/** Double braces and any letter case are accepted. */
export const NAME_PLACEHOLDER_PATTERN = /(\{\{? ?(?:first[_ ]?)?name ?\}\}?)/gi
const PLACEHOLDER_WITH_SEPARATOR_PATTERN = new RegExp(`[,،]? ?${NAME_PLACEHOLDER_PATTERN.source}`, 'gi')

/** Inserts `contactName`. Without a name, "Hi {name}, thanks" becomes "Hi, thanks", never a phone number or a gap. */
export function fillSavedReply(text: string, contactName: string | null): string {
  const fullName = contactName?.trim() ?? ''
  if (fullName === '') return text.replace(PLACEHOLDER_WITH_SEPARATOR_PATTERN, '').replace(/^[,، ]+/, '')

  const firstName = getFirstName(fullName)
  return text.replace(NAME_PLACEHOLDER_PATTERN, (placeholder) => (/first/i.test(placeholder) ? firstName : fullName))
}

export function fillSavedReplies(savedReplies: SavedReply[], contactName: string | null): SavedReply[] {
  return savedReplies.map((reply) => ({ ...reply, text: fillSavedReply(reply.text, contactName) }))
}
