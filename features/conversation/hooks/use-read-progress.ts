import { useState } from 'react'
import { useDebounce } from 'use-debounce'

import type { Message } from '@/features/messages/schemas/message.schema'
import { getTimelineMessage } from '@/features/messages/utils/timeline-message'
import type { Timeline } from '@/features/outbox/hooks/use-timeline'

import { useIsOnScreen } from './use-is-on-screen'
import type { ListViewport } from './use-list-viewport'

/** Rows grow after their first layout, when their chips arrive. A list that followed its end meanwhile would move. */
const ROW_GROWTH_DURATION_MS = 1000

interface ReadProgress {
  /** The newest message from the site that the user has seen. */
  seenMessage: Message | undefined
  /** The first unseen one of several unread messages that arrived while the list was at its end, until it is seen. */
  skippedMessageKey: string | undefined
  dismissSkippedMessage: () => void
}

/** Tracks what the user has seen. While the list is beyond `skippedMessageKey`, no row counts as seen. */
export function useReadProgress(
  { messages, unreadMessages }: Timeline,
  viewport: ListViewport,
  isJumping: boolean
): ReadProgress {
  const isOnScreen = useIsOnScreen()
  const [seenKeys, setSeenKeys] = useState<ReadonlySet<string>>(new Set())
  const [batch, setBatch] = useState<{ firstKey?: string; skippedKey?: string }>({})

  const firstMessage = isOnScreen && unreadMessages.length > 1 ? unreadMessages[0] : undefined
  const firstKey = firstMessage && getTimelineMessage(firstMessage).key
  const isFollowingEnd = viewport.isReady && viewport.isAtEnd && !isJumping
  const viewedKeys = isOnScreen && viewport.isReady ? viewport.viewedItems.map(({ key }) => key) : []
  const viewedSkippedKey = viewedKeys.find((key) => key === batch.skippedKey)
  const [seenSkippedKey] = useDebounce(viewedSkippedKey, ROW_GROWTH_DURATION_MS)

  function dismissSkippedMessage(): void {
    if (batch.skippedKey) setBatch({ firstKey })
  }

  function findFirstUnseenKey(): string | undefined {
    return unreadMessages.map(getTimelineMessage).find(({ direction, key }) => direction === 'in' && !seenKeys.has(key))
      ?.key
  }

  if (firstKey !== batch.firstKey) {
    const skippedKey = isFollowingEnd && firstKey ? findFirstUnseenKey() : undefined
    setBatch({ firstKey, skippedKey })
    if (skippedKey) setSeenKeys(new Set())
  } else if (batch.skippedKey) {
    if (seenSkippedKey === batch.skippedKey) setBatch({ firstKey })
  } else if (viewedKeys.some((key) => !seenKeys.has(key))) {
    setSeenKeys(new Set([...seenKeys, ...viewedKeys]))
  }

  return {
    seenMessage: messages.findLast(({ key, outboxEntryId }) => outboxEntryId === null && seenKeys.has(key)),
    skippedMessageKey: batch.skippedKey,
    dismissSkippedMessage
  }
}
