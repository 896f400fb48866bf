import { test } from './helpers/fixtures'

const SCREENS = [
  { namespace: 'insights', path: '/insights' },
  { namespace: 'automations', path: '/automations' },
  { namespace: 'activity-log', path: '/activity' },
  { namespace: 'business-profile', path: '/business-profile' }
]
const LONG_TEXT = 'Weddings, christenings and corporate events across the whole metropolitan area and beyond'

test.beforeEach(async ({ app }) => {
  await app.signIn('Admin')
  await app.openTab('More')
})

test('with data @arabic', async ({ app, page, captureScreen }) => {
  for (const { namespace } of SCREENS) {
    await app.pressText(app.getText(`${namespace}:title`))
    if (namespace === 'insights')
      await page
        .getByRole('slider')
        .first()
        .click({ position: { x: 110, y: 60 } })
    await captureScreen(namespace)
    await app.pressButton(app.getText('actions.back'))
  }
  await app.pressText(app.getText('automations:title'))
  await app.pressText('After hours')
  await captureScreen('automation-form')
})

test('insights', async ({ app, page, site, captureScreen }) => {
  await app.pressText('Insights')
  await app.pressButton('Explain: Chats per day')
  await page.waitForTimeout(1000)
  await captureScreen('insights-explanation')
  await app.pressButton('Close')
  await app.pressText('Campaign ideas')
  await page.waitForTimeout(1000)
  await captureScreen('insights-campaign-ideas')
  await app.pressButton('Close')

  await app.pressButton('90 days')
  await page
    .getByRole('slider')
    .last()
    .click({ position: { x: 1, y: 40 } })
  await captureScreen('insights-90-days')

  const days = [3, 12_480, 0, 5, 0, 2, 4, 1].map((chatCount) => ({
    chatCount,
    responseSeconds: chatCount * 20 || null
  }))
  await site.sendControl('daily-metrics', { days })
  await app.pressButton('30 days')
  await captureScreen('insights-extreme-value')
  await site.sendControl('daily-metrics', { days: [{ chatCount: 1, responseSeconds: 45 }] })
  await app.pressButton('7 days')
  await captureScreen('insights-single-point')
})

test('automations', async ({ app, site, captureScreen }) => {
  await site.requestAsAdmin('PATCH', '/automations/automation-1', { name: LONG_TEXT, actionValue: LONG_TEXT })
  await site.requestAsAdmin('PATCH', '/automations/automation-2', { name: 'Receipts', trigger: 'order_paid' })
  await app.pressText('Automations')
  await captureScreen('automations-long-text')
  await app.pressText('Receipts')
  await captureScreen('automation-unknown-kind')
  await app.pressButton('Back')
  await app.pressText('Ask for a review')
  await app.pressButton('Delete rule')
  await captureScreen('automation-delete')
  await app.pressButton('Cancel')
  await app.pressButton('Back')
  await app.pressButton('New rule')
  await app.pressButton('Save')
  await captureScreen('automation-invalid')
  await app.pressButton('When')
  await captureScreen('automation-triggers')
  await app.pressText('A chat is closed')
  await app.pressButton('Then')
  await app.pressText('Assign the chat')
  await app.pressButton('Team member')
  await captureScreen('automation-team')
})

test('business profile', async ({ app, page, site, context, captureScreen }) => {
  await app.pressText('Business profile')
  await page.getByLabel('About').fill(`${LONG_TEXT}. ${LONG_TEXT}`)
  await page.getByLabel('Email').fill('hello@shop')
  await page.getByLabel('Second website').fill('shop')
  await page.getByLabel('Second website').blur()
  await captureScreen('profile-invalid')
  await app.pressButton('Back')
  await captureScreen('profile-discard')
  await app.pressButton('Discard')

  await app.pressText('Business profile')
  await page.getByLabel('About').fill(LONG_TEXT)
  await site.addFault({ method: 'PUT', pathSubstring: '/business-profile', delayMs: 4000 })
  await app.pressButton('Save')
  await captureScreen('profile-saving')
  await app.locateText('Profile saved').waitFor()
  await captureScreen('profile-saved')
  await context.setOffline(true)
  await app.pressButton('Change photo')
  await captureScreen('profile-offline-photo')
})

test('empty', async ({ app, site, captureScreen }) => {
  await site.resetData({ chatCount: 0 })
  await site.addFault({ pathSubstring: '/automations', body: { items: [] } })
  await site.addFault({ pathSubstring: '/business-profile', body: { about: '' } })
  for (const { namespace } of SCREENS) {
    await app.pressText(app.getText(`${namespace}:title`))
    await captureScreen(`${namespace}-empty`)
    await app.pressButton('Back')
  }
})

test('read-only', async ({ app, page, site, captureScreen }) => {
  await site.setRole('admin', 'agent')
  await page.reload()
  await app.openTab('More')
  await app.locateText('Agent').waitFor()
  await app.pressText('Automations')
  await captureScreen('automations-read-only')
})

test('loading and errors', async ({ app, site, captureScreen }) => {
  for (const { namespace, path } of SCREENS) {
    await site.addFault({ pathSubstring: path, delayMs: 60_000 })
    await app.pressText(app.getText(`${namespace}:title`))
    await captureScreen(`${namespace}-loading`)
    await app.pressButton('Back')
  }

  await site.addFault({ pathSubstring: '/activity', statusCode: 500, requestCount: 2 })
  await app.pressText('Activity log')
  await app.locateButton('Retry').waitFor()
  await captureScreen('activity-log-error')
  await site.addFault({ pathSubstring: '/activity', statusCode: 403 })
  await app.pressButton('Retry')
  await captureScreen('activity-log-not-allowed')
})
