import { useStore } from 'zustand'

import { useAccountClient } from '@/context/account-client-context'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { useSiteTimeMs } from '@/features/chats/hooks/use-reply-window'
import { useCachedChats } from '@/features/chats/queries/use-queries'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useOutbox } from '@/features/outbox/hooks/use-outbox'
import { useSync } from '@/features/sync/hooks/use-sync'

import { useQueue } from '../store/queue'
import { selectQueuedChats } from '../utils/queue-order'
import { isPendingReply } from '../utils/reply-state'

/** Returns the chats that wait for the user, in the order in which the queue opens them. */
export function useQueuedChats(): Chat[] {
  const { userId } = useAccountClient()
  const canSendTemplates = usePermission('sendTemplates')
  const chats = useCachedChats()
  const typingUserIdsByChatId = useStore(useSync().typing.state)
  const entries = useStore(useOutbox().entries)
  const skippedChatIds = useStore(useQueue().skippedChatIds)
  const siteTimeMs = useSiteTimeMs()

  const sendingChatIds = [...entries.values()].filter(isPendingReply).map(({ chatId }) => chatId)
  const busyChatIds = new Set([...typingUserIdsByChatId.keys(), ...sendingChatIds])
  return selectQueuedChats(chats, { userId, canSendTemplates, siteTimeMs, busyChatIds, skippedChatIds })
}
