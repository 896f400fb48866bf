import { test } from './helpers/fixtures'

test('templates that fail to load', async ({ app, site, captureScreen }) => {
  await site.addFault({ pathSubstring: '/templates', statusCode: 500, requestCount: 100 })
  await app.signIn()
  await app.openTab('More')
  await app.pressText('Automations')
  await app.pressText('Ask for a review')
  await app.locateButton('Retry').hover()
  await captureScreen('error')
})
