import { subDays } from 'date-fns/subDays'

import { expect, test } from './helpers/fixtures'

test('chats @tablet @arabic', async ({ app, captureScreen }) => {
  await app.signIn()
  await expect(app.locateText('Maya Collins')).toBeVisible()
  await captureScreen('chats')

  await app.longPress(app.locateText('Maya Collins'))
  await captureScreen('menu')

  await app.pressButton(app.getText('inbox:actions.followUp'))
  await captureScreen('follow-up')
})

test('selection', async ({ app, site, captureScreen }) => {
  await app.signIn()
  await app.longPress(app.locateText('Maya Collins'))
  await app.pressButton('Select')
  await app.pressText('Daniel Rosen')
  await captureScreen('selection')

  await app.pressButton('Assign')
  await captureScreen('assign')

  await site.addFault({ method: 'PATCH', pathSubstring: '/chats/chat-2', statusCode: 500 })
  await app.pressText('Sam Ortiz')
  await captureScreen('triage-report')
})

test('selection with a closed chat @arabic', async ({ app, page, site, captureScreen }) => {
  await site.updateChat('chat-6', { status: 'closed', unreadCount: 2 })
  await app.signIn()
  await app.longPress(app.locateText('Maya Collins'))
  await app.pressButton(app.getText('inbox:actions.select'))
  await page.getByTestId('due-today-row').first().click()
  await captureScreen('due-today-selected')

  await app.pressButton(app.getText('actions.moreOptions'))
  await captureScreen('selection-menu')

  await app.pressText(app.getText('inbox:actions.reopen'))
  await app.longPress(app.locateText('Maya Collins'))
  await captureScreen('toast-with-sheet')
})

test('filters', async ({ app, site, captureScreen }) => {
  await site.resetData({ chatCount: 0 })
  await app.signIn()
  await captureScreen('empty')

  await app.pressText(app.getText('inbox:filters.needs_reply'))
  await captureScreen('nobody-waiting')

  await app.pressText('Topic')
  await captureScreen('topics')

  await app.pressText('Booking')
  await captureScreen('no-results')
})

test('connection states', async ({ app, site, context, captureScreen }) => {
  await site.addFault({ pathSubstring: '/chats?', statusCode: 500, delayMs: 1500, requestCount: 100 })
  await app.signIn()
  await captureScreen('loading')

  await expect(app.locateButton('Retry')).toBeVisible()
  await captureScreen('error')

  await site.removeFaults()
  await app.pressButton('Retry')
  await site.addInboundMessage({
    contact: { name: 'Maximiliana Featherstonehaugh-Cholmondeley of Upper Slaughter', phone: '+12025550190' },
    body: 'Hello! I have a rather long question about the flowers for our garden party next month.'
  })
  await site.emitEvent('chat.typing', { chatId: 'chat-1', userId: 'agent' })
  await expect(app.locateText('Sam is replying…')).toBeVisible()
  await context.setOffline(true)
  await captureScreen('offline-long-name')
})

test('many follow-ups', async ({ app, site, captureScreen }) => {
  const followUpAt = subDays(Date.now(), 1).toISOString()
  for (const chatId of ['chat-1', 'chat-4']) await site.updateChat(chatId, { followUpAt })
  await app.signIn()
  await app.locateButton('Show all').waitFor()
  await captureScreen('due-today')
})

test('swipes @arabic', async ({ app, page, captureScreen }) => {
  await app.signIn()
  const row = page.getByTestId('chat-row').first()
  await row.hover()
  const { x, y, width, height } = await row.evaluate((element) => element.getBoundingClientRect().toJSON())
  await page.mouse.down()
  await page.mouse.move(x + width - 1, y + height / 2, { steps: 10 })
  await captureScreen('swipe-right')
  await page.mouse.move(x, y + height / 2, { steps: 10 })
  await captureScreen('swipe-left')
})

test('incomplete list @arabic', async ({ app, site, page, captureScreen }) => {
  // The notice appears only while some follow-ups are not cached.
  await site.resetData({ chatCount: 600, seed: 1 })
  await site.addFault({ pathSubstring: 'filter=follow_ups', statusCode: 500, requestCount: 100 })
  await app.signIn()
  await page.getByRole('alert').waitFor()
  await captureScreen('incomplete-list')
})
