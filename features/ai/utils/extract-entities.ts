import { isEqual } from 'date-fns/isEqual'

import type { Entity, EntityInput } from '@/adapters/local-ai'
import { removeFormatCharacters } from '@/lib/text/text-search'

import { getDateLocales } from './entities/dates/date-locales'
import { findDates } from './entities/dates/find-dates'
import { maskMatches, maskPattern } from './entities/entity-match'
import { findName } from './entities/names'
import { findOrderNumbers } from './entities/order-numbers'

const MAX_ENTITY_COUNT = 8
/** Some of the patterns take quadratic time in the length of the text. */
const MAX_TEXT_LENGTH = 1000
const LINK_OR_EMAIL_PATTERN = /(?:https?:\/\/|www\.)\S+|(?<![\w.+-])[\w.+-]+@[\w.-]+/gi

function normalizeText(text: string): string {
  return removeFormatCharacters(text)
    .replace(/[‘’`´]/g, "'")
    .normalize('NFKC')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/\n\s+/g, '\n')
}

/** Returns the whole sentences within `MAX_TEXT_LENGTH`, because a truncated "May 25" would be read as "May 2". */
function getLeadingSentences(text: string): string {
  if (text.length <= MAX_TEXT_LENGTH) return text
  return /^.*(?:[.!?] |\n)/s.exec(text.slice(0, MAX_TEXT_LENGTH))?.[0] ?? ''
}

function isDuplicate(first: Entity, second: Entity): boolean {
  return first.date && second.date ? isEqual(first.date, second.date) : first.text === second.text
}

/** Finds the customer's name, order numbers and upcoming dates in one inbound message, in reading order. */
export function extractEntities({ text, previousText, sentAt, language = null, phone = null }: EntityInput): Entity[] {
  const question = normalizeText(previousText ?? '').slice(-MAX_TEXT_LENGTH)
  const message = maskPattern(getLeadingSentences(normalizeText(text)), LINK_OR_EMAIL_PATTERN)

  const identifiers = [...findOrderNumbers(message, question), ...findName(message, question)]
  // Without the mask, "order 12 on Friday" parses as 12:00 and "April Jones" as a month.
  const dates = findDates(maskMatches(message, identifiers), new Date(sentAt), getDateLocales(language, phone))

  return [...identifiers, ...dates]
    .sort((first, second) => first.index - second.index)
    .map((match) => match.entity)
    .filter((entity, index, entities) => entities.findIndex((other) => isDuplicate(other, entity)) === index)
    .slice(0, MAX_ENTITY_COUNT)
}
