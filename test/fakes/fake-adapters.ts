import type { Adapters } from '@/adapters/adapters'
import { createFakeBackgroundTasks } from '@/dev/fakes/background-tasks'
import { createFakeNotifier } from '@/dev/fakes/notifier'
import { createFakePushGateway } from '@/dev/fakes/push-gateway'

import { createFakeAppLinks } from './app-links'
import { createFakeConnectivity } from './connectivity'
import { FakeDatePicker } from './date-picker'
import { createFakeKeyValueStorage } from './key-value-storage'
import { createFakeLayoutDirection } from './layout-direction'
import { createFakeLocalAI } from './local-ai'
import { createFakeMediaAdapters } from './media'
import { createFakeQrScanner } from './qr-scanner'
import { createFakeSecureStorage } from './secure-storage'

export type FakeAdapters = ReturnType<typeof createFakeAdapters>

export function createFakeAdapters() {
  return {
    keyValueStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeSecureStorage(),
    connectivity: createFakeConnectivity(),
    layoutDirection: createFakeLayoutDirection(),
    qrScanner: createFakeQrScanner(),
    appLinks: createFakeAppLinks(),
    DatePicker: FakeDatePicker,
    media: createFakeMediaAdapters(),
    notifier: createFakeNotifier(),
    backgroundTasks: createFakeBackgroundTasks(),
    pushGateway: createFakePushGateway(),
    localAI: createFakeLocalAI()
  } satisfies Adapters
}
