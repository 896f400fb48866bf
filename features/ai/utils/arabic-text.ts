import { getBaseLanguage } from '@/lib/text/language-tag'

const ARABIC_SCRIPT_PATTERN = /\p{Script=Arabic}/u
/** Product names and links are often in Latin letters, so Arabic script need not be the majority. */
const MIN_ARABIC_SCRIPT_SHARE = 0.25
const SAMPLE_MESSAGE_COUNT = 10

/** Evidence for Arabic (positive) or for another language in Arabic script (negative), per occurrence. */
const EVIDENCE = [
  // Teh marbuta, alef with hamza, and the definite article.
  { pattern: /[ةأإ]|(?<!\S)ال/g, weight: 2 },
  // The Arabic forms of yeh and kaf, which some Persian keyboards also produce.
  { pattern: /[يكى]/g, weight: 1 },
  // The Persian forms of yeh and kaf, and letters that Iraqi and Gulf Arabic also borrow.
  { pattern: /[یکپچژگ]/g, weight: -1 },
  // Letters of Urdu, Pashto, Kurdish, Sindhi and Uyghur, and the zero-width non-joiner of Persian.
  { pattern: /[ٹڈڑںھہےټډړږښځڅڼېۍڕڵۆێەڪٻڀٽڏڻۇۈۋڭ]|\u200c/g, weight: -4 },
  // Common Persian words, with either form of yeh and kaf.
  { pattern: /(?<!\S)(?:است|هست|را|از|در|شما|این|برا[یي]|[کك]ه|م[یي]|دار[یي]د|چقدر)(?!\p{L})/gu, weight: -4 }
]

/** Whether `text` is in the Arabic language. Persian, Urdu, Pashto and Kurdish share its script and are not. */
export function isArabicText(text: string): boolean {
  const normalizedText = text.normalize('NFKC')
  const tokens = normalizedText.split(/\s+/).filter((token) => /\p{L}/u.test(token))
  const arabicScriptCount = tokens.filter((token) => ARABIC_SCRIPT_PATTERN.test(token)).length
  if (arabicScriptCount === 0 || arabicScriptCount < tokens.length * MIN_ARABIC_SCRIPT_SHARE) return false

  const score = EVIDENCE.reduce(
    (sum, { pattern, weight }) => sum + weight * (normalizedText.match(pattern)?.length ?? 0),
    0
  )
  return score >= 0
}

/** The site's `language` decides; the newest `inboundTexts` are examined only when it is null. */
export function isArabicChat(language: string | null, inboundTexts: string[]): boolean {
  return language
    ? getBaseLanguage(language) === 'ar'
    : isArabicText(inboundTexts.slice(-SAMPLE_MESSAGE_COUNT).join('\n'))
}
