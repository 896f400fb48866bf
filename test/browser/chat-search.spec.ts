import { expect, test } from './helpers/fixtures'

const MATCH_COUNT = 52
/** Passes the end of the first page of matches, and of the first page of messages. */
const STEP_COUNT = 33

test('the arrows bring each match into view, across pages', async ({ app, page }) => {
  await app.signIn()
  await app.openChat('Clara Dubois')
  await app.pressButton('Search this chat')
  await page.getByRole('searchbox', { name: 'Search this chat' }).fill('jars')

  for (let step = 0; step < STEP_COUNT; step += 1) await app.pressButton('Earlier match')

  const selectedBubble = page.getByTestId('selected-match').locator('..')
  await expect(app.locateText(`${STEP_COUNT + 1} of ${MATCH_COUNT}`)).toBeVisible()
  await expect(selectedBubble).toContainText(`Week ${MATCH_COUNT - STEP_COUNT} `)
  await expect(selectedBubble).toBeInViewport()
})

test('Search on the contact screen returns to the open chat instead of adding another', async ({ app, page }) => {
  await app.signIn()
  await app.openChat('Maya Collins')
  await app.pressButton('More options')
  await app.pressText('View contact')

  await app.pressButton('Search')
  await app.pressButton('Close search')
  await app.pressButton(/^Back/)

  await expect(page.getByTestId('message-list')).toHaveCount(0)
})
