import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/ui/avatar'
import { Chip } from '@/components/ui/chip'
import { useIsNarrowPane } from '@/context/pane-context'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { useTeamMember } from '@/features/accounts/queries/use-queries'
import { AssignSheet } from '@/features/chats/components/assign-sheet'
import { useUpdateChat } from '@/features/chats/queries/use-mutations'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useAuthorName } from '@/features/messages/hooks/use-author-name'

/** A menu for the roles that assign chats, and a plain label for the others. */
export function AssigneeChip({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation(['conversation', 'chats'])
  const canAssign = usePermission('assignChats')
  const { mutate: updateChat } = useUpdateChat()
  const assignee = useTeamMember(chat.assigneeId)
  const assigneeName = useAuthorName(chat.assigneeId)
  const isNarrowPane = useIsNarrowPane()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  const label = chat.assigneeId === null ? t('chats:assignment.unassigned') : assigneeName

  return (
    <>
      <Chip
        size='small'
        label={label}
        accessibilityLabel={t('strip.assignee', { name: label })}
        leading={assignee && !isNarrowPane ? <Avatar name={assignee.name} size={20} /> : undefined}
        hasMenu={canAssign}
        onPress={canAssign ? () => setIsSheetOpen(true) : undefined}
        className='max-w-56'
      />
      {isSheetOpen && canAssign && (
        <AssignSheet
          isOpen
          assigneeId={chat.assigneeId}
          onSelect={(assigneeId) => updateChat({ chatId: chat.id, patch: { assigneeId } })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
