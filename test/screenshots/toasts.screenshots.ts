import { addLongChat, CONTACT, getSettledBottom, locateLine, scrollUntilVisible } from '../browser/helpers/message-list'
import { test } from './helpers/fixtures'

test('toasts @arabic', async ({ app, page, site, captureScreen }) => {
  await addLongChat(site, 30)
  await app.signIn('Admin')
  await app.openChat(CONTACT.name)
  await scrollUntilVisible(page, locateLine(page, 14), 'up')
  // A scroll cancels a long press.
  await locateLine(page, 14).hover()
  await getSettledBottom(locateLine(page, 14))
  await app.longPress(locateLine(page, 14))
  await app.pressButton(app.getText('actions.copy'))
  await captureScreen('floating-button')

  await app.pressButton(app.getText('actions.back'))
  await app.openMoreItem(app.getText('settings:menu.Accounts'))
  await app.pressButton(app.getText('accounts:list.options', { label: 'Fern & Field Florist' }))
  await app.pressButton(app.getText('accounts:remove.action'))
  await app.pressButton(app.getText('actions.remove'))
  await captureScreen('bottom-bar')
})
