import { reloadAppAsync } from 'expo'
import { I18nManager } from 'react-native'

import type { LayoutDirection } from '../layout-direction'

// app.config.ts must not set expo-localization's `supportsRTL`: that option overwrites both flags at every launch.
export const nativeLayoutDirection: LayoutDirection = {
  isRtl: () => I18nManager.isRTL,
  setRtl(isRtl) {
    I18nManager.allowRTL(isRtl)
    I18nManager.forceRTL(isRtl)
  },
  restartApp: () => reloadAppAsync('Layout direction changed')
}
