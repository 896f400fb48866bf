import { expect, test } from './helpers/fixtures'
import {
  addLongChat,
  addMessages,
  CONTACT,
  expectCentered,
  getSettledBottom,
  holdRequests,
  locateLine,
  locateMessage,
  openSearchResult,
  scrollUntilVisible
} from './helpers/message-list'

const PAGE_PATTERN = /\/messages\?.*cursor=/

test('shows each reply in a chat that barely fills the list', async ({ app, page }) => {
  await app.signIn()
  await app.pressText('Maya Collins')
  await app.locateText('1 unread message').waitFor()

  for (const text of ['Please pay to account 4512.', 'Thank you, Maya!', 'See you']) {
    await page.getByRole('textbox', { name: 'Message' }).fill(text)
    await app.pressButton('Send')

    await getSettledBottom(locateMessage(page, text))
    await expect(locateMessage(page, text)).toBeInViewport({ ratio: 1 })
  }
})

test('shows the unread message although the list shrinks while it opens', async ({ app, page, site }) => {
  await site.updateChat(await addLongChat(site, 45), { unreadCount: 1 })
  await page.setViewportSize({ width: 320, height: 568 })
  await app.signIn()
  const listShrunk = page.waitForFunction(() => {
    const list = document.querySelector<HTMLElement>('[data-testid=message-list]')
    if (list) list.style.marginBottom = '90px'
    return list !== null
  })

  await app.pressText(CONTACT.name)
  await listShrunk

  await getSettledBottom(locateLine(page, 45))
  await expect(locateLine(page, 45)).toBeInViewport({ ratio: 1 })
})

test('reads a chat with more than 500 unread messages', async ({ app, page, site }) => {
  await site.resetData({ chatCount: 1, messagesPerChat: 1200 })
  const { contact } = await site.updateChat('chat-1', { unreadCount: 510 })
  await app.signIn()
  await app.pressText(contact.name)
  await page.getByTestId('message-list').getByText('510 unread messages').waitFor()

  await app.locateButton(/^Go to \d+ new messages$/).click()

  await expect.poll(async () => (await site.getChat('chat-1')).unreadCount).toBe(0)
})

test.describe('jumps', () => {
  test('centres search results among messages of mixed length', async ({ app, page, site }) => {
    await addLongChat(site, 120)
    await app.signIn()

    for (const number of [33, 71, 110]) {
      await openSearchResult(app, page, `Line ${number}.`)

      await expectCentered(page, locateLine(page, number))
      await expect(locateLine(page, number - 1)).toBeInViewport()
      await expect(locateLine(page, number + 1)).toBeInViewport()
      await app.pressButton('Back')
    }
  })

  test('centres a search result in a chat of 10,000 messages', async ({ app, page, site }) => {
    await site.resetData({ chatCount: 1, messagesPerChat: 10_000 })
    const { items } = await site.requestAsAdmin('GET', '/chats/chat-1/messages?aroundMessageId=message-1-5000')
    await site.addInboundMessage({ chatId: 'chat-1', body: 'A blue cactus', createdAt: items[0].createdAt })
    await app.signIn()

    await openSearchResult(app, page, 'blue cactus')

    await expectCentered(page, locateMessage(page, 'A blue cactus'))
  })

  test('stays at a quoted message on a second jump to it', async ({ app, page, site }) => {
    await site.addInboundMessage({ chatId: 'chat-11', body: 'The same again?', replyToId: 'message-11-31' })
    const quote = page.getByRole('button').filter({ hasText: /Week 11 for the café/ })
    await app.signIn()
    await app.pressText('Clara Dubois')
    await quote.click()
    await expect(page.getByTestId('message-highlight')).toBeInViewport()
    await scrollUntilVisible(page, locateMessage(page, 'The same again?'), 'down')

    await quote.click()

    await expect(quote).not.toBeInViewport()
    await expectCentered(page, locateMessage(page, /^Week 11 for the café/).first())
  })
})

