import { RESOURCES } from './i18n'
import { type Language, LANGUAGES } from './languages'

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/
/** A form for one exact number may spell the number out, as Arabic does for one and two. */
const EXACT_COUNT_SUFFIX_PATTERN = /_(zero|one|two)$/
const PLACEHOLDER_PATTERN = /\{\{[^}]+\}\}|<\/?\w+\s*\/?>/g

function flattenTexts(value: object | string, key = ''): [string, string][] {
  if (typeof value === 'string') return [[key, value]]
  return Object.entries(value).flatMap(([name, child]) => flattenTexts(child, key ? `${key}.${name}` : name))
}

const englishTexts = new Map(flattenTexts(RESOURCES.en))

function getExpectedKeys(language: Language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()
  const keys = [...englishTexts.keys()].flatMap((key) => [
    key,
    ...pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
  ])
  return [...new Set(keys)].sort()
}

function getPlaceholders(key: string, text = '') {
  const placeholders = new Set(text.match(PLACEHOLDER_PATTERN))
  if (EXACT_COUNT_SUFFIX_PATTERN.test(key)) placeholders.delete('{{count}}')
  return [...placeholders].sort().join(' ')
}

describe.each(LANGUAGES)('the %s locale', (language) => {
  const texts = flattenTexts(RESOURCES[language])

  it('has exactly the English keys, each in all of its plural forms', () => {
    expect(texts.map(([key]) => key).sort()).toEqual(getExpectedKeys(language))
  })

  it('keeps the placeholders of every English text', () => {
    const mismatches = texts.filter(([key, text]) => {
      const englishText = englishTexts.get(key) ?? englishTexts.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'))
      return getPlaceholders(key, text) !== getPlaceholders(key, englishText)
    })

    expect(mismatches).toEqual([])
  })

  it('has no empty text', () => {
    expect(texts.filter(([, text]) => text === '')).toEqual([])
  })
})

// Without an isolate, the digits of "1-800-flowers.com" move to its end. An account's label is its host by default.
it('isolates each host and account label in Arabic', () => {
  const { accounts, notifications } = RESOURCES.ar
  const unisolatedPattern = /(^|[^\u2066\u2068])\{\{(host|label|accountLabel)\}\}/

  expect(flattenTexts({ accounts, notifications }).filter(([, text]) => unisolatedPattern.test(text))).toEqual([])
})

// Without an isolate, the "@" and "?" of "@Sam can you call?" change sides.
it("isolates users' own text in Arabic", () => {
  const unisolatedPattern = /(^|[^\u2066\u2068])\{\{(text|query|keyword|fileName)\}\}/

  expect(flattenTexts(RESOURCES.ar).filter(([, text]) => unisolatedPattern.test(text))).toEqual([])
})
