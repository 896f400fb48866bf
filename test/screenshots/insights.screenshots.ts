import { test } from './helpers/fixtures'

test('explanations and periods', async ({ app, page, site, captureScreen }) => {
  await app.signIn()
  await app.openMoreItem('Insights')
  await app.pressButton('Explain: Chats per day')
  await app.locateText(/^Total: /).waitFor()
  await captureScreen('explanation')
  await app.pressButton('Close')
  await app.pressText('Campaign ideas')
  await app.locateText(/^Orders are your largest topic/).waitFor()
  await captureScreen('campaign-ideas')
  await app.pressButton('Close')

  await app.pressButton('90 days')
  await page
    .getByRole('slider')
    .last()
    .click({ position: { x: 1, y: 40 } })
  await captureScreen('90-days')

  const days = [3, 12_480, 0, 5, 0, 2, 4, 1].map((chatCount) => ({
    chatCount,
    responseSeconds: chatCount * 20 || null
  }))
  await site.sendControl('daily-metrics', { days })
  await app.pressButton('30 days')
  await captureScreen('extreme-value')
  await site.sendControl('daily-metrics', { days: [{ chatCount: 1, responseSeconds: 45 }] })
  await app.pressButton('7 days')
  await captureScreen('single-point')
})

test('response time with seconds @arabic', async ({ app, page, site, captureScreen }) => {
  const days = Array.from({ length: 14 }, (_, index) => ({ chatCount: 5, responseSeconds: index < 7 ? 2759 : 1432 }))
  await site.sendControl('daily-metrics', { days })
  await app.signIn()
  await app.openMoreItem(app.getText('insights:title'))
  await page.getByRole('slider').first().waitFor()
  await captureScreen('response-seconds')
})

test('weekly points @arabic', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openMoreItem(app.getText('insights:title'))
  await app.pressButton(/90|٩٠/)
  await page.getByRole('slider', { name: app.getText('insights:chatCount.weeklyChartTitle') }).click()
  await captureScreen('selected-week')
})
