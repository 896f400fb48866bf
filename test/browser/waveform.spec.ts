import { expect, test } from './helpers/fixtures'
import { dragWaveform } from './helpers/media'
import { getSettledBottom } from './helpers/message-list'

test.beforeEach(async ({ app, page }) => {
  await app.signIn()
  await app.openChat('Priya Nair')
  await getSettledBottom(page.getByTestId('seek-bar'))
})

test('the time follows the finger during a drag on a waveform', async ({ app, page }) => {
  await dragWaveform(page, 0.49)

  await expect(app.locateText(/0:1[01] \/ 0:21/)).toBeVisible()
})

test('a drag on a waveform does not quote its message', async ({ app, page }) => {
  await dragWaveform(page, 0.95)

  await page.mouse.up()

  await expect(app.locateText(/0:2\d \/ 0:21/)).toBeVisible()
  await expect(app.locateButton(app.getText('composer:removeQuote'))).toBeHidden()
})

test('a tap on a waveform seeks to that point', async ({ app, page }) => {
  await page.getByTestId('seek-bar').click()

  await expect(app.locateText(/0:1[01] \/ 0:21/)).toBeVisible()
})
