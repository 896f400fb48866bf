import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { ErrorState } from '@/components/common/error-state'
import { Header } from '@/components/common/header'

import type { Startup } from './startup'

/** Keeps the splash screen until the stored data is read. A failed read is shown, never taken for a fresh install. */
export function StartupGate({ startup, children }: { startup: Startup; children: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const state = useStore(startup.state)

  useEffect(() => {
    if (state.status !== 'loading') hideSplashScreen()
  }, [state.status])

  if (state.status === 'loading') return null
  if (state.status === 'ready') return children
  return (
    <View className='flex-1 bg-surface'>
      <Header title={t('appName')} />
      <ErrorState error={state.error} onRetry={() => void startup.waitUntilReady()} />
    </View>
  )
}
