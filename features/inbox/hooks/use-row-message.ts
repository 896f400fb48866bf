import { useStore } from 'zustand'

import { useAccountClient } from '@/context/account-client-context'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { MessagePreview } from '@/features/messages/schemas/message.schema'
import { useChatEntries, useOutbox, useUndeliveredReplies } from '@/features/outbox/hooks/use-outbox'
import { hasBubble, isPending } from '@/features/outbox/utils/outbox-entry'
import { convertEntryToMessage, getResendId } from '@/features/outbox/utils/timeline'

interface RowMessage extends MessagePreview {
  /** Whether it failed and the user has since deleted it. */
  isDismissed: boolean
}

/** Returns the message that a chat's row shows: a failed one, else the newest pending one, else the site's last. */
export function useRowMessage({ id, lastMessage }: Chat): RowMessage | null {
  const { userId } = useAccountClient()
  const entries = useChatEntries(id).filter(hasBubble)
  const undeliveredReply = useUndeliveredReplies(id).find((reply) =>
    entries.every((entry) => entry.id !== getResendId(reply.id))
  )
  const isDismissed = useStore(
    useOutbox().dismissedMessageIds,
    (ids) => lastMessage !== null && ids.has(lastMessage.id)
  )

  if (undeliveredReply) return { ...undeliveredReply, isDismissed: false }
  const entry = entries.find((candidate) => !isPending(candidate)) ?? entries.at(-1)
  if (entry) return { ...convertEntryToMessage(entry, userId), isDismissed: false }
  return lastMessage && { ...lastMessage, isDismissed: lastMessage.status === 'failed' && isDismissed }
}
