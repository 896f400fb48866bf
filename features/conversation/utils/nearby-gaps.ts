import type { MessageGap } from '@/features/messages/utils/message-gaps'
import type { TimelineItem } from '@/features/outbox/utils/timeline'

/** A gap loads once at most this many rows lie between it and the viewport. */
const MAX_DISTANCE_ROW_COUNT = 10

/** `olderPage` fills a gap upwards, from the message below it; `newerPage` fills it downwards. */
export type FillDirection = 'olderPage' | 'newerPage'

interface NearbyGap {
  gap: MessageGap
  direction: FillDirection
}

/**
 * Returns the gap nearest to `visibleItems`, and the direction that fills it from the reader's side. A gap in the middle
 * of the viewport keeps `previousDirection`, in which the reader approached it. A refresh fills the gap at the end.
 */
export function findNearbyGap(
  items: TimelineItem[],
  visibleItems: TimelineItem[],
  previousDirection: FillDirection
): NearbyGap | null {
  const visibleMessages = visibleItems.filter(({ type }) => type !== 'gap')
  const firstIndex = items.findLastIndex(({ key }) => key === visibleMessages[0]?.key)
  const lastIndex = items.findLastIndex(({ key }) => key === visibleMessages.at(-1)?.key)
  if (firstIndex === -1 || lastIndex === -1) return null

  function getDistance(index: number): number {
    return Math.max(0, firstIndex - index, index - lastIndex)
  }

  function getDirection(index: number): FillDirection {
    if (index > lastIndex) return 'newerPage'
    // The first visible message is usually cut off, and the list cannot hold such a row still.
    return index <= firstIndex + 1 ? 'olderPage' : previousDirection
  }

  let nearest: { gap: MessageGap; index: number } | null = null
  for (let index = firstIndex - MAX_DISTANCE_ROW_COUNT; index <= lastIndex + MAX_DISTANCE_ROW_COUNT; index += 1) {
    const gap = items[index]
    if (gap?.type !== 'gap' || gap.olderPage === null) continue
    if (nearest === null || getDistance(index) <= getDistance(nearest.index)) nearest = { gap, index }
  }
  return nearest && { gap: nearest.gap, direction: getDirection(nearest.index) }
}

/** Returns the newest gap if fewer than `unreadCount` customer messages follow it. */
export function findUnreadGap(items: TimelineItem[], unreadCount: number): MessageGap | null {
  let inboundCount = 0
  for (let index = items.length - 1; index >= 0 && inboundCount < unreadCount; index -= 1) {
    const item = items[index]
    if (item?.type === 'gap') return item
    if (item?.direction === 'in') inboundCount += 1
  }
  return null
}

/** Returns the newest gap if messages precede it and no customer message follows it. */
export function findTrailingGap(items: TimelineItem[]): MessageGap | null {
  const item = items.findLast((candidate) => candidate.type === 'gap' || candidate.direction === 'in')
  return item?.type === 'gap' && item.newerPage !== null ? item : null
}
