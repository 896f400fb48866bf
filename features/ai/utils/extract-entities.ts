import type { Entity, EntityInput } from '@/adapters/local-ai'
import { removeFormatCharacters } from '@/lib/text/text-search'

import { findDates } from './entities/dates'
import { maskMatches, maskPattern } from './entities/entity-match'
import { findName } from './entities/names'
import { findOrderNumbers } from './entities/order-numbers'

const MAX_ENTITY_COUNT = 8
const LINK_OR_EMAIL_PATTERN = /(?:https?:\/\/|www\.)\S+|(?<![\w.+-])[\w.+-]+@[\w.-]+/gi

function normalizeText(text: string): string {
  return removeFormatCharacters(text)
    .replace(/[‘’`´]/g, "'")
    .normalize('NFKC')
    .replace(/[^\S\n]+/g, ' ')
}

/** Finds the customer's name, order numbers and upcoming dates in one inbound message, in reading order. */
export function extractEntities({ text, previousText, sentAt, language }: EntityInput): Entity[] {
  const question = normalizeText(previousText ?? '')
  const message = maskPattern(normalizeText(text), LINK_OR_EMAIL_PATTERN)

  const identifiers = [...findOrderNumbers(message, question), ...findName(message, question)]
  // Without the mask, "order 12 on Friday" parses as 12:00 and "April Jones" as a month.
  const dates = findDates(maskMatches(message, identifiers), new Date(sentAt), language ?? null)

  return [...identifiers, ...dates]
    .sort((first, second) => first.index - second.index)
    .map((match) => match.entity)
    .filter((entity, index, entities) => entities.findIndex((other) => other.text === entity.text) === index)
    .slice(0, MAX_ENTITY_COUNT)
}
