import { useState } from 'react'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useMessagePage } from '@/features/messages/queries/use-queries'
import type { Timeline } from '@/features/outbox/hooks/use-timeline'

import { type FillDirection, findNearbyGap, findUnreadGap } from '../utils/nearby-gaps'
import type { ListViewport } from './use-list-viewport'

interface GapLoader {
  /** Whether the reader approached the latest gap from above. */
  isFillingDownwards: boolean
  /** Why the page or the newest messages could not be loaded. */
  error: Error | null
  retryLoad: () => void
}

/** Loads one page at a time: for the gap nearest to `visibleItems`, or else for a gap that hides unread messages. */
export function useGapLoader(
  chat: Chat,
  timeline: Timeline,
  { visibleItems, isAtEnd }: Pick<ListViewport, 'visibleItems' | 'isAtEnd'>
): GapLoader {
  const { items, isRefreshing, error: refreshError, retryRefresh } = timeline
  const [previousDirection, setPreviousDirection] = useState<FillDirection>('olderPage')

  const nearby = findNearbyGap(items, visibleItems, previousDirection)
  const direction = isAtEnd ? 'olderPage' : (nearby?.direction ?? previousDirection)
  if (direction !== previousDirection) setPreviousDirection(direction)

  const unreadGap = findUnreadGap(items, chat.unreadCount)
  const params = nearby?.gap[direction] ?? unreadGap?.olderPage ?? null
  // A refresh often closes the gap.
  const { error: pageError, refetch } = useMessagePage(chat.id, isRefreshing ? null : params)

  function retryLoad(): void {
    if (refreshError) retryRefresh()
    else void refetch()
  }

  return { isFillingDownwards: direction === 'newerPage', error: pageError ?? refreshError, retryLoad }
}
