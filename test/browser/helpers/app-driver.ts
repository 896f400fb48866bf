import type { Page } from '@playwright/test'

import type { TabParamList } from '@/types/navigation'

import type { GetText } from './translations'

/** The buttons of the preview's scanner stand-in. */
export type TestLogin = 'Admin' | 'Manager' | 'Agent' | 'Support' | 'Second site'

type TabName = keyof TabParamList

export type AppDriver = ReturnType<typeof createAppDriver>

export function createAppDriver(page: Page, previewUrl: string, getText: GetText) {
  /** Screens under the top one stay mounted, so only visible elements count. */
  function locateText(text: string | RegExp) {
    return page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(page.locator(':not([aria-hidden="true"] *)'))
      .first()
  }

  function locateButton(name: string | RegExp) {
    return page.getByRole('button', { name, exact: true }).last()
  }

  function locateTab(name: TabName) {
    return page.getByRole('tab', { name: getText(`tabs.${name.toLowerCase()}`) }).last()
  }

  async function openApp() {
    await page.goto(previewUrl)
  }

  return {
    getText,
    locateText,
    locateButton,
    locateTab,
    openApp,
    pressText: (text: string | RegExp) => locateText(text).click(),
    pressButton: (name: string | RegExp) => locateButton(name).click(),
    openTab: (name: TabName) => locateTab(name).click(),
    /** Opens the app, pairs through the scanner and waits for the tabs. */
    async signIn(login: TestLogin = 'Admin') {
      await openApp()
      await locateButton(getText('accounts:scanner.title')).click()
      await locateText(login).click()
      await locateTab('Chats').waitFor()
    }
  }
}
