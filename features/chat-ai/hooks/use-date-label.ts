import { daysInWeek } from 'date-fns/constants'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { startOfDay } from 'date-fns/startOfDay'
import { useTranslation } from 'react-i18next'

import type { Entity } from '@/adapters/local-ai'
import { useClock } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'

/** Returns a function that labels a date as "Friday · Jan 15" or "Fri · Jan 29 · 4:00 PM", and other entities as null. */
export function useDateLabel(): (entity: Entity) => string | null {
  const { t } = useTranslation('ai')
  const { formatDay, formatShortDate, formatTime, formatWeekday } = useFormatter()
  const todayMs = useClock((nowMs) => startOfDay(nowMs).getTime())

  return ({ date, hasTime }) => {
    if (date === undefined) return null
    // `formatDay` returns a name within a week and a date after that, so the label adds the other.
    const dayParts =
      differenceInCalendarDays(date, todayMs) < daysInWeek
        ? [formatDay(date, todayMs), formatShortDate(date)]
        : [formatWeekday(date), formatDay(date, todayMs)]
    // The separator is translated because a middle dot looks like the Arabic-Indic zero.
    return (hasTime ? [...dayParts, formatTime(date)] : dayParts).join(t('entities.dateSeparator'))
  }
}
