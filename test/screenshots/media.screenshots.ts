import { writeFile } from 'node:fs/promises'

import type { AppDriver } from '../browser/helpers/app-driver'
import {
  chooseFiles,
  getFixturePath,
  holdMicrophone,
  locateMicrophone,
  pressAttachmentAction
} from '../browser/helpers/media'
import type { SiteControl } from '../helpers/site'
import { expect, test } from './helpers/fixtures'

const ATTACHMENT_PATHS = ['bouquet-coral.jpg', 'wedding-quote.pdf', 'care-voice-note.m4a'].map(getFixturePath)
const STALLED_UPLOAD = { method: 'POST', pathSubstring: '/media', delayMs: 60_000 }

async function openLibrary(app: AppDriver) {
  await app.signIn()
  await app.openMoreItem(app.getText('media:library.title'))
}

async function addMediaMessages(site: SiteControl) {
  const mediaIdsByType = {
    image: 'bouquet-lilac',
    video: 'bouquet-close-up',
    audio: 'wedding-voice-note',
    file: 'wedding-quote'
  }
  for (const [type, mediaId] of Object.entries(mediaIdsByType)) {
    await site.addInboundMessage({ chatId: 'chat-2', type, mediaId })
  }
}

/** The browser reads a file on disk at once, whereas Playwright takes seconds to transfer a large buffer. */
async function writeTemporaryFile(fileName: string, content: Buffer | string) {
  const filePath = test.info().outputPath(fileName)
  await writeFile(filePath, content)
  return filePath
}

test('attachments @tablet', async ({ app, page, site, captureScreen }) => {
  await app.signIn()
  await app.pressText('Priya Nair')
  await app.pressButton(app.getText('composer:openAttachments'))
  await captureScreen('panel')
  await app.pressButton('Library')
  await page.getByRole('checkbox', { name: /bouquet-lilac/ }).click()
  await captureScreen('library-picker')
  await app.pressButton('Cancel')

  const refusedPaths = await Promise.all([
    writeTemporaryFile('Workshop tour, the long version.mp4', Buffer.alloc(17_500_000)),
    writeTemporaryFile('IMG_0412.mov', 'hvcC'),
    writeTemporaryFile('Guest list.csv', 'Name,Table'),
    writeTemporaryFile('receipt.jpg', 'Not a photo'),
    writeTemporaryFile('notes.txt', '')
  ])
  await chooseFiles(page, () => app.pressButton('File'), refusedPaths)
  await expect(app.locateText('This file is empty.')).toBeVisible()
  await captureScreen('refusal')
  await app.pressButton('Close')

  await chooseFiles(page, () => app.pressButton('File'), ATTACHMENT_PATHS)
  await page.getByPlaceholder(/Message|caption/i).fill('The coral bouquet and your quote')
  await captureScreen('selected')
  await site.addFault(STALLED_UPLOAD)
  await app.pressButton('Send')
  await captureScreen('uploading')
})

test('camera @tablet', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.pressText('Daniel Rosen')
  await pressAttachmentAction(app, 'camera')
  await expect(app.locateButton('Take photo')).toBeEnabled()
  await captureScreen('camera')
  await app.pressButton('Take photo')
  await expect(app.locateButton('Remove image.jpg')).toBeVisible()
  await pressAttachmentAction(app, 'camera')
  await expect(app.locateButton('Take photo')).toBeEnabled()
  await app.pressButton('Video')
  await app.pressButton('Start recording')
  await captureScreen('camera-recording')
  await app.pressButton('Stop recording')
  await expect(app.locateButton('Remove video.mp4')).toBeVisible()
  await app.pressButton('Send')
  await captureScreen('camera-sent')

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError'))
  })
  await pressAttachmentAction(app, 'camera')
  await captureScreen('camera-denied')
  await app.pressButton('Close')
  await locateMicrophone(app, page).click()
  await captureScreen('microphone-denied')
})

test('voice notes @tablet @arabic', async ({ app, page, captureScreen }) => {
  await app.signIn()
  await app.pressText('Priya Nair')
  const slideFinger = await holdMicrophone(app, page)
  await captureScreen('recording')
  await slideFinger(0, -110)
  await page.mouse.up()
  await captureScreen('recording-locked')
  await app.pressButton(app.getText('media:voice.stop'))
  await captureScreen('recording-stopped')
  await app.pressButton(app.getText('media:voice.send'))
  await expect(page.getByRole('button', { name: app.getText('media:audio.play') })).toHaveCount(2)
  await app.pressButton(app.getText('media:audio.play'))
  await captureScreen('playing')
})

test('viewing @tablet', async ({ app, site, captureScreen }) => {
  await addMediaMessages(site)
  await app.signIn()
  await app.pressText('Daniel Rosen')
  await captureScreen('bubbles')
  await app.pressButton('Photo')
  await captureScreen('viewer')
  await app.pressButton('Next')
  await captureScreen('viewer-video')
  await app.pressButton('Play video')
  await captureScreen('video-player')
})

