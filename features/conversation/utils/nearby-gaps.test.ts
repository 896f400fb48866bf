import { createTimelineMessage } from '@/test/helpers/timeline-message'

import { findNearbyGap, findTrailingGap, findUnreadGap } from './nearby-gaps'

/** In `layout`, `i` is an inbound message, `o` an outbound one and `_` a gap. Capitals are visible. Keys are indices. */
function parseLayout(layout: string) {
  const items = [...layout].map((symbol, index) => {
    const key = String(index)
    if (symbol !== '_') return createTimelineMessage({ id: key, direction: /i/i.test(symbol) ? 'in' : 'out' })
    return { type: 'gap', key, olderPage: index < layout.length - 1 ? {} : null, newerPage: index > 0 ? {} : null }
  })
  return { items, visibleItems: items.filter((_, index) => /[A-Z]/.test(layout[index])) }
}

describe('findNearbyGap', () => {
  it.each([
    ['above the viewport upwards', 'i_iiIII', 'newerPage', 'olderPage'],
    ['below the viewport downwards', 'IIIii_i', 'olderPage', 'newerPage'],
    ['that the reader reached from above downwards', 'III_III', 'newerPage', 'newerPage'],
    ['that the reader reached from below upwards', 'III_III', 'olderPage', 'olderPage'],
    ['that the reader has scrolled past upwards', 'I_IIIII', 'newerPage', 'olderPage']
  ])('fills a gap %s', (_description, layout, previousDirection, expectedDirection) => {
    const { items, visibleItems } = parseLayout(layout)

    expect(findNearbyGap(items, visibleItems, previousDirection)?.direction).toBe(expectedDirection)
  })

  it.each([
    ['that is far from the viewport', `_${'i'.repeat(20)}III`],
    ['at the end', 'III_'],
    ['before any message is visible', '_iii']
  ])('ignores a gap %s', (_description, layout) => {
    const { items, visibleItems } = parseLayout(layout)

    expect(findNearbyGap(items, visibleItems, 'olderPage')).toBeNull()
  })

  it('returns the nearer of two gaps', () => {
    const { items, visibleItems } = parseLayout('_iIIiii_i')

    expect(findNearbyGap(items, visibleItems, 'newerPage')?.gap).toBe(items[0])
  })
})

it.each([
  [2, undefined],
  [3, '1']
])('findUnreadGap with %i unread messages returns the gap at index %s', (unreadCount, expectedKey) => {
  expect(findUnreadGap(parseLayout('i_ioi').items, unreadCount)?.key).toBe(expectedKey)
})

it.each([
  ['i_', '1'],
  ['i_oo', '1'],
  ['i_io', undefined],
  ['_o', undefined]
])('findTrailingGap in %s returns the gap at index %s', (layout, expectedKey) => {
  expect(findTrailingGap(parseLayout(layout).items)?.key).toBe(expectedKey)
})
