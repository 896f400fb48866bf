import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { useContentMarginDp } from '@/context/pane-context'
import { useThemeColors } from '@/context/theme-context'

import { ScreenToastSlot } from '../ui/toast'
import { ErrorBoundary } from './error-boundary'
import { OfflineBanner } from './offline-banner'

interface ScreenProps {
  header: ReactNode
  background?: 'surface' | 'surfaceGrouped' | 'chatBackground'
  /** False for a screen that shows the state of the connection itself. */
  hasBanner?: boolean
  /** By default, content is centred in a pane that is wider than `MAX_CONTENT_WIDTH_DP`. */
  isFullWidth?: boolean
  children: ReactNode
}

/**
 * The header, the offline banner, the content and a slot for the toast. Content that reaches the bottom edge adds the
 * safe area itself.
 */
export function Screen({
  header,
  background = 'surface',
  hasBanner = true,
  isFullWidth = false,
  children
}: ScreenProps): ReactElement {
  const colors = useThemeColors()
  const contentMarginDp = useContentMarginDp()
  const marginDp = isFullWidth ? 0 : contentMarginDp

  return (
    <View className='flex-1' style={{ backgroundColor: colors[background], paddingHorizontal: marginDp }}>
      <View style={{ marginHorizontal: -marginDp }}>
        {header}
        {hasBanner && <OfflineBanner />}
      </View>
      {/* Floating buttons are positioned in this view, so they stay above the toast. */}
      <View className='flex-1'>
        <ErrorBoundary>{children}</ErrorBoundary>
      </View>
      <ScreenToastSlot />
    </View>
  )
}
