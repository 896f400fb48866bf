import { nativeAdapters } from '@/adapters/native/native-adapters'
import { composeAdapters } from '@/app/compose-adapters'
import { startApp } from '@/app/start-app'

startApp(composeAdapters(nativeAdapters), {
  isHttpAllowed: false,
  httpOptions: { adapter: 'fetch' },
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL
})
