import type { ReactElement } from 'react'

import { Screen } from '@/components/common/screen'
import { useRetainedState } from '@/context/retained-state'
import { WaitingStrip } from '@/features/outbox/components/waiting-strip'

import { ChatList } from '../components/chat-list'
import { FinishedQueueNotice } from '../components/chat-list-states'
import { ChatSheets } from '../components/chat-sheets'
import { FilterChips } from '../components/filter-chips'
import { InboxHeader } from '../components/inbox-header'
import { TriageReport } from '../components/triage-report'
import { createInboxStore, InboxStoreContext } from '../store/inbox-store'
import { useStoredFilter, type StoredFilter } from '../store/stored-filter'

function createPersistedStore(storedFilter: StoredFilter): ReturnType<typeof createInboxStore> {
  const store = createInboxStore(storedFilter.getListParams())
  store.subscribe(({ listParams }, previous) => {
    if (listParams !== previous.listParams) storedFilter.storeListParams(listParams)
  })
  return store
}

export function ChatsScreen(): ReactElement {
  const storedFilter = useStoredFilter()
  const [inboxStore] = useRetainedState('inboxStore', () => createPersistedStore(storedFilter))

  return (
    <InboxStoreContext value={inboxStore}>
      <Screen header={<InboxHeader />}>
        <WaitingStrip />
        <FilterChips />
        <FinishedQueueNotice />
        <ChatList />
        <ChatSheets />
        <TriageReport />
      </Screen>
    </InboxStoreContext>
  )
}
