import type { DeviceAdapters } from '../adapters'
import { nativeAppLinks } from './app-links'
import { createNativeBackgroundTasks } from './background-tasks'
import { nativeConnectivity } from './connectivity'
import { NativeDatePicker } from './date-picker'
import { nativeKeyValueStorage } from './key-value-storage'
import { nativeLanguageModel } from './language-model'
import { createNativeLayoutDirection } from './layout-direction'
import { nativeMediaAdapters } from './media'
import { createConnectionService } from './notifee/connection-service'
import { createNativeNotifier } from './notifier'
import { nativeQrScanner } from './qr-scanner'
import { nativeSecureStorage } from './secure-storage'

const connectionService = createConnectionService()

export const nativeAdapters: DeviceAdapters = {
  keyValueStorage: nativeKeyValueStorage,
  secureStorage: nativeSecureStorage,
  connectivity: nativeConnectivity,
  layoutDirection: createNativeLayoutDirection(connectionService),
  qrScanner: nativeQrScanner,
  appLinks: nativeAppLinks,
  DatePicker: NativeDatePicker,
  media: nativeMediaAdapters,
  notifier: createNativeNotifier(),
  backgroundTasks: createNativeBackgroundTasks(connectionService),
  languageModel: nativeLanguageModel
}
