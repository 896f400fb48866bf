import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconCircle } from '@/components/ui/icon-circle'
import { ListGroup } from '@/components/ui/list-group'
import { Text } from '@/components/ui/text'
import { useAccountClient } from '@/context/account-client-context'
import { AvailabilityAvatar } from '@/features/accounts/components/availability-avatar'
import { useAwayText } from '@/features/accounts/hooks/use-availability'
import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import type { Workload } from '@/features/chats/schemas/workload.schema'

import { getAssigneeWorkload, listMemberWorkloads, type MemberWorkload } from '../utils/member-workloads'
import { WorkloadBar, WorkloadLegend } from './workload-bar'
import { WorkloadRow } from './workload-row'
import { WorkloadTiles } from './workload-tiles'

const AVATAR_SIZE_DP = 44

function MemberRow({ workload, maxOpenCount }: { workload: MemberWorkload; maxOpenCount: number }): ReactElement {
  const { t } = useTranslation(['team', 'common'])
  const { userId } = useAccountClient()
  const { member } = workload
  const awayText = useAwayText(member)

  return (
    <WorkloadRow
      workload={workload}
      title={member?.name ?? t('unknownMember')}
      annotation={[workload.userId === userId && t('common:you'), awayText]
        .filter(Boolean)
        .join(t('common:detailSeparator'))}
      leading={<AvailabilityAvatar name={member?.name ?? ''} availability={member} size={AVATAR_SIZE_DP} />}
      bar={<WorkloadBar workload={workload} maxOpenCount={maxOpenCount} />}
    />
  )
}

export function WorkloadReport({ workload, team }: { workload: Workload; team: TeamMember[] }): ReactElement {
  const { t } = useTranslation(['team', 'chats'])
  const memberWorkloads = listMemberWorkloads(workload.items, team)
  const maxOpenCount = Math.max(1, ...memberWorkloads.map(({ openCount }) => openCount))

  return (
    <>
      <WorkloadTiles workload={workload} />
      <WorkloadRow
        workload={getAssigneeWorkload(workload.items, null)}
        title={t('chats:assignment.unassigned')}
        leading={<IconCircle icon='people-outline' size={AVATAR_SIZE_DP} iconSize={22} />}
      />
      <View className='flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-2.5'>
        <Text variant='label' color='textMuted' role='heading'>
          {t('rightNow')}
        </Text>
        <WorkloadLegend />
      </View>
      <ListGroup separatorClassName='ms-[72px]'>
        {memberWorkloads.map((memberWorkload) => (
          <MemberRow key={memberWorkload.userId} workload={memberWorkload} maxOpenCount={maxOpenCount} />
        ))}
      </ListGroup>
    </>
  )
}
