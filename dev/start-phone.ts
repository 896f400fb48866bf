import { nativeAdapters } from '@/adapters/native/native-adapters'
import { startApp } from '@/app/start-app'

startApp(nativeAdapters, { isHttpAllowed: true, httpOptions: { adapter: 'fetch' } })
