import { test } from './helpers/fixtures'

test.beforeEach(({ site }) => site.sendControl('teamwork'))

test('mentions and event lines @arabic', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.locateText('10% off?').waitFor()
  await captureScreen('mention-row')

  await app.openChat('Priya Nair')
  await app.pressButton(app.getText('actions.moreOptions'))
  await app.pressText(app.getText('conversation:menu.addNote'))
  await page.getByRole('textbox').last().pressSequentially('@Sam booked it. Thanks @Le')
  await captureScreen('mention-list')

  await app.pressButton(app.getText('actions.back'))
  await app.openChat('Maya Collins')
  await captureScreen('event-line')
})

test('team @tablet @arabic', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openMoreItem(app.getText('team:title'))
  await app.locateText('Sam Ortiz').waitFor()
  await captureScreen('team')

  await page.getByText('Nora Bennett').last().click()
  await captureScreen('assignee-chats')
  await page.getByRole('button').last().click()
  await captureScreen('assign')
})

test('availability', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.pressText('Fern & Field Florist')
  await captureScreen('available')
  await page.getByRole('switch', { name: 'Available' }).click()
  await app.pressText('Away until')
  await captureScreen('away-end')

  await app.pressButton('Next week')
  await captureScreen('away')
  await app.dismissSheet()
  await captureScreen('away-header')
})

test('first-reply rule', async ({ app, captureScreen }) => {
  await app.signIn('Manager')
  await app.openMoreItem('Automations')
  await app.pressText('Whoever answers keeps the chat')
  await captureScreen('first-reply-rule')
})

test('team states', async ({ app, context, site, captureScreen }) => {
  await site.resetData({ chatCount: 0 })
  await app.signIn()
  await site.addFault({ pathSubstring: '/workload', delayMs: 2000, statusCode: 500, requestCount: 2 })
  await app.openMoreItem('Team')
  await captureScreen('team-loading')
  await app.locateButton('Retry').waitFor()
  await captureScreen('team-error')

  await app.pressButton('Retry')
  await app.pressText('Sam Ortiz')
  await captureScreen('assignee-chats-empty')
  await context.setOffline(true)
  await app.pressButton('Back')
  await captureScreen('team-empty-offline')
})

test('more chats than are loaded @arabic', async ({ app, site, captureScreen }) => {
  await site.resetData({ chatCount: 600, seed: 1 })
  await app.signIn()
  await app.openMoreItem(app.getText('team:title'))
  await app.locateText('Sam Ortiz').waitFor()
  await app.pressText(app.getText('chats:assignment.unassigned'))
  await app.locateText(app.getText('team:chats.partial.message')).waitFor()
  await captureScreen('assignee-chats-partial')
})

test('an assign sheet without the team', async ({ app, site, captureScreen }) => {
  await site.addFault({ pathSubstring: '/team?', statusCode: 500, requestCount: 1000 })
  await app.signIn()
  await app.longPress(app.locateText('Priya Nair'))
  await app.pressButton('Assign')
  await app.locateButton('Retry').waitFor()
  await captureScreen('assign-error')
})
