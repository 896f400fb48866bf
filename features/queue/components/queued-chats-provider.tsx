import type { ReactElement, ReactNode } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { useAccountClient } from '@/context/account-client-context'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { useSiteTimeMs } from '@/features/chats/hooks/use-reply-window'
import { useCachedChats } from '@/features/chats/queries/use-queries'
import { useOutbox } from '@/features/outbox/hooks/use-outbox'
import { useSync } from '@/features/sync/hooks/use-sync'

import { QueuedChatsContext } from '../hooks/use-queued-chats'
import { useQueue } from '../store/queue'
import { selectQueuedChats, type QueueCriteria } from '../utils/queue-order'
import { isPendingReply } from '../utils/reply-state'

/** Derives the queue once for all of its buttons. They render again only if its chats or their order change. */
export function QueuedChatsProvider({ children }: { children: ReactNode }): ReactElement {
  const { userId } = useAccountClient()
  const canSendTemplates = usePermission('sendTemplates')
  const chats = useCachedChats()
  const typingUserIdsByChatId = useStore(useSync().typing.state)
  const entries = useStore(useOutbox().entries)
  const skippedChatIds = useStore(useQueue().skippedChatIds)
  const siteTimeMs = useSiteTimeMs()
  const selectChats = useShallow((criteria: QueueCriteria) => selectQueuedChats(chats, criteria))

  const sendingChatIds = [...entries.values()].filter(isPendingReply).map(({ chatId }) => chatId)
  const busyChatIds = new Set([...typingUserIdsByChatId.keys(), ...sendingChatIds])
  const queuedChats = selectChats({ userId, canSendTemplates, siteTimeMs, busyChatIds, skippedChatIds })

  return <QueuedChatsContext value={queuedChats}>{children}</QueuedChatsContext>
}
