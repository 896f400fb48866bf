import { expect, type Locator, type Page } from '@playwright/test'

import type { TabParamList } from '@/types/navigation'

import type { GetText } from './translations'

const SCROLL_STEP_PX = 200
const SCROLL_TIMEOUT_MS = 500
const LONG_PRESS_DURATION_MS = 800
/** A sheet may cover the centre of its scrim, but never this corner. */
const SCRIM_PRESS_POSITION = { x: 10, y: 10 }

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

  /** Scrolls down to the chat's row, because the list mounts only the rows near its viewport. */
  async function openChat(contactName: string | RegExp) {
    const row = page.getByTestId('chat-row').getByText(contactName).first()
    await page.getByTestId('chat-row').first().hover()
    await expect(async () => {
      if (!(await row.isVisible())) await page.mouse.wheel(0, SCROLL_STEP_PX)
      await expect(row).toBeVisible({ timeout: SCROLL_TIMEOUT_MS })
    }).toPass()
    await row.click()
  }

  return {
    getText,
    locateText,
    locateButton,
    locateTab,
    openApp,
    openChat,
    pressText: (text: string | RegExp) => locateText(text).click(),
    pressButton: (name: string | RegExp) => locateButton(name).click(),
    longPress: (target: Locator) => target.click({ delay: LONG_PRESS_DURATION_MS }),
    dismissSheet: () => locateButton(getText('actions.dismiss')).click({ position: SCRIM_PRESS_POSITION }),
    openTab: (name: TabName) => locateTab(name).click(),
    async openMoreItem(title: string) {
      await locateTab('More').click()
      await locateText(title).click()
    },
    /** Opens the app, pairs through the scanner and waits for the tabs. */
    async signIn(login: TestLogin = 'Admin') {
      await openApp()
      await locateButton(getText('accounts:scanner.title')).click()
      await locateText(login).click()
      await locateTab('Chats').waitFor()
    }
  }
}
