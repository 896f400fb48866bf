import { useStore } from 'zustand'

import { useAccountClient } from '@/context/account-client-context'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { MessagePreview } from '@/features/messages/schemas/message.schema'
import { useChatEntries, useOutbox } from '@/features/outbox/hooks/use-outbox'
import { convertEntryToMessage } from '@/features/outbox/utils/timeline'

interface RowMessage extends MessagePreview {
  /** Whether it failed and the user has since deleted it. */
  isDismissed: boolean
}

/** Returns the message that a chat's row shows: a failed one, else the newest pending one, else the site's last. */
export function useRowMessage({ id, lastMessage }: Chat): RowMessage | null {
  const { userId } = useAccountClient()
  const entries = useChatEntries(id).filter((entry) => entry.content.type !== 'reaction')
  const isDismissed = useStore(
    useOutbox().dismissedMessageIds,
    (ids) => lastMessage !== null && ids.has(lastMessage.id)
  )

  const entry = entries.find(({ failureReason }) => failureReason !== null) ?? entries.at(-1)
  if (entry) return { ...convertEntryToMessage(entry, userId), isDismissed: false }
  return lastMessage && { ...lastMessage, isDismissed: lastMessage.status === 'failed' && isDismissed }
}
