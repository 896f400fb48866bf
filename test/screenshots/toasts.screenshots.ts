import { pressAttachmentAction } from '../browser/helpers/media'
import { addLongChat, CONTACT, getSettledBottom, locateLine, scrollUntilVisible } from '../browser/helpers/message-list'
import { expect, test } from './helpers/fixtures'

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

test('toast above a sheet @arabic', async ({ app, captureScreen }) => {
  await app.signIn()
  await app.longPress(app.locateText('Maya Collins'))
  await app.pressButton(app.getText('queue:closeChat'))
  await app.longPress(app.locateText('Maya Collins'))
  await captureScreen('sheet')
})

test('toast in the viewer @arabic', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openMoreItem(app.getText('media:library.title'))
  await app.pressButton(/blush-bouquet/)
  await app.pressButton(app.getText('actions.save'))
  await page.getByTestId('toast').waitFor()
  await captureScreen('viewer')
})

test('toast in the camera @arabic', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openChat('Daniel Rosen')
  await pressAttachmentAction(app, 'camera')
  const shutter = app.locateButton(app.getText('media:camera.shutter.image'))
  await expect(shutter).toBeEnabled()
  await page.evaluate(() => {
    OffscreenCanvasRenderingContext2D.prototype.drawImage = () => {
      throw new Error('The camera returned no frame')
    }
  })
  await shutter.click()
  await page.getByTestId('toast').waitFor()
  await captureScreen('camera')
})
