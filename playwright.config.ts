import { defineConfig } from '@playwright/test'

import { CHROMIUM_OPTIONS } from './test/browser/helpers/chromium'

const WAIT_TIMEOUT_MS = 15_000

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  forbidOnly: true,
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: WAIT_TIMEOUT_MS },
  use: {
    launchOptions: CHROMIUM_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: WAIT_TIMEOUT_MS,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure'
  }
})
