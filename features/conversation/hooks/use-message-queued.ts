import { useEffect, useEffectEvent } from 'react'

import { useOutbox } from '@/features/outbox/hooks/use-outbox'

/** Calls `onQueued` when the user queues a message in the chat from any screen. A reaction does not count. */
export function useMessageQueued(chatId: string, onQueued: () => void): void {
  const { entries } = useOutbox()
  const handleQueued = useEffectEvent(onQueued)

  useEffect(
    () =>
      entries.subscribe((currentEntries, previousEntries) => {
        const addedEntries = [...currentEntries].filter(([key]) => !previousEntries.has(key))
        if (addedEntries.some(([, entry]) => entry.chatId === chatId && entry.content.type !== 'reaction')) {
          handleQueued()
        }
      }),
    [chatId, entries]
  )
}
