import { getBaseLanguage } from '@/lib/text/language-tag'

/** Each language's name for itself. Hermes has no `Intl.DisplayNames`. */
// prettier-ignore
const NATIVE_NAMES = new Map(Object.entries({
  ar: 'العربية', bn: 'বাংলা', cs: 'Čeština', da: 'Dansk', de: 'Deutsch', el: 'Ελληνικά', en: 'English', es: 'Español',
  fa: 'فارسی', fi: 'Suomi', fil: 'Filipino', fr: 'Français', he: 'עברית', hi: 'हिन्दी', hu: 'Magyar', id: 'Indonesia',
  it: 'Italiano', ja: '日本語', ko: '한국어', ms: 'Melayu', nb: 'Norsk', nl: 'Nederlands', pl: 'Polski',
  pt: 'Português', ro: 'Română', ru: 'Русский', sv: 'Svenska', sw: 'Kiswahili', ta: 'தமிழ்', th: 'ไทย',
  tr: 'Türkçe', uk: 'Українська', ur: 'اردو', vi: 'Tiếng Việt', zh: '中文'
}))

/** Returns "English" for `en`, "English (US)" for `en_US`, and the upper-case code for an unlisted language. */
export function formatLanguageTag(languageTag: string): string {
  const language = getBaseLanguage(languageTag)
  const name = NATIVE_NAMES.get(language) ?? language.toUpperCase()
  const region = languageTag.slice(language.length + 1)
  return region ? `${name} (${region})` : name
}
