import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { getMediaType } from '@/features/media/utils/media-type'
import { matchesSearchQuery, normalizeSearchText, type SearchQuery } from '@/lib/text/text-search'

import type { Message } from '../schemas/message.schema'
import { getContactCards } from './message-content'

/** Returns what search covers besides the body. A photo, video or voice note shows no file name, so it has none here. */
export function listSearchableDetails(message: Message): string[] {
  const { type, media, location, order, formReply, referral } = message
  const isDocument = media && (type === 'file' || getMediaType(media.mime) === 'file')
  const details = [
    isDocument && media.fileName,
    location?.name,
    location?.address,
    referral?.title,
    ...getContactCards(message).flatMap((card) => [card.name, card.phone, card.details]),
    ...(order?.items.map(({ name }) => name) ?? []),
    ...(formReply?.fields.map(({ value }) => value) ?? [])
  ]
  return details.flatMap((detail) => detail || [])
}

export function getSearchableText(message: Message): string {
  return [message.body ?? '', ...listSearchableDetails(message)].join('\n')
}

/** Whether `query` finds a message. A term may match the contact's name instead, but one must match `normalizedText`. */
export function matchesMessageText(
  normalizedText: string,
  contact: Pick<Contact, 'name'>,
  query: SearchQuery
): boolean {
  const remainingTerms = query.filter((pattern) => !pattern.test(normalizedText))
  if (remainingTerms.length === query.length) return false
  return remainingTerms.length === 0 || matchesSearchQuery(normalizeSearchText(contact.name ?? ''), remainingTerms)
}

export function matchesMessage(message: Message, contact: Pick<Contact, 'name'>, query: SearchQuery): boolean {
  return matchesMessageText(normalizeSearchText(getSearchableText(message)), contact, query)
}
