// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules'

import { getCalendars, getLocales } from 'expo-localization'
import { createInstance, type FormatterModule } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { createStore } from 'zustand/vanilla'

import { createFormatter, type Formatter } from './formatter'
import { DEFAULT_LANGUAGE, findDeviceLanguage, findFormatLocale, isRtlLanguage, type Language } from './languages'
import { arabicResources } from './resources/arabic'
import { englishResources } from './resources/english'
import { portugueseResources } from './resources/portuguese'
import { spanishResources } from './resources/spanish'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof englishResources
  }
}

export const RESOURCES = {
  en: englishResources,
  es: spanishResources,
  'pt-BR': portugueseResources,
  ar: arabicResources
}

/** Localises every number that is interpolated into a text. Identifiers and years are passed as strings. */
const numberInterpolation: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value) => (typeof value === 'number' ? getFormatter().formatNumber(value) : value)
}

const initialLanguage = findDeviceLanguage(getLocales())

export const i18n = createInstance()

void i18n
  .use(initReactI18next)
  .use(numberInterpolation)
  .init({
    resources: RESOURCES,
    lng: initialLanguage,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false, alwaysFormat: true }
  })

interface LocaleState {
  formatter: Formatter
  isRtl: boolean
}

function createLocaleState(language: Language): LocaleState {
  const formatter = createFormatter({
    locale: findFormatLocale(language, getLocales()),
    uses24HourClock: getCalendars()[0].uses24hourClock,
    t: i18n.getFixedT(language)
  })
  return { formatter, isRtl: isRtlLanguage(language) }
}

export const localeStore = createStore(() => createLocaleState(initialLanguage))

/** The current formatter, for code outside React. Components call `useFormatter`. */
export function getFormatter(): Formatter {
  return localeStore.getState().formatter
}

/** Switches texts to `language` and reads the device's region, clock and time zone again. */
export async function applyLanguage(language: Language): Promise<void> {
  localeStore.setState(createLocaleState(language))
  await i18n.changeLanguage(language)
}
