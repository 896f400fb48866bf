import { type EntityMatch, maskPattern } from './entity-match'
import {
  LABEL_PATTERN,
  MARKER_PATTERN,
  NUMBER_MENTION_PATTERN,
  ORDER_MENTION_PATTERN,
  ORDER_VERB_PATTERN,
  OTHER_LABEL_PATTERN,
  OTHER_MENTION_PATTERN,
  PHRASE_END_PATTERN,
  TRAILING_LABEL_PATTERN
} from './order-phrases'

/** Letters, digits and inner hyphens that are not part of a price, a decimal, a time, a date or a phone number. */
const TOKEN_PATTERN = /(?<![\p{L}\d$€£+]|\d[.:/-]|\d\) ?)[a-z\d]+(?:-[a-z\d]+)*(?![\p{L}\d%€]|[.:/]\d)/giu
const DATE_OR_PHONE_PATTERN =
  /^(?:\d{4}-\d\d-\d\d|\d\d?-\d\d?(?:-\d{2,4})?|(?:\d{3}-)?\d{3}-\d{4}|\d+(?:st|nd|rd|th|[ap]m|h))$/i
/** A label typed with no space before its number, as in "order4512" and "number is4512". */
const ATTACHED_LABEL_PATTERN = /^(?:order-?)?(?:id|is|number)?-?(?=\d)/i

/** Card and phone numbers typed in groups, house numbers, and US postal codes. */
const OTHER_NUMBER_PATTERN =
  /\+\d[\d ]+|\b\d{3,4}(?: \d{3,4}){2,}\b|\b\d+(?= \w+ (?:[Ss]t|[Ss]treet|[Aa]ve|[Aa]venue|[Rr]d|[Rr]oad|[Dd]r|[Dd]rive)\b)|, (?!ID)[A-Z]{2} \d{5}\b/g

const MIN_PHONE_DIGIT_COUNT = 11
const MAX_TOKEN_LENGTH = 40
const LABEL_SEARCH_LENGTH = 40
/** The weaker the evidence that a number identifies an order, the more digits it needs. */
const MIN_DIGIT_COUNT = { labelled: 2, requested: 3, notQuantity: 4, unlabelled: 6 }

interface Candidate {
  index: number
  text: string
  digitCount: number
  textBefore: string
  textAfter: string
}

function findCandidates(message: string): Candidate[] {
  return [...message.matchAll(TOKEN_PATTERN)]
    .filter(([token]) => /\d/.test(token) && token.length <= MAX_TOKEN_LENGTH && !DATE_OR_PHONE_PATTERN.test(token))
    .map((match) => {
      const text = match[0].replace(ATTACHED_LABEL_PATTERN, '')
      const index = match.index + match[0].length - text.length
      return {
        index,
        text,
        digitCount: text.replace(/\D/g, '').length,
        textBefore: message.slice(Math.max(0, index - LABEL_SEARCH_LENGTH), index),
        textAfter: message.slice(index + text.length)
      }
    })
    .filter(({ textBefore }) => !OTHER_LABEL_PATTERN.test(textBefore))
}

/** Accepts "order no. 12", "order 4512" and a number after "#", and rejects the quantity in "order 12 roses". */
function hasOrderLabel({ text, digitCount, textBefore, textAfter }: Candidate): boolean {
  if (/^(?:ord|inv)-?\d/i.test(text) || TRAILING_LABEL_PATTERN.test(textAfter)) return true
  if (!LABEL_PATTERN.test(textBefore)) return textBefore.endsWith('#') && digitCount >= MIN_DIGIT_COUNT.requested
  if (digitCount < MIN_DIGIT_COUNT.labelled || ORDER_VERB_PATTERN.test(textBefore)) return false
  if (MARKER_PATTERN.test(textBefore) || digitCount >= MIN_DIGIT_COUNT.notQuantity) return true
  const isAmount = / (?:is|was) $/.test(textBefore)
  return !isAmount && PHRASE_END_PATTERN.test(textAfter)
}

/** A message that states an order number is not asking for one. */
function isOrderNumberRequested(question: string): boolean {
  const hasMention = ORDER_MENTION_PATTERN.test(question) && NUMBER_MENTION_PATTERN.test(question)
  return hasMention && !findCandidates(question).some(hasOrderLabel)
}

function isImpliedByContext({ text, digitCount }: Candidate, message: string, question: string): boolean {
  const isLongNumber = digitCount >= MIN_DIGIT_COUNT.unlabelled && !/[a-z]/.test(text)
  const isOtherRequested = OTHER_MENTION_PATTERN.test(question)
  if (isOrderNumberRequested(question)) {
    // A question for several identifiers is also answered with usernames and account IDs, which contain letters.
    const isAmbiguous = isOtherRequested && /[a-z]/i.test(text)
    return isAmbiguous ? isLongNumber : digitCount >= MIN_DIGIT_COUNT.requested
  }
  const isWholeMessage = message.replace(/[\s.!]/g, '') === text
  return (
    isLongNumber &&
    (ORDER_MENTION_PATTERN.test(message) || (isWholeMessage && !isOtherRequested && digitCount < MIN_PHONE_DIGIT_COUNT))
  )
}

/** Returns the labelled order numbers in `message`, or else those that `question` or the message implies. */
export function findOrderNumbers(message: string, question: string): EntityMatch[] {
  const candidates = findCandidates(maskPattern(message, OTHER_NUMBER_PATTERN))
  const labelled = candidates.filter(hasOrderLabel)
  const accepted =
    labelled.length > 0 ? labelled : candidates.filter((candidate) => isImpliedByContext(candidate, message, question))
  return accepted.map(({ index, text }) => ({ index, entity: { type: 'orderNumber', text } }))
}
