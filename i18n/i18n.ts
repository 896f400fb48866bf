// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules'

import { getCalendars, getLocales } from 'expo-localization'
import { createInstance, type FormatterModule } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { createStore } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'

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
  format: (value) => (typeof value === 'number' ? localeStore.getState().formatter.formatNumber(value) : value)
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

interface LocaleSettings {
  language: Language
  locale: string
  uses24HourClock: boolean | null
  /** An `Intl.DateTimeFormat` keeps the time zone in which it was created, so a change needs a new formatter. */
  timeZone: string | null
}

interface LocaleState {
  settings: LocaleSettings
  formatter: Formatter
  isRtl: boolean
}

function readLocaleSettings(language: Language): LocaleSettings {
  const [{ uses24hourClock, timeZone }] = getCalendars()
  return { language, locale: findFormatLocale(language, getLocales()), uses24HourClock: uses24hourClock, timeZone }
}

function createLocaleState(settings: LocaleSettings): LocaleState {
  const formatter = createFormatter({ ...settings, t: i18n.getFixedT(settings.language) })
  return { settings, formatter, isRtl: isRtlLanguage(settings.language) }
}

export const localeStore = createStore(() => createLocaleState(readLocaleSettings(initialLanguage)))

/** Switches texts to `language` and reads the device's region, clock and time zone again. */
export async function applyLanguage(language: Language): Promise<void> {
  const settings = readLocaleSettings(language)
  if (shallow(settings, localeStore.getState().settings)) return
  localeStore.setState(createLocaleState(settings))
  await i18n.changeLanguage(language)
}
