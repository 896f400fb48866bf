import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { useThemeColors } from '@/context/theme-context'

import { ErrorBoundary } from './error-boundary'
import { OfflineBanner } from './offline-banner'

interface ScreenProps {
  header: ReactNode
  background?: 'surface' | 'surfaceGrouped' | 'chatBackground'
  /** False for a screen that shows the state of the connection itself. */
  hasBanner?: boolean
  children: ReactNode
}

/** The header, the offline banner and the content. Content that reaches the bottom edge adds the safe area itself. */
export function Screen({ header, background = 'surface', hasBanner = true, children }: ScreenProps): ReactElement {
  const colors = useThemeColors()

  return (
    <View className='flex-1' style={{ backgroundColor: colors[background] }}>
      {header}
      {hasBanner && <OfflineBanner />}
      <ErrorBoundary>{children}</ErrorBoundary>
    </View>
  )
}