test.describe('gaps', () => {
  test('fills a gap above the reader with one page and without moving them', async ({ app, page, site }) => {
    await addLongChat(site, 200)
    await app.signIn()
    const requests = await holdRequests(page, /\/messages\?.*(cursor|aroundMessageId)=/)
    await app.pressText(CONTACT.name)
    await scrollUntilVisible(page, page.getByTestId('message-gap'), 'up')
    const expectedBottom = await getSettledBottom(locateLine(page, 151))

    requests.release()

    await expect(locateLine(page, 150)).toBeInViewport()
    expect(await getSettledBottom(locateLine(page, 151))).toBe(expectedBottom)
    expect(requests.urls).toHaveLength(1)
  })

  test('fills a gap below the reader with one page and without moving them', async ({ app, page, site }) => {
    await addLongChat(site, 250)
    await app.signIn()
    const requests = await holdRequests(page, PAGE_PATTERN)
    await openSearchResult(app, page, 'Line 52.')
    await expect(locateLine(page, 53)).toBeInViewport()
    await scrollUntilVisible(page, locateLine(page, 201), 'down')
    const expectedBottom = await getSettledBottom(locateLine(page, 76))

    requests.release()

    await expect(locateLine(page, 78)).toBeInViewport()
    expect(await getSettledBottom(locateLine(page, 76))).toBe(expectedBottom)
    expect(requests.urls).toHaveLength(1)
  })

  test('loads older messages that were reached offline once the connection returns', async ({
    app,
    page,
    site,
    context
  }) => {
    await addLongChat(site, 60)
    await app.signIn()
    await app.pressText(CONTACT.name)
    await locateLine(page, 59).waitFor()
    await context.setOffline(true)
    await scrollUntilVisible(page, app.locateText('Some messages aren’t loaded'), 'up')

    await context.setOffline(false)

    await expect(locateLine(page, 10)).toBeInViewport()
  })
})

test.describe('in a long chat', () => {
  let chatId = ''

  test.beforeEach(async ({ app, page, site }) => {
    chatId = await addLongChat(site, 60)
    await app.signIn()
    await app.pressText(CONTACT.name)
    await expect(locateLine(page, 60)).toBeInViewport()
  })

  test('new messages and a reconnection do not move the reader', async ({ app, page, site }) => {
    await scrollUntilVisible(page, locateLine(page, 25), 'up')
    const expectedBottom = await getSettledBottom(locateLine(page, 25))

    await addMessages(site, chatId, 25)
    await app.locateButton('Go to 25 new messages').waitFor()
    await Promise.all([page.waitForResponse(new RegExp(`${chatId}/messages`)), site.closeSockets()])

    expect(await getSettledBottom(locateLine(page, 25))).toBe(expectedBottom)
  })

  test('messages that arrive below the reader stay unread', async ({ app, page, site }) => {
    await scrollUntilVisible(page, locateLine(page, 50), 'up')
    await addMessages(site, chatId, 2)
    await app.locateButton('Go to 2 new messages').waitFor()

    await app.pressButton('Back')
    await page.getByTestId('message-list').waitFor({ state: 'detached' })

    expect((await site.getChat(chatId)).unreadCount).toBe(2)
  })

  test('the button scrolls to the new messages and marks them as read', async ({ app, page, site }) => {
    await scrollUntilVisible(page, locateLine(page, 50), 'up')
    await addMessages(site, chatId, 2)

    await app.pressButton('Go to 2 new messages')

    await expect(locateMessage(page, 'New 2')).toBeInViewport({ ratio: 1 })
    await expect.poll(async () => (await site.getChat(chatId)).unreadCount).toBe(0)
  })

  test('a reply moves the list to its end', async ({ app, page }) => {
    await scrollUntilVisible(page, locateLine(page, 50), 'up')
    await page.getByRole('textbox', { name: 'Message' }).fill('On its way')

    await app.pressButton('Send')

    await getSettledBottom(locateMessage(page, 'On its way'))
    await expect(locateMessage(page, 'On its way')).toBeInViewport({ ratio: 1 })
  })

  test('a list at its end stops at the first of many missed messages', async ({ app, page, site, context }) => {
    await context.setOffline(true)
    await site.closeSockets()
    await addMessages(site, chatId, 70)

    await context.setOffline(false)

    await expect(locateMessage(page, 'New 1')).toBeInViewport()
    await expect(app.locateButton(/^Go to 5\d new messages$/)).toBeVisible()
    expect((await site.getChat(chatId)).unreadCount).toBe(70)
  })

  test('a list at its end stays there when it shrinks', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 500 })

    await getSettledBottom(locateLine(page, 60))
    await expect(locateLine(page, 60)).toBeInViewport({ ratio: 1 })
  })
})
