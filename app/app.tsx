import '@/i18n/i18n'

import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { ErrorBoundary } from '@/components/common/error-boundary'
import { AppToastSlot } from '@/components/ui/toast'
import { PreferencesProvider } from '@/features/settings/components/preferences-provider'

import { AppContent } from './app-content'
import { ServiceProviders } from './providers/service-providers'
import type { Services } from './services'
import { StartupGate } from './startup-gate'
import { useErrorToasts } from './use-error-toasts'

export function App({ services }: { services: Services }): ReactElement {
  const isRestored = useStore(services.startup.state, (state) => state.status === 'ready')
  useErrorToasts(services.accountStore)

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServiceProviders services={services}>
            <PreferencesProvider store={services.preferences} isRestored={isRestored}>
              <StatusBar style='light' />
              <ErrorBoundary>
                <StartupGate startup={services.startup}>
                  <AppContent services={services} />
                </StartupGate>
              </ErrorBoundary>
              <AppToastSlot />
            </PreferencesProvider>
          </ServiceProviders>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
