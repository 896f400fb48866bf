import { getBaseLanguage } from '@/lib/text/language-tag'

/** A model follows a language's English name more reliably than its tag. Hermes has no `Intl.DisplayNames`. */
// prettier-ignore
const ENGLISH_NAMES = new Map(Object.entries({
  bn: 'Bengali', cs: 'Czech', da: 'Danish', de: 'German', el: 'Greek', en: 'English', es: 'Spanish', fa: 'Persian',
  fi: 'Finnish', fil: 'Filipino', fr: 'French', he: 'Hebrew', hi: 'Hindi', hu: 'Hungarian', id: 'Indonesian',
  it: 'Italian', ja: 'Japanese', ko: 'Korean', ms: 'Malay', nb: 'Norwegian', nl: 'Dutch', pl: 'Polish',
  pt: 'Portuguese', ro: 'Romanian', ru: 'Russian', sv: 'Swedish', sw: 'Swahili', ta: 'Tamil', th: 'Thai',
  tr: 'Turkish', uk: 'Ukrainian', ur: 'Urdu', vi: 'Vietnamese', zh: 'Chinese'
}))

export function getEnglishLanguageName(language: string): string | null {
  return ENGLISH_NAMES.get(getBaseLanguage(language)) ?? null
}

/** The language of text that the user reads. The tools do not write Arabic, so an Arabic interface gets English. */
export function getOutputLanguageName(language: string): string {
  return getEnglishLanguageName(language) ?? 'English'
}
