import { expect, test } from './helpers/fixtures'

test('the link on the site’s settings page pairs the app', async ({ app, page, site }) => {
  await page.goto(new URL(site.siteUrl).origin)
  const link = await page.getByRole('link', { name: 'Open in Shopbell' }).first().getAttribute('href')
  await app.openApp()

  await page.goto(`${page.url()}#${link}`)
  await app.pressButton('Connect')

  await expect(app.locateText('Maya Collins')).toBeVisible()
})
