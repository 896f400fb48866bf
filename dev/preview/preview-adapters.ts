import type { Adapters } from '@/adapters/adapters'
import { createSitePushGateway } from '@/features/notifications/push/site-push-gateway'

import { previewAppLinks } from './app-links'
import { previewConnectivity } from './connectivity'
import { PreviewDatePicker } from './date-picker'
import { previewLayoutDirection } from './layout-direction'
import { createPreviewLocalAI } from './local-ai'
import { previewMediaAdapters } from './media'
import { createPreviewBackgroundTasks, createPreviewNotifier } from './notifier'
import { previewQrScanner } from './qr-scanner'
import { previewKeyValueStorage, previewSecureStorage } from './storage'

export const previewAdapters: Adapters = {
  keyValueStorage: previewKeyValueStorage,
  secureStorage: previewSecureStorage,
  connectivity: previewConnectivity,
  layoutDirection: previewLayoutDirection,
  qrScanner: previewQrScanner,
  appLinks: previewAppLinks,
  DatePicker: PreviewDatePicker,
  media: previewMediaAdapters,
  notifier: createPreviewNotifier(),
  backgroundTasks: createPreviewBackgroundTasks(),
  pushGateway: createSitePushGateway(),
  localAI: createPreviewLocalAI()
}
