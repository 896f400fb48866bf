import type { AppDriver } from '../browser/helpers/app-driver'
import { expect, test } from './helpers/fixtures'

const DOCUMENTS = [
  ['Table plan.xlsx', 'Priya Nair'],
  ['Card wording for the bridesmaids, final version.docx', 'Maximiliana Featherstonehaugh-Cholmondeley'],
  ['عرض الزفاف.pptx', 'ليلى منصور'],
  ['Venue photos.zip', '+1 202 555 0163']
]

async function openChatFiles(app: AppDriver) {
  await app.signIn()
  await app.openMoreItem(app.getText('media:library.title'))
  await app.pressText(app.getText('media:library.sources.chats'))
}

test('files from chats @arabic', async ({ app, site, captureScreen }) => {
  const { items } = await site.requestAsAdmin('GET', '/media?source=chats&type=file')
  const documents = DOCUMENTS.map(([fileName, contactName]) => ({
    ...items.at(-1),
    id: fileName,
    mime: 'application/octet-stream',
    fileName,
    contactName
  }))
  await site.addFault({ method: 'GET', pathSubstring: 'type=file', body: { items: [...items, ...documents] } })
  await openChatFiles(app)
  await app.locateButton(/Wedding quote/).waitFor()
  await captureScreen('from-chats')
  await app.pressButton(/flower-sticker/)
  await captureScreen('from-chats-viewer')
  await app.pressButton(app.getText('actions.close'))
  await app.pressButton(app.getText('media:library.filters.file'))
  await app.locateButton(/Table plan/).waitFor()
  await captureScreen('from-chats-files')
  await app.pressButton(/Wedding quote/)
  await captureScreen('from-chats-sheet')
})

test('no files from chats', async ({ app, site, captureScreen }) => {
  await site.addFault({ method: 'GET', pathSubstring: 'source=chats', body: { items: [] } })
  await openChatFiles(app)
  await expect(app.locateText('No media yet')).toBeVisible()
  await captureScreen('from-chats-empty')
})

test('deleting the profile photo', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.openMoreItem('Media library')
  await app.pressButton('Select items')
  await page.getByRole('checkbox', { name: /Price list/ }).click()
  await page.getByRole('checkbox', { name: /florist-logo/ }).click()
  await captureScreen('row-selection')
  await app.pressButton('Delete')
  await captureScreen('profile-photo-warning')
})
