import { defineConfig } from '@playwright/test'

import browserTestConfig from '../../playwright.config'
import type { ReleaseOptions } from './helpers/fixtures'

// Playwright is only the test runner here: the bundles run in Node, and no browser starts.
export default defineConfig<ReleaseOptions>(browserTestConfig, {
  testDir: '.',
  projects: [
    { name: 'android', use: { platform: 'android' } },
    { name: 'ios', use: { platform: 'ios' } }
  ]
})
