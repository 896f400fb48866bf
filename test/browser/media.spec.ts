import { readFile } from 'node:fs/promises'

import { addMinutes } from 'date-fns/addMinutes'

import type { SiteControl } from '../helpers/site'
import { expect, test } from './helpers/fixtures'
import { chooseFiles, getFixturePath, holdMicrophone, locateMicrophone, pressAttachmentAction } from './helpers/media'

async function getLastMessage(site: SiteControl) {
  return (await site.getMessages('chat-2')).at(-1)
}

test.beforeEach(async ({ app }) => {
  await app.signIn()
  await app.pressText('Daniel Rosen')
})

test('shrinks a transparent PNG over 5 MB to a PNG within the limit', async ({ app, page, site }) => {
  const noiseDataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1500, height: 1500 })
    const pixels = new Uint8ClampedArray(1500 * 1500 * 4).map(() => Math.random() * 256)
    canvas.getContext('2d').putImageData(new ImageData(pixels, 1500), 0, 0)
    return canvas.toDataURL()
  })
  const buffer = Buffer.from(noiseDataUrl.split(',')[1], 'base64')
  await chooseFiles(page, () => pressAttachmentAction(app, 'image'), {
    name: 'noise.png',
    mimeType: 'image/png',
    buffer
  })

  await app.pressButton('Send')

  await expect.poll(() => getLastMessage(site)).toMatchObject({ media: { mime: 'image/png', fileName: 'noise.png' } })
  expect((await getLastMessage(site)).media.sizeBytes).toBeLessThan(5 * 1024 * 1024)
})

test('downloads a sent file unchanged after the cache is lost', async ({ app, page, site }) => {
  await chooseFiles(page, () => pressAttachmentAction(app, 'file'), getFixturePath('aftercare.pdf'))
  await app.pressButton('Send')
  await expect.poll(() => getLastMessage(site)).toMatchObject({ type: 'file' })
  await expect(app.locateButton('Cancel upload')).toBeHidden()
  await page.evaluate(() => caches.delete('files'))

  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Open aftercare.pdf')])

  expect(await readFile(await download.path())).toEqual(await readFile(getFixturePath('aftercare.pdf')))
})

test('sends a voice note when the microphone is released', async ({ app, page, site }) => {
  await holdMicrophone(app, page)

  await page.mouse.up()

  await expect.poll(() => getLastMessage(site)).toMatchObject({ type: 'audio', direction: 'out' })
})

test('starts no recording on a double tap on Send', async ({ app, page }) => {
  await page.getByRole('textbox', { name: 'Message' }).fill('Thursday works')
  await app.locateButton('Send').hover()
  // The microphone accepts touches after a delay, which must not elapse between the taps on a slow machine.
  await page.clock.pauseAt(addMinutes(Date.now(), 1))
  await page.mouse.down()
  await page.mouse.up()
  await app.locateButton('Record voice note').waitFor()

  await page.mouse.down()
  await page.mouse.up()
  await page.clock.resume()

  await expect(locateMicrophone(app, page)).toBeVisible()
  await expect(page.getByRole('timer')).toBeHidden()
})

test('discards a voice note on a slide towards the field', async ({ app, page }) => {
  const slideFinger = await holdMicrophone(app, page)

  await slideFinger(-160, 0)

  await expect(page.getByRole('timer')).toBeHidden()
  await page.mouse.up()
  await expect(page.getByRole('slider')).toBeHidden()
})

test('keeps recording after a slide up', async ({ app, page }) => {
  const slideFinger = await holdMicrophone(app, page)

  await slideFinger(0, -110)
  await page.mouse.up()

  await expect(app.locateButton('Stop recording')).toBeVisible()
})
