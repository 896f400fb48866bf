import type { SiteControl } from '../helpers/site'
import { expect, test } from './helpers/fixtures'
import { addMessages, CONTACT, getSettledBottom, holdRequests, scrollUntilVisible } from './helpers/message-list'

async function addPhotos(site: SiteControl, photoCount: number, unreadCount = 0) {
  const photos = []
  for (let index = 0; index < photoCount; index += 1) {
    photos.push((await site.addInboundMessage({ contact: CONTACT, type: 'image', mediaId: 'bouquet-coral' })).message)
  }
  await site.updateChat(photos[0].chatId, { unreadCount })
  return { photos, chatId: photos[0].chatId }
}

test('"+3" shows the remaining photos', async ({ app, site }) => {
  await addPhotos(site, 7)
  await app.signIn()
  await app.openChat(CONTACT.name)

  await app.pressText('+3')

  await expect(app.locateButton('Photo 3 of 3')).toBeVisible()
})

test('a reaction goes to the pressed photo', async ({ app, site }) => {
  const { chatId } = await addPhotos(site, 3)
  await app.signIn()
  await app.openChat(CONTACT.name)

  await app.longPress(app.locateButton('Photo 2 of 3'))
  await app.pressButton(/👍/)

  await expect
    .poll(async () => (await site.getMessages(chatId)).map(({ reactions }) => reactions.length))
    .toEqual([0, 1, 0])
})

test('the unread divider splits an album', async ({ app, site }) => {
  await addPhotos(site, 9, 6)
  await app.signIn()

  await app.openChat(CONTACT.name)

  await expect(app.locateButton('Photo 1 of 6')).toBeInViewport()
})

test('an album’s hidden photos are marked as read with it', async ({ app, site }) => {
  const { chatId } = await addPhotos(site, 9, 6)
  await app.signIn()

  await app.openChat(CONTACT.name)

  await expect.poll(async () => (await site.getChat(chatId)).unreadCount).toBe(0)
})

test('a quote jumps to a photo that its album hides', async ({ app, page, site }) => {
  const { chatId, photos } = await addPhotos(site, 7)
  await addMessages(site, chatId, 30)
  await site.addInboundMessage({ chatId, body: 'This one', replyToId: photos[5].id })
  await site.updateChat(chatId, { unreadCount: 0 })
  await app.signIn()
  await app.openChat(CONTACT.name)

  await page.getByTestId('message-list').getByText('Photo', { exact: true }).click()

  await expect(app.locateButton('Photo 1 of 2')).toBeInViewport()
})

test('an album stays still when an older page adds photos before it', async ({ app, page, site }) => {
  const { chatId } = await addPhotos(site, 6)
  await addMessages(site, chatId, 48)
  await site.updateChat(chatId, { unreadCount: 0 })
  const olderPage = await holdRequests(page, /messages\?.*cursor=/)
  await app.signIn()
  await app.openChat(CONTACT.name)
  const photo = app.locateButton('Photo 1 of 2')
  await scrollUntilVisible(page, photo, 'up')
  const bottom = await getSettledBottom(photo)

  olderPage.release()
  await app.locateButton('Photo 4 of 4').waitFor({ state: 'attached' })

  expect(await getSettledBottom(photo)).toBe(bottom)
})