test('unavailable media', async ({ app, site, captureScreen }) => {
  await site.addInboundMessage({ chatId: 'chat-2', type: 'image', mediaId: 'bouquet-coral' })
  await addMediaMessages(site)
  // With unread messages, the chat would open above the voice note.
  await site.updateChat('chat-2', { unreadCount: 0 })
  for (const mediaId of ['bouquet-close-up', 'wedding-quote']) await site.requestAsAdmin('DELETE', `/media/${mediaId}`)
  await site.addFault({ method: 'GET', pathSubstring: 'bouquet-coral', delayMs: 60_000, requestCount: 9 })
  await site.addFault({ method: 'GET', pathSubstring: '/content', statusCode: 200, body: 'damaged', requestCount: 9 })
  await app.signIn()
  await app.pressText('Daniel Rosen')
  await app.pressButton('Play voice note')
  await captureScreen('unavailable')
})

test('sticker and offline photo @arabic', async ({ app, page, context, site, captureScreen }) => {
  await site.addInboundMessage({ chatId: 'chat-2', type: 'sticker', mediaId: 'flower-sticker' })
  await site.addInboundMessage({ chatId: 'chat-2', type: 'image', mediaId: 'bouquet-coral' })
  await site.addFault({ method: 'GET', pathSubstring: 'bouquet-coral', delayMs: 60_000 })
  await app.signIn()
  await app.pressText('Daniel Rosen')
  await captureScreen('sticker')
  await app.pressButton(app.getText('actions.back'))
  await context.setOffline(true)
  await app.pressText('Daniel Rosen')
  await expect(app.locateText(app.getText('media:image.offline'))).toBeVisible()
  await captureScreen('photo-offline')
  await context.setOffline(false)
  await expect(app.locateButton(app.getText('media:types.image')).locator(page.locator('img'))).toBeVisible()
  await captureScreen('photo-reconnected')
})

test('library paging', async ({ app, page, site, captureScreen }) => {
  const { items } = await site.requestAsAdmin('GET', '/media?type=image')
  const { nextCursor } = await site.requestAsAdmin('GET', '/media?limit=1')
  const firstPageItems = Array.from({ length: 60 }, (_, index) => ({ ...items[0], id: `photo-${index}` }))
  await site.addFault({ pathSubstring: '/media?', body: { items: firstPageItems, nextCursor } })
  await site.addFault({ pathSubstring: '/media?', statusCode: 400 })
  await openLibrary(app)
  const scrollToEnd = () =>
    page.locator('[data-testid=media-grid] > *').evaluate((grid) => (grid.scrollTop = grid.scrollHeight))
  await expect.poll(() => scrollToEnd().then(() => app.locateButton('Retry').count())).toBe(1)
  await scrollToEnd()
  await captureScreen('library-page-error')
  await app.pressButton('Retry')
  await expect.poll(() => scrollToEnd().then(() => app.locateButton(/florist-logo/).count())).toBe(1)
  await captureScreen('library-second-page')
})

test('library @tablet @arabic', async ({ app, page, captureScreen }) => {
  await openLibrary(app)
  await captureScreen('library')
  await app.pressButton(/Price list/)
  await captureScreen('library-file')
  await app.dismissSheet()
  await app.pressButton(app.getText('media:library.selectItems'))
  await page.getByRole('checkbox', { name: /blush-bouquet/ }).click()
  await captureScreen('library-selection')
  await app.pressButton(app.getText('actions.delete'))
  await captureScreen('library-delete')
})

test('library uploads @arabic', async ({ app, page, site, captureScreen }) => {
  await openLibrary(app)
  await site.addFault({ method: 'POST', pathSubstring: '/media', statusCode: 500 })
  await site.addFault(STALLED_UPLOAD)
  await app.pressButton(app.getText('media:library.upload'))
  await captureScreen('library-upload-menu')
  await chooseFiles(
    page,
    () => app.pressText(app.getText('media:picker.origin.file')),
    ['aftercare.pdf', 'bouquet-coral.jpg', 'wedding-quote.pdf'].map(getFixturePath)
  )
  await captureScreen('library-uploading')
})

test('library states', async ({ app, site, captureScreen }) => {
  await site.addFault({ method: 'GET', pathSubstring: '/content', statusCode: 400, requestCount: 99 })
  await site.addFault({ method: 'GET', pathSubstring: 'type=image', delayMs: 60_000 })
  await site.addFault({ method: 'GET', pathSubstring: 'type=video', statusCode: 200, body: { items: [] } })
  await site.addFault({ method: 'GET', pathSubstring: 'type=audio', statusCode: 500, requestCount: 9 })
  await openLibrary(app)
  await app.pressButton(/blush-bouquet/)
  await captureScreen('viewer-broken')
  await app.pressButton('Close')
  await app.pressButton('Photos')
  await captureScreen('library-loading')
  await app.pressButton('Videos')
  await captureScreen('library-empty')
  await app.pressButton('Audio')
  await expect(app.locateButton('Retry')).toBeVisible()
  await captureScreen('library-error')
})

test('viewer offline @arabic', async ({ app, context, captureScreen }) => {
  await openLibrary(app)
  await app.locateButton(/bouquet-close-up/).waitFor()
  await context.setOffline(true)
  await app.pressButton(/bouquet-close-up/)
  await app.locateText(app.getText('media:viewer.offline')).waitFor()
  await captureScreen('viewer-offline')
})
