import { addDays } from 'date-fns/addDays'
import { addHours } from 'date-fns/addHours'
import { setHours } from 'date-fns/setHours'
import { startOfDay } from 'date-fns/startOfDay'
import { daysInWeek, millisecondsInMinute } from 'date-fns/constants'

const MORNING_HOUR = 9
const EVENING_HOUR = 18
const ROUNDING_STEP_MS = 5 * millisecondsInMinute

export interface DueTimePreset {
  name: 'inOneHour' | 'thisEvening' | 'tomorrow' | 'nextWeek'
  date: Date
}

/** One hour after `now`, rounded up to five minutes. */
export function getDefaultDueTime(now: Date | number): Date {
  // date-fns rounds the wall-clock time, which loses an hour while a daylight saving change repeats it.
  return new Date(Math.ceil(addHours(now, 1).getTime() / ROUNDING_STEP_MS) * ROUNDING_STEP_MS)
}

/** Returns the quick choices for a follow-up or reminder, earliest first, in the device's time zone. */
export function getDueTimePresets(now: Date | number): DueTimePreset[] {
  const inOneHour = getDefaultDueTime(now)
  const today = startOfDay(now)
  const laterPresets: DueTimePreset[] = [
    { name: 'thisEvening', date: setHours(today, EVENING_HOUR) },
    { name: 'tomorrow', date: setHours(addDays(today, 1), MORNING_HOUR) },
    { name: 'nextWeek', date: setHours(addDays(today, daysInWeek), MORNING_HOUR) }
  ]
  return [{ name: 'inOneHour', date: inOneHour }, ...laterPresets.filter(({ date }) => date > inOneHour)]
}
