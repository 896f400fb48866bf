import type { Page } from '@playwright/test'

const INTERVALS_MS = { separateClicks: 1000, doubleClick: 100 }

/**
 * The app recognises a double tap by its timestamps, and the time between Playwright's clicks depends on the machine.
 * This sets a short interval between the two clicks of a `dblclick`, and a long one between any others.
 */
export async function separateClickTimestamps(page: Page) {
  await page.addInitScript(({ separateClicks, doubleClick }) => {
    let timestampMs = 0
    window.addEventListener(
      'click',
      (event) => {
        timestampMs += event.detail < 2 ? separateClicks : doubleClick
        Object.defineProperty(event, 'timeStamp', { value: timestampMs })
      },
      { capture: true }
    )
  }, INTERVALS_MS)
}
