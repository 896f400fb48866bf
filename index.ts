import Constants from 'expo-constants'

import { nativeAdapters } from '@/adapters/native/native-adapters'
import { composeAdapters } from '@/app/compose-adapters'
import { startApp } from '@/app/start-app'

startApp(composeAdapters(nativeAdapters), {
  isHttpAllowed: false,
  httpOptions: { adapter: 'fetch' },
  privacyPolicyUrl: Constants.expoConfig?.extra?.privacyPolicyUrl
})
