import { test } from './helpers/fixtures'

const LONG_TEXT = 'Weddings, christenings and corporate events across the whole metropolitan area and beyond'

test('form @tablet @arabic', async ({ app, captureScreen }) => {
  await app.signIn()
  await app.openMoreItem(app.getText('automations:title'))
  await app.pressText('After hours')
  await captureScreen('form')
  await app.pressButton(app.getText('automations:then'))
  await app.pressText(app.getText('automations:actions.assign'))
  await app.pressButton(app.getText('actions.save'))
  await captureScreen('last-field-invalid')
})

test('editing', async ({ app, site, captureScreen }) => {
  await site.requestAsAdmin('PATCH', '/automations/automation-1', { name: LONG_TEXT, actionValue: LONG_TEXT })
  await site.requestAsAdmin('PATCH', '/automations/automation-2', { name: 'Receipts', trigger: 'order_paid' })
  await app.signIn()
  await app.openMoreItem('Automations')
  await captureScreen('long-text')
  await app.pressText('Receipts')
  await captureScreen('unknown-kind')
  await app.pressButton('Back')
  await app.pressText('Ask for a review')
  await app.pressButton('Delete rule')
  await captureScreen('delete')
  await app.pressButton('Cancel')
  await app.pressButton('Back')
  await app.pressButton('New rule')
  await app.pressButton('Save')
  await captureScreen('invalid')
  await app.pressButton('When')
  await captureScreen('triggers')
  await app.pressText('A chat is closed')
  await app.pressButton('Then')
  await app.pressText('Assign the chat')
  await app.pressButton('Team member')
  await captureScreen('team')
})

test('read-only', async ({ app, captureScreen }) => {
  await app.signIn('Agent')
  await app.openMoreItem('Automations')
  await captureScreen('read-only')
})

test('templates that fail to load', async ({ app, site, captureScreen }) => {
  await site.addFault({ pathSubstring: '/templates', statusCode: 500, requestCount: 100 })
  await app.signIn()
  await app.openMoreItem('Automations')
  await app.pressText('Ask for a review')
  await app.locateButton('Retry').hover()
  await captureScreen('templates-error')
})
