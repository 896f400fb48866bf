import AsyncStorage from '@react-native-async-storage/async-storage'

import { createLocalAI } from '@/features/ai/tools/create-local-ai'

import type { Adapters } from '../adapters'
import { nativeConnectivity } from './connectivity'
import { NativeDatePicker } from './date-picker'
import { nativeLanguageModel } from './language-model'
import { nativeLayoutDirection } from './layout-direction'
import { nativeMediaAdapters } from './media'
import { nativeQrScanner } from './qr-scanner'
import { nativeSecureStorage } from './secure-storage'

export const nativeAdapters: Adapters = {
  keyValueStorage: AsyncStorage,
  secureStorage: nativeSecureStorage,
  connectivity: nativeConnectivity,
  layoutDirection: nativeLayoutDirection,
  qrScanner: nativeQrScanner,
  DatePicker: NativeDatePicker,
  media: nativeMediaAdapters,
  localAI: createLocalAI(nativeLanguageModel)
}
