import { QueryClientProvider } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'

import { AccountClientContext } from '@/context/account-client-context'
import { AiStoreContext } from '@/features/ai/store/ai-store'
import { ChatActionsContext } from '@/features/chats/store/chat-actions'
import { ChatCacheContext } from '@/features/chats/store/chat-cache'
import { StoredFilterContext } from '@/features/inbox/store/stored-filter'
import { LibraryUploadsContext } from '@/features/media/store/library-uploads'
import { SelectionsContext } from '@/features/media/store/selections'
import { MessageStoreContext } from '@/features/messages/store/message-store'
import { OutboxContext } from '@/features/outbox/hooks/use-outbox'
import { QueueContext } from '@/features/queue/store/queue'
import { ReminderStoreContext } from '@/features/reminders/store/reminder-store'
import { SyncContext } from '@/features/sync/hooks/use-sync'

import type { AccountSession } from '../account-session'
import { useInterruptedFiles } from '../use-interrupted-files'

export function SessionProviders({
  session,
  children
}: {
  session: AccountSession
  children: ReactNode
}): ReactElement {
  useInterruptedFiles(session)

  return (
    <AccountClientContext value={session.client}>
      <QueryClientProvider client={session.client.queryClient}>
        <ChatCacheContext value={session.chatCache}>
          <ChatActionsContext value={session.chatActions}>
            <MessageStoreContext value={session.messageStore}>
              <OutboxContext value={session.outbox}>
                <SyncContext value={session.sync}>
                  <AiStoreContext value={session.aiStore}>
                    <ReminderStoreContext value={session.reminders}>
                      <QueueContext value={session.queue}>
                        <StoredFilterContext value={session.storedFilter}>
                          <SelectionsContext value={session.selections}>
                            <LibraryUploadsContext value={session.libraryUploads}>{children}</LibraryUploadsContext>
                          </SelectionsContext>
                        </StoredFilterContext>
                      </QueueContext>
                    </ReminderStoreContext>
                  </AiStoreContext>
                </SyncContext>
              </OutboxContext>
            </MessageStoreContext>
          </ChatActionsContext>
        </ChatCacheContext>
      </QueryClientProvider>
    </AccountClientContext>
  )
}
