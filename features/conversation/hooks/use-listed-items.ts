import { useDebounce } from 'use-debounce'

import type { TimelineItem } from '@/features/outbox/utils/timeline'

import { findTrailingGap } from '../utils/nearby-gaps'

const TRAILING_GAP_DELAY_MS = 3000

/**
 * Returns `items` without a gap that has only just opened at their end. Without a socket, every accepted reply and
 * every poll with a new message opens one for the duration of a request, and its row would shift the list twice.
 */
export function useListedItems(items: TimelineItem[], hasError: boolean): TimelineItem[] {
  const gapKey = findTrailingGap(items)?.key
  const [lastingGapKey] = useDebounce(gapKey, TRAILING_GAP_DELAY_MS)
  if (gapKey === undefined || gapKey === lastingGapKey || hasError) return items
  return items.filter(({ key }) => key !== gapKey)
}
