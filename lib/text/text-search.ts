export const MAX_QUERY_LENGTH = 200

/** One pattern per term, each written for the output of `normalizeSearchText`. */
export type SearchQuery = RegExp[]

export const EMPTY_QUERY: SearchQuery = []

/** UTF-16 indexes; `end` is exclusive. */
interface TextRange {
  start: number
  end: number
}

const NON_ASCII_PATTERN = /[\u0080-\uffff]/
/** Latin, Hebrew and Arabic diacritics, and emoji variation selectors. Indic and Thai vowel signs are significant. */
const DIACRITIC_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u0670\ufe0e\ufe0f]/g
/** The soft hyphen, the Arabic tatweel, zero-width characters and bidirectional controls. */
const FORMAT_CHARACTER_PATTERN = /[\u00ad\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g

/** Equivalent spellings that Unicode decomposition does not cover. */
// prettier-ignore
const CHARACTER_FOLDS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', ı: 'i', ς: 'σ',
  '‘': "'", '’': "'", '“': '"', '”': '"', '\u0649': '\u064a', '\u0629': '\u0647'
}
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(CHARACTER_FOLDS).join('')}]`, 'g')

const NUMBER_SIGN_PATTERN = / ?# ?(?=\d)/g

const MIN_PHONE_DIGIT_COUNT = 3
const PHONE_TERM_PATTERN = /^\(?\+?[\d ()./-]+$/
const PHONE_SEPARATOR_SOURCE = '[ ()./-]{0,3}'

export function removeFormatCharacters(text: string): string {
  return text.replace(FORMAT_CHARACTER_PATTERN, '')
}

/** Removes the differences that search ignores: case, accents, typographic punctuation and digit script. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase()
  return removeFormatCharacters(text.normalize('NFKD').toLowerCase())
    .replace(DIACRITIC_PATTERN, '')
    .replace(DASH_PATTERN, '-')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 0x10))
    .replace(FOLDED_CHARACTER_PATTERN, (character) => CHARACTER_FOLDS[character] ?? character)
}

function isPhoneTerm(term: string): boolean {
  return PHONE_TERM_PATTERN.test(term) && term.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT
}

function joinDigits(digits: string): string {
  return [...digits].join(PHONE_SEPARATOR_SOURCE)
}

/** Matches the digits of `term` in any formatting. A leading 00 also matches "+", and a leading 0 a country code. */
function createPhonePattern(term: string): RegExp {
  const digits = term.replace('(0)', '').replace(/\D/g, '')
  const source = joinDigits(digits)
  if (term.includes('+')) return new RegExp(`\\+${source}`)
  if (digits.startsWith('00')) return new RegExp(`${source}|\\+${joinDigits(digits.slice(2))}`)
  if (digits.startsWith('0')) {
    return new RegExp(`${source}|\\+[2-9]\\d{1,2}${PHONE_SEPARATOR_SOURCE}${joinDigits(digits.slice(1))}`)
  }
  return new RegExp(source)
}

function createTermPattern(term: string): RegExp {
  return isPhoneTerm(term) ? createPhonePattern(term) : new RegExp(term.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'))
}

/** Rewrites "order #4512" as "order 4512", which finds both spellings. */
export function removeNumberSigns(input: string): string {
  return input.replace(NUMBER_SIGN_PATTERN, ' ').trim()
}

/** Splits `input` into terms at whitespace, unless all of it is a phone number. Special characters are literal. */
export function parseSearchQuery(input: string): SearchQuery {
  const text = removeNumberSigns(normalizeSearchText(input))
  if (text === '') return EMPTY_QUERY
  return (isPhoneTerm(text) ? [text] : text.split(/\s+/)).map(createTermPattern)
}

/** Whether every term occurs in `normalizedText`, in any order. An empty query matches any text. */
export function matchesSearchQuery(normalizedText: string, query: SearchQuery): boolean {
  return query.every((pattern) => pattern.test(normalizedText))
}

/** Normalises `text` and records, for each index of the result, the range of `text` that produced it. */
function normalizeWithSourceRanges(text: string): { normalizedText: string; sourceRanges: TextRange[] } {
  const sourceRanges: TextRange[] = []
  let normalizedText = ''
  let start = 0
  for (const character of text) {
    const range = { start, end: start + character.length }
    const previousRange = sourceRanges.at(-1)
    const normalizedCharacter = normalizeSearchText(character)
    if (normalizedCharacter === '' && previousRange) previousRange.end = range.end
    normalizedText += normalizedCharacter
    while (sourceRanges.length < normalizedText.length) sourceRanges.push(range)
    start = range.end
  }
  return { normalizedText, sourceRanges }
}

/** Returns the sorted, disjoint ranges of the original `text` that match a term of `query`. */
export function findMatchRanges(text: string, query: SearchQuery): TextRange[] {
  if (query.length === 0) return []
  const { normalizedText, sourceRanges } = normalizeWithSourceRanges(text)
  const matches = query.flatMap((pattern) => [...normalizedText.matchAll(new RegExp(pattern, 'g'))])

  const ranges: TextRange[] = []
  for (const match of matches.sort((first, second) => first.index - second.index)) {
    const start = sourceRanges[match.index]?.start ?? 0
    const end = sourceRanges[match.index + match[0].length - 1]?.end ?? 0
    const previousRange = ranges.at(-1)
    if (previousRange && start <= previousRange.end) previousRange.end = Math.max(previousRange.end, end)
    else ranges.push({ start, end })
  }
  return ranges
}
