import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { PagingError } from '@/components/common/paging-footer'
import { ListRow } from '@/components/ui/list-row'
import { Separator } from '@/components/ui/separator'
import { ListSkeleton } from '@/components/ui/skeleton'
import { Text } from '@/components/ui/text'
import { useAccountClient } from '@/context/account-client-context'
import { AvailabilityAvatar } from '@/features/accounts/components/availability-avatar'
import { useAwayText } from '@/features/accounts/hooks/use-availability'
import { useTeam } from '@/features/accounts/queries/use-queries'
import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import { matchesMentionQuery } from '@/features/messages/utils/mentions'
import { canViewChat } from '@/lib/permissions'

const AVATAR_SIZE_DP = 32

function MemberRow({ member, onPress }: { member: TeamMember; onPress: () => void }): ReactElement {
  const { t } = useTranslation(['common', 'accounts'])
  const isAway = useAwayText(member) !== null

  return (
    <ListRow
      title={member.name}
      value={isAway ? t('accounts:availability.away') : t(`roles.${member.role}`)}
      leading={<AvailabilityAvatar name={member.name} availability={member} size={AVATAR_SIZE_DP} />}
      onPress={onPress}
      className='min-h-12'
    />
  )
}

interface MentionDropdownProps {
  query: string
  assigneeId: string | null
  onSelect: (member: TeamMember) => void
}

/** Lists the teammates who can see the chat and whose name matches `query`. */
export function MentionDropdown({ query, assigneeId, onSelect }: MentionDropdownProps): ReactElement | null {
  const { t } = useTranslation('composer')
  const { userId } = useAccountClient()
  const { data: team, error, refetch } = useTeam()
  const members = team
    ?.filter(({ id, role }) => id !== userId && canViewChat({ userId: id, role }, assigneeId))
    .filter((member) => matchesMentionQuery(member, query))
  if (query !== '' && !members?.length) return null

  return (
    <View className='shrink bg-surface'>
      {!members && error && <PagingError error={error} onRetry={() => void refetch()} />}
      {!members && !error && <ListSkeleton rowCount={1} avatarSize={AVATAR_SIZE_DP} />}
      {members && (
        <>
          <ScrollView keyboardShouldPersistTaps='always' className='max-h-[124px]'>
            {members.map((member) => (
              <MemberRow key={member.id} member={member} onPress={() => onSelect(member)} />
            ))}
          </ScrollView>
          <Text variant='caption' color='textMuted' className='px-4 py-2 font-normal'>
            {t(members.length > 0 ? 'mentions.hint' : 'mentions.nobody')}
          </Text>
        </>
      )}
      <Separator />
    </View>
  )
}
