import { useStore } from 'zustand'

import { createRequiredContext } from '@/lib/ui/required-context'

import type { Preferences, PreferencesStore } from '../store/preferences-store'

export const [PreferencesStoreContext, usePreferencesStore] =
  createRequiredContext<PreferencesStore>('PreferencesStore')

export function usePreferences(): Preferences {
  return useStore(usePreferencesStore().state)
}
