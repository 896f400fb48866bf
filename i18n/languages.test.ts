import { findDeviceLanguage, findFormatLocale } from './languages'

function createLocales(languageTags: string[]) {
  return languageTags.map((languageTag) => ({ languageTag, languageCode: languageTag.split('-')[0] }))
}

it.each([
  [['es-MX'], 'es'],
  [['pt-PT'], 'pt-BR'],
  [['fr-MA', 'ar-MA', 'en-US'], 'ar'],
  [['he-IL'], 'en']
])('a device that prefers %j gets %s', (languageTags, expected) => {
  expect(findDeviceLanguage(createLocales(languageTags))).toBe(expected)
})

it("formats with the device's region for the chosen language", () => {
  expect(findFormatLocale('en', createLocales(['es-MX', 'en-GB']))).toBe('en-GB')
})

it('formats with the language alone when the device does not list it', () => {
  expect(findFormatLocale('es', createLocales(['en-GB']))).toBe('es')
})
