import * as localization from 'expo-localization'

import { i18n } from '@/i18n/i18n'
import { createFakeKeyValueStorage } from '@/test/fakes/key-value-storage'
import { createFakeLayoutDirection } from '@/test/fakes/layout-direction'

import { createPreferencesStore } from './preferences-store'

jest.mock('expo-localization', () => ({ ...jest.requireActual('expo-localization'), __esModule: true }))

function createPhone(languageCode = 'en') {
  const [locale] = localization.getLocales()
  jest.spyOn(localization, 'getLocales').mockReturnValue([{ ...locale, languageCode, languageTag: languageCode }])
  const storage = createFakeKeyValueStorage()
  const layoutDirection = createFakeLayoutDirection()

  async function launchApp() {
    const store = createPreferencesStore(storage, layoutDirection)
    await store.restorePreferences()
    return store
  }

  return { layoutDirection, launchApp }
}

it("follows the phone's language by default", async () => {
  await createPhone('es').launchApp()

  expect(i18n.t('actions.save')).toBe('Guardar')
})

it("keeps a chosen language across a restart, whatever the phone's language", async () => {
  const { launchApp } = createPhone('es')
  await (await launchApp()).updatePreferences({ language: 'pt-BR' })

  await launchApp()

  expect(i18n.t('actions.save')).toBe('Salvar')
})

it('keeps both of two simultaneous changes', async () => {
  const { launchApp } = createPhone()
  const store = await launchApp()

  await Promise.all([store.updatePreferences({ themeMode: 'dark' }), store.updatePreferences({ language: 'es' })])

  expect((await launchApp()).state.getState()).toMatchObject({ themeMode: 'dark', language: 'es' })
})

it('mirrors the layout when Arabic is chosen', async () => {
  const { launchApp, layoutDirection } = createPhone()
  const store = await launchApp()

  await store.updatePreferences({ language: 'ar' })
  await store.applyLocale()

  expect(layoutDirection.isRtl()).toBe(true)
})

it('does not restart for a language with the same direction', async () => {
  const { launchApp, layoutDirection } = createPhone()
  const store = await launchApp()

  await store.updatePreferences({ language: 'es' })
  await store.applyLocale()

  expect(layoutDirection.getRestartCount()).toBe(0)
})

it('restarts only once when a restart does not apply the direction', async () => {
  const { launchApp, layoutDirection } = createPhone('ar')
  jest.spyOn(layoutDirection, 'isRtl').mockReturnValue(false)

  await (await launchApp()).applyLocale()
  await (await launchApp()).applyLocale()

  expect(layoutDirection.getRestartCount()).toBe(1)
})
