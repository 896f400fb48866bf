import { useQuery } from '@tanstack/react-query'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { useTranslation } from 'react-i18next'

import { useAccountClient } from '@/context/account-client-context'
import { useCapability } from '@/hooks/use-capability'
import { useClock } from '@/hooks/use-clock'
import { useClockOffsetMs } from '@/hooks/use-clock-offset'
import { useFormatter } from '@/hooks/use-formatter'

import { getCurrentUserOptions } from '../queries/options'
import type { Availability } from '../schemas/team.schema'
import { isAwayAt } from '../utils/availability'

/** Returns undefined on a site without the capability, and until the site has answered `/me` once. */
export function useOwnAvailability(): Availability | undefined {
  const hasAvailability = useCapability('availability')
  // Sync fetches `/me`, so this only observes it.
  const { data } = useQuery({ ...getCurrentUserOptions(useAccountClient()), enabled: false })
  return hasAvailability ? data : undefined
}

/** Returns "Away" or "Away until Monday"; null for a user who is available. */
export function useAwayText(availability: Availability | undefined): string | null {
  const { t } = useTranslation('accounts')
  const { formatDay, formatTime } = useFormatter()
  const hasAvailability = useCapability('availability')
  const clockOffsetMs = useClockOffsetMs()

  return useClock((nowMs) => {
    if (!hasAvailability || !availability || !isAwayAt(availability, nowMs + clockOffsetMs)) return null
    const { awayUntil } = availability
    if (awayUntil === null) return t('availability.away')

    const dayCount = differenceInCalendarDays(awayUntil, nowMs)
    if (dayCount === 0) return t('availability.awayUntilTime', { time: formatTime(awayUntil) })
    if (dayCount === 1) return t('availability.awayUntilTomorrow')
    return t('availability.awayUntilDay', { day: formatDay(awayUntil, nowMs) })
  })
}
