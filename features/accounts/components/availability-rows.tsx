import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IconCircle } from '@/components/ui/icon-circle'
import { ListRow } from '@/components/ui/list-row'
import { GroupGap } from '@/components/ui/separator'
import { Switch } from '@/components/ui/switch'
import { useClock } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'

import { useAwayText } from '../hooks/use-availability'
import { useSetAvailability } from '../queries/use-mutations'
import type { Availability } from '../schemas/team.schema'
import { AwayEndSheet } from './away-end-sheet'

/** Sets the user Available or Away on the active account's site. */
export function AvailabilityRows({ savedAvailability }: { savedAvailability: Availability }): ReactElement {
  const { t } = useTranslation('accounts')
  const { formatDateTime } = useFormatter()
  const mutation = useSetAvailability()
  const [isEndSheetOpen, setIsEndSheetOpen] = useState(false)
  const availability = mutation.isPending ? mutation.variables : savedAvailability
  const { awayUntil } = availability
  const isAway = useAwayText(availability) !== null
  const endText = useClock((nowMs) => (awayUntil ? formatDateTime(awayUntil, nowMs) : t('availability.noEnd')))

  return (
    <>
      <ListRow
        title={t('availability.available')}
        subtitle={t(isAway ? 'availability.awayHint' : 'availability.availableHint')}
        leading={
          <IconCircle
            icon={isAway ? 'moon-outline' : 'sunny-outline'}
            tone={isAway ? 'expired' : 'success'}
            size={48}
            iconSize={24}
          />
        }
        control={
          <Switch
            label={t('availability.available')}
            value={!isAway}
            onValueChange={(isAvailable) => mutation.mutate({ isAway: !isAvailable, awayUntil: null })}
          />
        }
        className='min-h-[72px]'
      />
      {isAway && (
        <ListRow
          title={t('availability.until')}
          subtitle={endText}
          leading={<IconCircle icon='time-outline' size={48} iconSize={24} />}
          hasChevron
          onPress={() => setIsEndSheetOpen(true)}
          className='min-h-[72px]'
        />
      )}
      <GroupGap />
      {isEndSheetOpen && (
        <AwayEndSheet
          awayUntil={awayUntil}
          onSelect={(timestamp) => mutation.mutate({ isAway: true, awayUntil: timestamp })}
          onClose={() => setIsEndSheetOpen(false)}
        />
      )}
    </>
  )
}
