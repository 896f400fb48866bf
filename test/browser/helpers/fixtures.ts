import { expect, test as baseTest, type ConsoleMessage } from '@playwright/test'

import { findDeviceLanguage } from '@/i18n/languages'

import { startSites, type SiteControl } from '../../helpers/site'
import { createAppDriver, type AppDriver } from './app-driver'
import { separateClickTimestamps } from './click-timestamps'
import { startPreviewServer } from './preview-server'
import { createTextLookup } from './translations'

/** Chromium itself logs every refused or failed request, and tests cause those on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/

export interface PhoneOptions {
  safeAreaInsets: { top: number; bottom: number }
}

interface TestFixtures extends PhoneOptions {
  sites: Awaited<ReturnType<typeof startSites>>
  site: SiteControl
  secondSite: SiteControl
  app: AppDriver
}

function isAppWarning(message: ConsoleMessage) {
  return ['error', 'warning'].includes(message.type()) && !NETWORK_LOG_PATTERN.test(message.text())
}

export const test = baseTest.extend<TestFixtures, { previewOrigin: string }>({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  previewOrigin: [
    async ({}, provide) => {
      const server = await startPreviewServer()
      await provide(server.origin)
      server.close()
    },
    { scope: 'worker' }
  ],

  sites: async ({}, provide) => {
    const sites = await startSites()
    await provide(sites)
    await sites.server.close()
  },
  site: ({ sites }, provide) => provide(sites.site),
  secondSite: ({ sites }, provide) => provide(sites.secondSite),

  app: async ({ page, locale, safeAreaInsets, previewOrigin, sites }, provide) => {
    const pageErrors: string[] = []
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message))
    page.on('console', (message) => isAppWarning(message) && pageErrors.push(message.text()))

    await separateClickTimestamps(page)
    const devTools = await page.context().newCDPSession(page)
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets })

    const previewUrl = `${previewOrigin}/?sitePort=${new URL(sites.server.origin).port}`
    const { baseName, language } = new Intl.Locale(locale ?? 'en')
    const getText = await createTextLookup(findDeviceLanguage([{ languageTag: baseName, languageCode: language }]))
    await provide(createAppDriver(page, previewUrl, getText))

    expect(pageErrors, 'Errors and warnings in the page').toEqual([])
  }
})

export { expect }
