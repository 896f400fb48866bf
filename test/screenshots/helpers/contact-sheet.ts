import type { Browser } from '@playwright/test'
import escapeHtml from 'escape-html'

const COLUMN_COUNT = 5
const COLUMN_WIDTH_PX = 390

export interface Capture {
  name: string
  /** One PNG per colour scheme. */
  images: Buffer[]
}

function renderColumn({ name, images }: Capture) {
  const imageTags = images.map((image) => `<img src="data:image/png;base64,${image.toString('base64')}">`)
  return `<figure>${escapeHtml(name)}${imageTags.join('')}</figure>`
}

function renderSheet(captures: Capture[]) {
  return `
    <style>
      main { display: inline-flex; gap: 8px; padding: 8px; background: gray; color: white; font: 16px sans-serif }
      figure { display: grid; gap: 8px; margin: 0 }
      img { width: ${COLUMN_WIDTH_PX}px }
    </style>
    <main>${captures.map(renderColumn).join('')}</main>`
}

/** Writes the captures side by side, light above dark. Each sheet is named `<pathPrefix>-<its first capture>.png`. */
export async function writeContactSheets(browser: Browser, captures: Capture[], pathPrefix: string) {
  const page = await browser.newPage({ deviceScaleFactor: 1 })
  for (let startIndex = 0; startIndex < captures.length; startIndex += COLUMN_COUNT) {
    const sheetPath = `${pathPrefix}-${captures[startIndex].name}.png`
    await page.setContent(renderSheet(captures.slice(startIndex, startIndex + COLUMN_COUNT)))
    await page.locator('main').screenshot({ path: sheetPath })
    console.log(`Contact sheet: ${sheetPath}`)
  }
  await page.close()
}
