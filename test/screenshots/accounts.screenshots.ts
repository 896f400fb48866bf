import type { Page } from '@playwright/test'

import { expect, test } from './helpers/fixtures'

/** Stores records that only the counts read, and returns the active account's ID. */
function storeUserData(page: Page) {
  return page.evaluate(() => {
    const accountId = JSON.parse(localStorage['selection:account'])
    for (const key of ['outbox:1', 'outbox:2', 'drafts:1', 'reminders:1', 'reminders:2', 'reminders:3'])
      localStorage.setItem(`data:${accountId}:${key}`, '{"done":false}')
    return accountId
  })
}

test('accounts @tablet', async ({ app, site, captureScreen }) => {
  await app.signIn('Admin')
  await app.pressButton(/switch account/)
  await app.pressButton('Add account')
  await app.pressText('Second site')
  await app.pressButton(/Harbor Dental, switch account/)
  await app.pressText('Fern & Field Florist')
  await app.pressButton(/Florist, switch account/)
  await captureScreen('switcher')

  await app.pressButton('Options for Harbor Dental')
  await captureScreen('options')

  await app.pressButton('Remove account')
  await captureScreen('remove')

  await app.pressButton('Cancel')
  await app.pressText('Fern & Field Florist')
  await app.openMoreItem('Accounts')
  await captureScreen('list')

  await app.pressButton('Options for Harbor Dental')
  await app.pressButton('Rename')
  await captureScreen('rename')

  await site.revokeUser('admin')
  await expect(app.locateText('Reconnect to Fern & Field Florist')).toBeVisible()
  await captureScreen('reconnect')

  await app.pressButton('Switch account')
  await captureScreen('switcher-revoked')
})

test('revocation of an inactive account @tablet @arabic', async ({ app, page, site, captureScreen }) => {
  await app.signIn('Admin')
  await storeUserData(page)
  await app.pressText(/Fern & Field Florist/)
  await app.pressButton(app.getText('accounts:list.add'))
  await app.pressText('Second site')
  await expect(app.locateText(/Henry Adams/)).toBeVisible()

  await site.revokeUser('admin')
  const notice = app.locateText(app.getText('accounts:reconnect.noticeTitle'))
  await expect(notice).toBeVisible()
  await captureScreen('revocation-notice')

  await notice.click()
  await expect(app.locateText(app.getText('accounts:reconnect.deletedTitle'))).toBeVisible()
  await captureScreen('reconnect-deleted')

  await app.pressButton(app.getText('accounts:reconnect.switch'))
  await app.pressText(/Harbor Dental/)
  await captureScreen('switcher-mark')
})

test('damaged account @arabic', async ({ app, page, captureScreen }) => {
  await app.signIn('Admin')
  const accountId = await storeUserData(page)
  await page.addInitScript((id) => localStorage.setItem(`account:${id}`, '{'), accountId)
  await page.reload()
  await expect(app.locateText(app.getText('accounts:damaged.title'))).toBeVisible()
  await captureScreen('damaged')
})
