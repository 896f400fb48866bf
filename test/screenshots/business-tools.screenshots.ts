import { test } from './helpers/fixtures'

const SCREENS = [
  { namespace: 'insights', path: '/insights' },
  { namespace: 'automations', path: '/automations' },
  { namespace: 'activity-log', path: '/activity' },
  { namespace: 'business-profile', path: '/business-profile' }
]

test.beforeEach(async ({ app }) => {
  await app.signIn('Admin')
  await app.openTab('More')
})

test('with data @tablet @arabic', async ({ app, page, captureScreen }) => {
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

test('loading', async ({ app, site, captureScreen }) => {
  for (const { namespace, path } of SCREENS) {
    await site.addFault({ pathSubstring: path, delayMs: 60_000 })
    await app.pressText(app.getText(`${namespace}:title`))
    await captureScreen(`${namespace}-loading`)
    await app.pressButton('Back')
  }
})

test('errors', async ({ app, site, captureScreen }) => {
  for (const { namespace, path } of SCREENS) {
    await site.addFault({ pathSubstring: path, statusCode: 500, requestCount: 99 })
    await app.pressText(app.getText(`${namespace}:title`))
    await app.locateButton('Retry').waitFor()
    await captureScreen(`${namespace}-error`)
    await app.pressButton('Back')
  }
})

test('not allowed', async ({ app, site, captureScreen }) => {
  await site.addFault({ pathSubstring: '/activity', statusCode: 403 })
  await app.pressText('Activity log')
  await captureScreen('activity-log-not-allowed')
})
