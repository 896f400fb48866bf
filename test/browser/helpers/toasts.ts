import type { Page } from '@playwright/test'

import { MIN_TOAST_DURATIONS_MS } from '@/constants/toast'

/** Keeps every later toast on screen, by ignoring each new timer that is at least as long as a toast's. */
export function disableToastExpiry(page: Page) {
  return page.evaluate((minDelayMs) => {
    const { setTimeout } = window
    Object.assign(window, {
      setTimeout: (callback, delayMs = 0, ...parameters) =>
        setTimeout(delayMs >= minDelayMs ? () => {} : callback, delayMs, ...parameters)
    })
  }, MIN_TOAST_DURATIONS_MS.message)
}
