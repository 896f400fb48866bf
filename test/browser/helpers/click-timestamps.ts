import type { Page } from '@playwright/test'

const CLICK_INTERVAL_MS = 1000

/**
 * Playwright clicks faster than a person, so the app would take two clicks at one position for a double tap.
 * This adds an interval between their timestamps, except between the two clicks of a `dblclick`.
 */
export async function separateClickTimestamps(page: Page) {
  await page.addInitScript((intervalMs) => {
    let offsetMs = 0
    window.addEventListener(
      'click',
      (event) => {
        if (event.detail < 2) offsetMs += intervalMs
        Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + offsetMs })
      },
      { capture: true }
    )
  }, CLICK_INTERVAL_MS)
}
