import type { SavedReply } from '../schemas/saved-reply.schema'

export const NAME_PLACEHOLDERS = { firstName: '{first_name}', fullName: '{name}' }

/** Captures the separator before the placeholder and the `first` prefix. Double braces and any case are accepted. */
const NAME_PLACEHOLDER_PATTERN = /([,،]? ?)\{\{? ?(first[_ ]?)?name ?\}\}?/gi

/** Inserts `contactName`. Without a name, "Hi {name}, thanks" becomes "Hi, thanks", never a phone number or a gap. */
export function fillSavedReply(text: string, contactName: string | null): string {
  const fullName = contactName?.trim() ?? ''
  if (fullName === '') return text.replace(NAME_PLACEHOLDER_PATTERN, '').replace(/^[,، ]+/, '')

  const firstName = fullName.replace(/\s.*/s, '')
  return text.replace(
    NAME_PLACEHOLDER_PATTERN,
    (_placeholder, separator: string, firstPrefix?: string) => separator + (firstPrefix ? firstName : fullName)
  )
}

export function fillSavedReplies(savedReplies: SavedReply[], contactName: string | null): SavedReply[] {
  return savedReplies.map((reply) => ({ ...reply, text: fillSavedReply(reply.text, contactName) }))
}
