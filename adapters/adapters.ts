import type { AppLinks } from './app-links'
import type { BackgroundTasks } from './background-tasks'
import type { Connectivity } from './connectivity'
import type { DatePicker } from './date-picker'
import type { KeyValueStorage } from './key-value-storage'
import type { LanguageModel } from './language-model'
import type { LayoutDirection } from './layout-direction'
import type { LocalAI } from './local-ai'
import type { MediaAdapters } from './media'
import type { Notifier } from './notifier'
import type { PushGateway } from './push-gateway'
import type { QrScanner } from './qr-scanner'
import type { SecureStorage } from './secure-storage'

/** The device capabilities that an entry point hands to `startApp`. */
export interface Adapters {
  keyValueStorage: KeyValueStorage
  secureStorage: SecureStorage
  connectivity: Connectivity
  layoutDirection: LayoutDirection
  qrScanner: QrScanner
  appLinks: AppLinks
  DatePicker: DatePicker
  media: MediaAdapters
  notifier: Notifier
  backgroundTasks: BackgroundTasks
  pushGateway: PushGateway
  localAI: LocalAI
}

/** What a phone itself provides. `composeAdapters` builds the push gateway and the AI tools on top. */
export interface DeviceAdapters extends Omit<Adapters, 'pushGateway' | 'localAI'> {
  languageModel: LanguageModel
}
