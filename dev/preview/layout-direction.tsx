import './phone-behavior.css'

import type { PropsWithChildren, ReactElement } from 'react'
import { AppRegistry, View } from 'react-native'

import type { LayoutDirection } from '@/adapters/layout-direction'
import { useIsRtl } from '@/hooks/use-is-rtl'

/** react-native-web resolves inline start and end styles from a `dir` prop, which React Native's types lack. */
function DirectionScope({ children }: PropsWithChildren): ReactElement {
  return (
    <View {...{ dir: useIsRtl() ? 'rtl' : 'ltr' }} style={{ flex: 1 }}>
      {children}
    </View>
  )
}

AppRegistry.setWrapperComponentProvider(() => DirectionScope)

export const previewLayoutDirection: LayoutDirection = {
  isRtl: () => document.dir === 'rtl',
  setRtl(isRtl) {
    document.dir = isRtl ? 'rtl' : 'ltr'
  },
  restartApp: async () => location.reload()
}
