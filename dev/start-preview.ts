import './preview/covered-screens.css'
import './preview/drag-cancels-press'
import './preview/native-list-props'

import { startApp } from '@/app/start-app'

import { previewAdapters } from './preview/preview-adapters'
import { SITE_ORIGIN } from './preview/site-origin'

startApp(previewAdapters, {
  isHttpAllowed: true,
  httpOptions: { adapter: 'fetch' },
  privacyPolicyUrl: `${SITE_ORIGIN}/privacy-policy`
})
