import { expect, test } from './helpers/fixtures'

test('accounts', async ({ app, site, captureScreen }) => {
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
