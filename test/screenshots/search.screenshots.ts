import { test } from './helpers/fixtures'

test('results and recent searches @arabic', async ({ app, page, captureScreen }) => {
  const searchField = page.getByRole('searchbox')
  await app.signIn()
  await app.openTab('Search')
  await captureScreen('idle')

  await searchField.fill('rose')
  await app.locateText('Rose Whitaker').waitFor()
  await captureScreen('all')
  await app.pressButton(app.getText('search:seeAll.messages'))
  await captureScreen('messages')

  for (const [query, name] of [
    ['whitaker', 'Rose Whitaker'],
    ['jose', 'José Álvarez'],
    ['555-0142', 'Maya Collins']
  ]) {
    await searchField.clear()
    await searchField.fill(query)
    await app.pressText(name)
    await app.pressButton(app.getText('actions.back'))
  }
  await captureScreen('phone-number')
  await searchField.clear()
  await captureScreen('recent')
})

test('narrowed before the site answers @tablet @arabic', async ({ app, page, site, captureScreen }) => {
  await app.signIn()
  await app.openTab('Search')
  await page.getByRole('searchbox').fill('rose')
  await app.locateButton(app.getText('search:seeAll.messages')).waitFor()
  await site.addFault({ pathSubstring: '/search', delayMs: 10_000 })
  await page.getByRole('searchbox').fill('rosen')
  await captureScreen('narrowed')
})

test('a message before its chat has loaded', async ({ app, page, site, captureScreen }) => {
  await app.signIn()
  await app.openTab('Search')
  await page.getByRole('searchbox').fill('wilted')
  await site.addFault({ pathSubstring: '/messages', delayMs: 10_000, requestCount: 2 })
  await app.pressText('wilted')
  await captureScreen('message-loading')
})

test('states', async ({ app, page, site, context, captureScreen }) => {
  const searchField = page.getByRole('searchbox')
  await app.signIn()
  await app.pressText('Daniel Rosen')
  await app.locateText(/wilted/).waitFor()
  await app.pressButton('Back')
  await app.openTab('Search')

  await site.addFault({ pathSubstring: '/search', delayMs: 3000 })
  await searchField.fill('ro')
  await captureScreen('loading')
  await searchField.fill('cactus')
  await app.locateText('No results').waitFor()
  await captureScreen('no-results')

  await searchField.fill('rose')
  await app.locateButton('See all messages').waitFor()
  await site.addFault({ pathSubstring: '/search', statusCode: 500, delayMs: 1000, requestCount: 2 })
  await searchField.fill('peony')
  await captureScreen('updating')
  await app.locateButton('Retry').waitFor()
  await captureScreen('error')

  await context.setOffline(true)
  await searchField.fill('rose')
  await captureScreen('offline')
})
