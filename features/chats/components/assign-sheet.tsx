import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { PagingError } from '@/components/common/paging-footer'
import { Avatar } from '@/components/ui/avatar'
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet'
import { ListSkeleton } from '@/components/ui/skeleton'
import { Text } from '@/components/ui/text'
import { AvailabilityAvatar } from '@/features/accounts/components/availability-avatar'
import { useActiveAccount } from '@/features/accounts/hooks/use-accounts'
import { useAwayText } from '@/features/accounts/hooks/use-availability'
import { usePolledTeam } from '@/features/accounts/queries/use-queries'
import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import { useFormatter } from '@/hooks/use-formatter'

import { useWorkload } from '../queries/use-workload'

const AVATAR_SIZE_DP = 36

/** The role, then the absence and the number of open chats if the site reports them. */
function MemberDetails({ member, openCount }: { member: TeamMember; openCount: number | undefined }): ReactElement {
  const { t } = useTranslation(['chats', 'common'])
  const { formatNumber } = useFormatter()
  const awayText = useAwayText(member)
  const openText = openCount !== undefined && t('assignment.openChats', { number: formatNumber(openCount) })

  return (
    <Text variant='footnote' color='textMuted'>
      {[t(`common:roles.${member.role}`), openText, awayText].filter(Boolean).join(t('common:detailSeparator'))}
    </Text>
  )
}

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
  const { data: team = [], isPending, error, refetch } = usePolledTeam(sheetProps.isOpen)
  const workloads = useWorkload(sheetProps.isOpen).data?.items
  const members = [...team.filter(({ id }) => id === userId), ...team.filter(({ id }) => id !== userId)]

  const options: SheetOption<string | null>[] = [
    ...members.map((member) => ({
      value: member.id,
      label: member.id === userId ? t('assignment.you', { name: member.name }) : member.name,
      subtitle: (
        <MemberDetails member={member} openCount={workloads?.find((item) => item.userId === member.id)?.openCount} />
      ),
      leading: <AvailabilityAvatar name={member.name} availability={member} size={AVATAR_SIZE_DP} />
    })),
    { value: null, label: t('assignment.unassigned'), leading: <Avatar name={null} size={AVATAR_SIZE_DP} /> }
  ]

  return (
    <OptionSheet {...sheetProps} title={t('assignment.title')} options={options} selectedValue={assigneeId}>
      {isPending && <ListSkeleton rowCount={2} avatarSize={AVATAR_SIZE_DP} />}
      {error && team.length === 0 && <PagingError error={error} onRetry={() => void refetch()} />}
    </OptionSheet>
  )
}
