import { reloadAppAsync } from 'expo'
import { I18nManager } from 'react-native'

import type { LayoutDirection } from '../layout-direction'
import type { ConnectionService } from './notifee/connection-service'

export function createNativeLayoutDirection(connectionService: ConnectionService): LayoutDirection {
  return {
    isRtl: () => I18nManager.isRTL,
    // app.config.ts must not set expo-localization's `supportsRTL`: that option overwrites both flags at every launch.
    setRtl(isRtl) {
      I18nManager.allowRTL(isRtl)
      I18nManager.forceRTL(isRtl)
    },
    async restartApp() {
      await connectionService.dispose()
      await reloadAppAsync('Layout direction changed')
    }
  }
}
