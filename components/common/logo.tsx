import type { ReactElement } from 'react'
import { Image, View } from 'react-native'

const CORNER_RADIUS_RATIO = 0.25

/** The app icon as a rounded tile. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View
      aria-hidden
      className='overflow-hidden border border-on-header/30'
      style={{ borderRadius: size * CORNER_RADIUS_RATIO }}
    >
      <Image source={require('@/assets/logo.png')} style={{ width: size, height: size }} />
    </View>
  )
}
