import path from 'node:path'

import type { FileChooser, Page } from '@playwright/test'

import type { AppDriver } from './app-driver'

export function getFixturePath(fileName: string) {
  return path.join(__dirname, '../../../dev/site/fixtures/files', fileName)
}

/** Runs `openPicker` and answers the file chooser that it opens with `files`. */
export async function chooseFiles(
  page: Page,
  openPicker: () => Promise<void>,
  files: Parameters<FileChooser['setFiles']>[0]
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()])
  await chooser.setFiles(files)
}

export async function pressAttachmentAction(app: AppDriver, origin: 'image' | 'camera' | 'video' | 'file' | 'library') {
  await app.pressButton(app.getText('composer:openAttachments'))
  await app.pressButton(app.getText(`media:panel.${origin}`))
}

/** Matches the microphone once it accepts touches. */
export function locateMicrophone(app: AppDriver, page: Page) {
  return app.locateButton(app.getText('media:voice.record')).and(page.locator('[aria-busy="false"]'))
}

/** Holds the microphone until one second is recorded. Returns a function that slides the finger by an offset. */
export async function holdMicrophone(app: AppDriver, page: Page) {
  const microphone = locateMicrophone(app, page)
  await microphone.hover()
  const { x, y, width, height } = await microphone.evaluate((element) => element.getBoundingClientRect().toJSON())
  await page.mouse.down()
  await page
    .getByRole('timer')
    .filter({ hasText: /[1-9١-٩]/ })
    .waitFor()
  return (offsetX: number, offsetY: number) =>
    page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 10 })
}

/** Drags from the start of the last waveform to `fraction` of its width, and keeps the finger down. */
export async function dragWaveform(page: Page, fraction: number) {
  const seekBar = page.getByTestId('seek-bar').last()
  await seekBar.hover()
  const { x, y, width, height } = await seekBar.evaluate((element) => element.getBoundingClientRect().toJSON())
  await page.mouse.move(x + 1, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + width * fraction, y + height / 2, { steps: 10 })
}
