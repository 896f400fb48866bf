import { defineConfig } from '@playwright/test'

import browserTestConfig from '../../playwright.config'
import type { PhoneOptions } from '../browser/helpers/fixtures'

const TABLET_OPTIONS = { viewport: { width: 1180, height: 820 }, safeAreaInsets: { top: 24, bottom: 20 } }

export default defineConfig<PhoneOptions>(browserTestConfig, {
  testDir: '.',
  testMatch: '*.screenshots.ts',
  timeout: 180_000,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'phone' },
    { name: 'small', use: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } } },
    // A scenario with this tag never presses a chat's Back button, which the two-pane layout does not have.
    { name: 'tablet', grep: /@tablet/, use: TABLET_OPTIONS },
    { name: 'tablet-arabic', grep: /@tablet @arabic/, use: { ...TABLET_OPTIONS, locale: 'ar-EG' } },
    // A scenario with this tag finds its controls through `app.getText`, so it runs in any language.
    { name: 'arabic', grep: /@arabic/, use: { locale: 'ar-EG' } }
  ]
})
