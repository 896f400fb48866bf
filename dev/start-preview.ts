import './preview/covered-screens.css'
import './preview/drag-cancels-press'
import './preview/native-list-props'

import { startApp } from '@/app/start-app'

import { previewAdapters } from './preview/preview-adapters'

startApp(previewAdapters, { isHttpAllowed: true, httpOptions: { adapter: 'fetch' } })
