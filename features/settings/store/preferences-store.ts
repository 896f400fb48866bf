import { getLocales } from 'expo-localization'
import pLimit from 'p-limit'
import * as z from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { KeyValueStorage } from '@/adapters/key-value-storage'
import type { LayoutDirection } from '@/adapters/layout-direction'
import { THEME_MODES } from '@/constants/colors'
import { applyLanguage } from '@/i18n/i18n'
import { findDeviceLanguage, isRtlLanguage, type Language, LANGUAGES } from '@/i18n/languages'
import { openDeviceSettings } from '@/lib/storage/device-settings'

const RECORD_ID = 'preferences'

const preferencesSchema = z.object({
  themeMode: z.enum(THEME_MODES).catch('system'),
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  /** The direction that the last restart was meant to apply. It prevents a loop if restarting does not apply it. */
  lastRestartDirection: z.enum(['ltr', 'rtl']).nullable().catch(null)
})
export type Preferences = z.infer<typeof preferencesSchema>

/** The settings that apply to the whole app, whichever account is active. */
export interface PreferencesStore {
  state: StoreApi<Preferences>
  /** Reads the stored preferences and applies their language. It never restarts the app. */
  restorePreferences(): Promise<void>
  updatePreferences(patch: Partial<Preferences>): Promise<void>
  /** Applies the language, the device's formats and the layout direction, restarting the app if that needs it. */
  applyLocale(): Promise<void>
}

export function createPreferencesStore(storage: KeyValueStorage, layoutDirection: LayoutDirection): PreferencesStore {
  const records = openDeviceSettings(storage, preferencesSchema)
  const state = createStore(() => preferencesSchema.parse({}))
  const enqueueTask = pLimit(1)

  function resolveLanguage(): Language {
    const { language } = state.getState()
    return language === 'system' ? findDeviceLanguage(getLocales()) : language
  }

  function updatePreferences(patch: Partial<Preferences>): Promise<void> {
    return enqueueTask(async () => {
      await records.write(RECORD_ID, { ...state.getState(), ...patch })
      state.setState(patch)
    })
  }

  async function applyLayoutDirection(isRtl: boolean): Promise<void> {
    layoutDirection.setRtl(isRtl)
    const direction = isRtl ? 'rtl' : 'ltr'
    if (layoutDirection.isRtl() === isRtl || state.getState().lastRestartDirection === direction) return
    await updatePreferences({ lastRestartDirection: direction })
    await layoutDirection.restartApp()
  }

  return {
    state,
    updatePreferences,
    async restorePreferences() {
      const storedPreferences = await records.read(RECORD_ID)
      if (storedPreferences) state.setState(storedPreferences)
      await applyLanguage(resolveLanguage())
    },
    async applyLocale() {
      const language = resolveLanguage()
      await applyLanguage(language)
      await applyLayoutDirection(isRtlLanguage(language))
    }
  }
}
