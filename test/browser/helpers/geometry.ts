import type { Locator } from '@playwright/test'

/**
 * Returns the names of the controls and texts whose visible part intersects `cover`, apart from its own content.
 * It ignores what a scroll view clips, and the scrim with everything behind it.
 */
export function listCoveredElements(cover: Locator) {
  return cover.evaluate((coverElement) => {
    /** The intersection of these boxes is the visible part of `element`. */
    function listClippingBoxes(element: Element) {
      const boxes = [element.getBoundingClientRect()]
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        if (getComputedStyle(parent).overflow !== 'visible') boxes.push(parent.getBoundingClientRect())
      }
      return boxes
    }

    function isCovered(element: Element) {
      const boxes = [coverElement, element].flatMap(listClippingBoxes)
      const width = Math.min(...boxes.map(({ right }) => right)) - Math.max(...boxes.map(({ left }) => left))
      const height = Math.min(...boxes.map(({ bottom }) => bottom)) - Math.max(...boxes.map(({ top }) => top))
      return width > 0 && height > 0
    }

    return [...document.querySelectorAll('button, input, textarea, [role="tab"], [role="checkbox"], div[dir="auto"]')]
      .filter((element) => !coverElement.contains(element))
      .filter((element) => !element.closest('[aria-hidden="true"], [aria-label="Dismiss"]'))
      .filter(isCovered)
      .map((element) => element.getAttribute('aria-label') ?? element.textContent)
  })
}
