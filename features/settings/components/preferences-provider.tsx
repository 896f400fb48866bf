import { type ReactElement, type ReactNode, useEffect } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'

import { ThemeProvider } from '@/context/theme-context'
import { reportError } from '@/lib/error-reporter'

import { PreferencesStoreContext } from '../hooks/use-preferences'
import type { PreferencesStore } from '../store/preferences-store'

interface PreferencesProviderProps {
  store: PreferencesStore
  /** Until the stored language is known, applying the locale could restart the app in the wrong direction. */
  isRestored: boolean
  children: ReactNode
}

/** Applies the chosen theme and language, and follows changes that the user makes in the phone's settings. */
export function PreferencesProvider({ store, isRestored, children }: PreferencesProviderProps): ReactElement {
  const { themeMode, language } = useStore(store.state)

  useEffect(() => {
    if (!isRestored) return
    store.applyLocale().catch(reportError)
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') store.applyLocale().catch(reportError)
    })
    return () => subscription.remove()
  }, [store, isRestored, language])

  return (
    <PreferencesStoreContext value={store}>
      <ThemeProvider mode={themeMode}>{children}</ThemeProvider>
    </PreferencesStoreContext>
  )
}
