import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { useTeamMember } from '@/features/accounts/queries/use-queries'
import { ChatSheets } from '@/features/inbox/components/chat-sheets'
import { SelectionHeader } from '@/features/inbox/components/selection-header'
import { TriageReport } from '@/features/inbox/components/triage-report'
import { createInboxStore, InboxStoreContext, useIsSelecting } from '@/features/inbox/store/inbox-store'
import type { RootScreenProps } from '@/types/navigation'

import { AssigneeChatList } from '../components/assignee-chat-list'

function AssigneeHeader({ assigneeId }: { assigneeId: string | null }): ReactElement {
  const { t } = useTranslation(['team', 'chats'])
  const memberName = useTeamMember(assigneeId)?.name ?? t('unknownMember')
  const isSelecting = useIsSelecting()
  if (isSelecting) return <SelectionHeader />

  return <Header hasBackButton title={assigneeId === null ? t('chats:assignment.unassigned') : memberName} />
}

/** The open chats of one person, or the unassigned ones, with the rows and actions of Chats. */
export function AssigneeChatsScreen({ route }: RootScreenProps<'AssigneeChats'>): ReactElement {
  const { assigneeId } = route.params
  const [inboxStore] = useState(() => createInboxStore())

  return (
    <InboxStoreContext value={inboxStore}>
      <Screen header={<AssigneeHeader assigneeId={assigneeId} />}>
        <AssigneeChatList assigneeId={assigneeId} />
        <ChatSheets />
        <TriageReport />
      </Screen>
    </InboxStoreContext>
  )
}
