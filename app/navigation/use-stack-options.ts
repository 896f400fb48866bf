import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { useSyncExternalStore } from 'react'
import { Dimensions, Platform, useWindowDimensions } from 'react-native'

import { MIN_SPLIT_WIDTH_DP } from '@/constants/layout'

/** Android's own threshold for a large screen. */
const MIN_TABLET_SIDE_DP = 600

function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange)
  return () => subscription.remove()
}

function getOrientation(): NativeStackNavigationOptions['orientation'] {
  const { width, height } = Dimensions.get('screen')
  return Math.min(width, height) >= MIN_TABLET_SIDE_DP ? 'default' : 'portrait_up'
}

/** Returns the options of every stack screen. */
export function useStackOptions(): NativeStackNavigationOptions {
  const orientation = useSyncExternalStore(subscribeToDimensions, getOrientation)
  const isWide = useWindowDimensions().width >= MIN_SPLIT_WIDTH_DP

  return {
    headerShown: false,
    animation: isWide ? 'none' : 'default',
    // Info.plist lists orientations per device type. Android's manifest cannot, and a foldable is both types.
    orientation: Platform.OS === 'android' ? orientation : undefined
  }
}
