import { daysInWeek } from 'date-fns/constants'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { isSameDay } from 'date-fns/isSameDay'
import { isSameYear } from 'date-fns/isSameYear'
import type { TFunction } from 'i18next'

/** A `Date`, an ISO 8601 timestamp or epoch milliseconds. */
export type DateInput = Date | string | number

/** Every function uses the device's time zone. */
export interface DateFormatter {
  /** "9:31" or "9:31 AM". */
  formatTime: (date: DateInput) => string
  /** "Mon". */
  formatWeekday: (date: DateInput) => string
  /** "4 May". */
  formatShortDate: (date: DateInput) => string
  /** "Mon, 4 May 2026". */
  formatFullDate: (date: DateInput) => string
  /** "May 2026". */
  formatMonth: (date: DateInput) => string
  /** For headings: "Today", "Yesterday", "Tomorrow", "Monday", "4 May" or "4 May 2025". */
  formatDay: (date: DateInput, now: DateInput) => string
  /** For list rows: "9:31" today, otherwise "Yesterday", "Mon", "4 May" or "4 May 2025". */
  formatListTime: (date: DateInput, now: DateInput) => string
  /** "Today 9:31", "Fri 9:00" or "4 May 9:00". */
  formatDateTime: (date: DateInput, now: DateInput) => string
}

type DateFormat = (date: DateInput) => string

/**
 * The regions whose default calendar is not Gregorian. Hermes on iOS ignores `calendar: 'gregory'`, because Foundation
 * names that calendar `gregorian`, so their dates use the language without its region: `ar` for `ar-SA`.
 */
const NON_GREGORIAN_REGION_PATTERN = /-(AF|IR|SA|TH)\b/

/** Constructing an `Intl.DateTimeFormat` is slow on Hermes, so each is created on first use and then reused. */
function createDateFormat(locale: string, options: Intl.DateTimeFormatOptions): DateFormat {
  const dateLocale = locale.replace(NON_GREGORIAN_REGION_PATTERN, '')
  let intlFormat: Intl.DateTimeFormat | undefined
  return (date) => {
    // Day and month grouping is Gregorian, so labels must be too, also where the locale's default calendar is not.
    intlFormat = intlFormat ?? new Intl.DateTimeFormat(dateLocale, { calendar: 'gregory', ...options })
    return intlFormat.format(new Date(date))
  }
}

function getClockOptions(uses24HourClock: boolean | null): Intl.DateTimeFormatOptions {
  if (uses24HourClock === null) return {}
  return { hourCycle: uses24HourClock ? 'h23' : 'h12' }
}

export function createDateFormatter(locale: string, uses24HourClock: boolean | null, t: TFunction): DateFormatter {
  const formatTime = createDateFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    ...getClockOptions(uses24HourClock)
  })
  const formatWeekday = createDateFormat(locale, { weekday: 'short' })
  const formatLongWeekday = createDateFormat(locale, { weekday: 'long' })
  const formatShortDate = createDateFormat(locale, { day: 'numeric', month: 'short' })
  const formatDateWithYear = createDateFormat(locale, { day: 'numeric', month: 'short', year: 'numeric' })

  function formatRelativeDay(date: DateInput, now: DateInput, formatNearbyDay: DateFormat): string {
    const dayOffset = differenceInCalendarDays(date, now)
    if (dayOffset === 0) return t('day.today')
    if (dayOffset === -1) return t('day.yesterday')
    if (dayOffset === 1) return t('day.tomorrow')
    if (Math.abs(dayOffset) < daysInWeek) return formatNearbyDay(date)
    return isSameYear(date, now) ? formatShortDate(date) : formatDateWithYear(date)
  }

  return {
    formatTime,
    formatWeekday,
    formatShortDate,
    formatFullDate: createDateFormat(locale, { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' }),
    formatMonth: createDateFormat(locale, { month: 'long', year: 'numeric' }),
    formatDay: (date, now) => formatRelativeDay(date, now, formatLongWeekday),
    formatListTime: (date, now) =>
      isSameDay(date, now) ? formatTime(date) : formatRelativeDay(date, now, formatWeekday),
    formatDateTime: (date, now) =>
      t('day.withTime', { day: formatRelativeDay(date, now, formatWeekday), time: formatTime(date) })
  }
}
