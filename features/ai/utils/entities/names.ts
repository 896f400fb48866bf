import { type EntityMatch, maskPattern } from './entity-match'
import { startsWithCommonFirstName } from './first-names'
import {
  AMBIGUOUS_INTRODUCTION_PATTERN,
  ANSWER_START_PATTERN,
  CLAUSE_START_PATTERN,
  EXPLICIT_INTRODUCTION_PATTERN,
  NAME_QUESTION_PATTERN,
  TRAILING_INTRODUCTION_PATTERN,
  WEAK_INTRODUCTION_PATTERN
} from './name-phrases'
import { DEMONYMS, STOP_WORDS } from './stop-words'

/** Skips a title such as "Mrs", then captures up to six words or initials. */
const WORD_SEQUENCE_PATTERN =
  /^[ "*_]*(?:(?:mrs?|ms|miss|dr)\.? )?((?:\p{L}\. |\p{L}[\p{L}\p{M}'-]*(?![\p{L}\p{M}\d_:]) ?){1,6})/iu
const PARTICLE_PATTERN = /^(?:al|bin|da|das|de|del|den|der|di|dos|du|la|le|van|von)$/
/** Text after a complete name: no further word, or a word that starts the next piece of information. */
const PHRASE_END_PATTERN =
  /^(?! \p{L}+(?![\p{L}\d:]))|^ (?:and|from|here|i|my|account|order|user ?name|e-?mail|id|thanks)\b/iu
const ADJECTIVE_SUFFIX_PATTERN = /(?:[ai]ble|ous|ful|less|tion)(?: |$)/i
/** These also end names (Sterling, Khaled), so they count only against a single word. */
const INFLECTION_SUFFIX_PATTERN = /\w\w(?:ing|ed|ly|ive|ment)$/i
/** The verb in "my name is emma looking for roses". */
const VERB_PATTERN = /\b[a-z]{3,}(?:ing|ed)(?= (?:to|for|about|on|if|a|the)\b)/g
/** A label such as "booking number", and a code in capitals beside text that is not in capitals. */
const IDENTIFIER_PATTERN =
  /(?<= [a-z]+ )[a-z]{5,}(?= (?:number|id)\b)|\b\w+(?= #)|(?<=[a-z],? )[A-Z]{8,}\b|^ ?[A-Z]{10,} ?$|, [A-Z]{2}(?= \d)/g
/** The month in "it's May 3", which is also a first name. */
const MONTH_PATTERN = /\b(?:jan|april|may|june)(?= \d\d?(?:st|nd|rd|th)?\b)/gi
const MAX_WORD_COUNT = 4
const MAX_FIRST_NAME_INDEX = 20

interface Candidate {
  index: number
  text: string
  textAfter: string
}

function isCapitalized(word: string): boolean {
  return /^\p{Lu}/u.test(word)
}

/** Returns the leading words that can form a name. A name that starts capitalised ends where the capitals do. */
function takeNameWords(sequence: string[]): string[] {
  const stopIndex = sequence.findIndex((word) => STOP_WORDS.has(word.toLowerCase()) || /'s?$/.test(word))
  const allowedWords = stopIndex === -1 ? sequence : sequence.slice(0, stopIndex)
  // Phone keyboards capitalise only the first word, so "Maya collins" is a full name.
  if (!isCapitalized(sequence[0] ?? '') || sequence.length === 2) return allowedWords
  const endIndex = allowedWords.findIndex((word) => !isCapitalized(word) && !PARTICLE_PATTERN.test(word))
  const nameWords = endIndex === -1 ? allowedWords : allowedWords.slice(0, endIndex)
  return nameWords.slice(0, nameWords.findLastIndex(isCapitalized) + 1)
}

/** Returns the possible name that follows each match of `prefixPattern`. */
function findCandidates(message: string, prefixPattern: RegExp): Candidate[] {
  return [...message.matchAll(prefixPattern)].flatMap((prefix) => {
    const prefixEnd = prefix.index + prefix[0].length
    const [match = '', sequence = ''] = WORD_SEQUENCE_PATTERN.exec(message.slice(prefixEnd)) ?? []
    const nameWords = takeNameWords(sequence.trim().split(' '))
    const text = nameWords.join(' ')
    const wordCount = nameWords.filter((word) => !PARTICLE_PATTERN.test(word)).length
    if (text.length < 2 || wordCount > MAX_WORD_COUNT) return []
    const index = prefixEnd + match.length - sequence.length
    return [{ index, text, textAfter: message.slice(index + text.length) }]
  })
}

function isWholePhrase({ textAfter }: Candidate): boolean {
  return PHRASE_END_PATTERN.test(textAfter)
}

/** A single word is an answer only at the start: not the state in an address, or the verb in "Will I need it?". */
function isAnswer(candidate: Candidate): boolean {
  const { text, index, textAfter } = candidate
  const isFullName = text.includes(' ')
  return isWholePhrase(candidate) && (isFullName || (index <= MAX_FIRST_NAME_INDEX && !/^ i\b/i.test(textAfter)))
}

/** After an ambiguous phrase, a name is either a common one or in title case and unlike an adjective. */
function hasNameShape(candidate: Candidate): boolean {
  const { text } = candidate
  if (startsWithCommonFirstName(text)) return true
  if (
    text
      .toLowerCase()
      .split(/[ -]/)
      .every((word) => DEMONYMS.has(word))
  )
    return false
  if (!isCapitalized(text) || text === text.toUpperCase() || ADJECTIVE_SUFFIX_PATTERN.test(text)) return false
  return text.includes(' ') || (isWholePhrase(candidate) && !INFLECTION_SUFFIX_PATTERN.test(text))
}

/** Returns at most one match: the name with the strongest evidence that it is the customer's own. */
export function findName(source: string, question: string): EntityMatch[] {
  const message = [IDENTIFIER_PATTERN, VERB_PATTERN, MONTH_PATTERN].reduce(maskPattern, source)
  const isNameRequested = NAME_QUESTION_PATTERN.test(question)
  const introduced = findCandidates(message, AMBIGUOUS_INTRODUCTION_PATTERN)
  const answers = isNameRequested ? [...introduced, ...findCandidates(message, ANSWER_START_PATTERN)] : []

  return [
    ...findCandidates(message, EXPLICIT_INTRODUCTION_PATTERN),
    ...findCandidates(message, CLAUSE_START_PATTERN).filter(
      (candidate) => TRAILING_INTRODUCTION_PATTERN.test(candidate.textAfter) && hasNameShape(candidate)
    ),
    ...answers.filter(isAnswer),
    ...introduced.filter(hasNameShape),
    ...findCandidates(message, WEAK_INTRODUCTION_PATTERN).filter(({ text }) => startsWithCommonFirstName(text))
  ]
    .slice(0, 1)
    .map(({ index, text }) => ({ index, entity: { type: 'name', text } }))
}
