import type { Connectivity } from './connectivity'
import type { DatePicker } from './date-picker'
import type { KeyValueStorage } from './key-value-storage'
import type { LayoutDirection } from './layout-direction'
import type { LocalAI } from './local-ai'
import type { MediaAdapters } from './media'
import type { QrScanner } from './qr-scanner'
import type { SecureStorage } from './secure-storage'

/** The device capabilities that an entry point hands to `startApp`. */
export interface Adapters {
  keyValueStorage: KeyValueStorage
  secureStorage: SecureStorage
  connectivity: Connectivity
  layoutDirection: LayoutDirection
  qrScanner: QrScanner
  DatePicker: DatePicker
  media: MediaAdapters
  localAI: LocalAI
}
