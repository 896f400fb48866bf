import type { Locale } from 'expo-localization'

export const LANGUAGES = ['en', 'es', 'pt-BR', 'ar'] as const
export type Language = (typeof LANGUAGES)[number]

export const DEFAULT_LANGUAGE: Language = 'en'

/** Each language's name for itself, so a user can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  ar: 'العربية'
}

export function isRtlLanguage(language: Language): boolean {
  return language === 'ar'
}

type DeviceLocale = Pick<Locale, 'languageCode' | 'languageTag'>

function isLocaleOfLanguage(locale: DeviceLocale, language: Language): boolean {
  return locale.languageCode === language.split('-')[0]
}

/** Returns the first supported language in `deviceLocales`, which is in the user's order of preference. */
export function findDeviceLanguage(deviceLocales: DeviceLocale[]): Language {
  const matches = deviceLocales.flatMap((locale) =>
    LANGUAGES.filter((language) => isLocaleOfLanguage(locale, language))
  )
  return matches[0] ?? DEFAULT_LANGUAGE
}

/** Returns the device's regional variant of `language` (`en-GB` for `en`), which decides date and number formats. */
export function findFormatLocale(language: Language, deviceLocales: DeviceLocale[]): string {
  return deviceLocales.find((locale) => isLocaleOfLanguage(locale, language))?.languageTag ?? language
}
