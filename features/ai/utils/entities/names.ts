import type { EntityMatch } from './entity-match'
import { STOP_WORDS } from './stop-words'

/** Phrases that only a name can follow. */
const EXPLICIT_INTRODUCTION_PATTERN = new RegExp(
  [
    String.raw`(?:\bmy|^|[\n.,!?] ?(?:the)?|\b(?:and|hi|hello|yes|sure|ok))` +
      String.raw` ?(?:(?:full|first|real|actual|correct|customer|account) )?name(?:'s|s| is| ?[:=-]) ?:?`,
    String.raw`\b(?:under|in) the name(?: of)?|\bname on the \w+ is|\byou can call me|\bi'm called`,
    String.raw`\b(?:me llamo|mi nombre es|a nombre de|me chamo|meu nome [eé]|em nome de|je m'appelle|mon nom est|au nom de)`,
    String.raw`\b(?:ich hei(?:ß|ss)e|mein name ist|auf den namen)|\b(?:nombre|nome|nom) ?:`
  ]
    .map((source) => `(?:${source})(?:(?<=[:= -])| )`)
    .join('|'),
  'gi'
)
/** Phrases that a name or an ordinary word can follow: "I'm Maya", "I'm late". */
const AMBIGUOUS_INTRODUCTION_PATTERN =
  /\b(?:i'?m|i ?am|this is|myself|(?:hi|hello|hey)[,!]? it'?s|(?:regards|sincerely),?|soy|sou(?: [oa])?|aqui é(?: [oa])?|je suis|ich bin|hier ist)\s/gi
const ANSWER_START_PATTERN =
  /(?:^|[\n.,;:!/|(-]|\d) ?(?:(?:yes|yeah|yep|sure|ok|okay|of course|hi|hello|name|it'?s|it is|is|that'?s|(?:it|that) would be|c'est|es) )*/gi
const CLAUSE_START_PATTERN = /(?:^|[\n.,!]) ?(?:(?:hi|hello|hey) )?/gi
const TRAILING_INTRODUCTION_PATTERN = /^ (?:is (?:my|the) (?:full )?name|here(?: ?[\n.,!]|$))/i
const NAME_QUESTION_PATTERN = new RegExp(
  String.raw`(?<!\b(?:user|product|item|brand|street|company|business|maiden|my|mein) )\b(?:name|fullname|surname)\b(?! of)|` +
    String.raw`\bwhom? .{0,25}(?:speaking|chatting|talking)|\bwho(?:'s| is) this|` +
    String.raw`(?<!\b(?:mi|meu|mon) )\b(?:nombre|nome|nom|namen)\b|\b(?:te llamas|se llama|se chama|appelez|hei(?:ß|ss)en sie)`,
  'i'
)

const WORD_SEQUENCE_PATTERN =
  /^[ "*_]*(?:(?:mrs?|ms|miss|dr)\.? )?((?:\p{L}\. |\p{L}[\p{L}\p{M}'-]*(?![\p{L}\p{M}\d_:]) ?){1,6})/iu
const PARTICLE_PATTERN = /^(?:al|bin|da|das|de|del|den|der|di|dos|du|la|le|van|von)$/
const PHRASE_END_PATTERN =
  /^(?! \p{L}+(?![\p{L}\d:]))|^ (?:and|from|here|i|my|account|order|user ?name|e-?mail|id|thanks)\b/iu
const INFLECTED_WORD_PATTERN = /(?:ing|ed|ly|ble|ous|ful|ive|less|tion|ment)(?: |$)/
const MAX_WORD_COUNT = 4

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
  const stopIndex = sequence.findIndex((word) => STOP_WORDS.has(word.toLowerCase()))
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

/** Without a question or an explicit phrase, only title case or the shape "first last" marks a name. */
function hasNameShape(candidate: Candidate): boolean {
  const { text } = candidate
  if (isCapitalized(text) && text !== text.toUpperCase()) return true
  return text.split(' ').length === 2 && isWholePhrase(candidate) && !INFLECTED_WORD_PATTERN.test(text.toLowerCase())
}

/** Returns at most one match: the name with the strongest evidence that it is the customer's own. */
export function findName(message: string, question: string): EntityMatch[] {
  const isNameRequested = NAME_QUESTION_PATTERN.test(question)
  const introduced = findCandidates(message, AMBIGUOUS_INTRODUCTION_PATTERN)
  const answers = isNameRequested ? [...introduced, ...findCandidates(message, ANSWER_START_PATTERN)] : []

  return [
    ...findCandidates(message, EXPLICIT_INTRODUCTION_PATTERN),
    ...findCandidates(message, CLAUSE_START_PATTERN).filter(
      (candidate) => TRAILING_INTRODUCTION_PATTERN.test(candidate.textAfter) && hasNameShape(candidate)
    ),
    ...answers.filter(isWholePhrase),
    ...introduced.filter(hasNameShape)
  ]
    .slice(0, 1)
    .map(({ index, text }) => ({ index, entity: { type: 'name', text } }))
}
