import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'

import { Overlay } from '@/components/ui/overlay'
import { SCRIM_DURATION_MS } from '@/constants/motion'
import { ThemeScope } from '@/context/theme-context'

interface DarkOverlayProps {
  onClose: () => void
  children: ReactNode
}

/**
 * A black full-screen layer whose content uses the dark palette in both themes.
 * A toast does not shorten it, so its content has a `ToolbarToastSlot` under the top row of controls.
 */
export function DarkOverlay({ onClose, children }: DarkOverlayProps): ReactElement {
  return (
    <Overlay onClose={onClose}>
      <Animated.View entering={FadeIn.duration(SCRIM_DURATION_MS)} style={StyleSheet.absoluteFill}>
        <ThemeScope colorScheme='dark'>
          <View className='flex-1 bg-scrim'>{children}</View>
        </ThemeScope>
      </Animated.View>
    </Overlay>
  )
}
