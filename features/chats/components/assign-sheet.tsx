import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/ui/avatar'
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet'
import { useActiveAccount } from '@/features/accounts/hooks/use-accounts'
import { useTeam } from '@/features/accounts/queries/use-queries'

interface AssignSheetProps {
  isOpen: boolean
  onClose: () => void
  /** Undefined selects nothing, for several chats at once. */
  assigneeId: string | null | undefined
  onSelect: (assigneeId: string | null) => void
}

export function AssignSheet({ assigneeId, ...sheetProps }: AssignSheetProps): ReactElement {
  const { t } = useTranslation(['chats', 'common'])
  const { userId } = useActiveAccount()
  const team = useTeam().data ?? []
  const members = [...team.filter(({ id }) => id === userId), ...team.filter(({ id }) => id !== userId)]

  const options: SheetOption<string | null>[] = [
    ...members.map(({ id, name, role }) => ({
      value: id,
      label: id === userId ? t('assignment.you', { name }) : name,
      subtitle: t(`common:roles.${role}`),
      leading: <Avatar name={name} size={36} />
    })),
    { value: null, label: t('assignment.unassigned'), leading: <Avatar name={null} size={36} /> }
  ]

  return <OptionSheet {...sheetProps} title={t('assignment.title')} options={options} selectedValue={assigneeId} />
}
