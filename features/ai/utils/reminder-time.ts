import { addHours } from 'date-fns/addHours'
import { endOfDay } from 'date-fns/endOfDay'
import { isSameDay } from 'date-fns/isSameDay'
import { min } from 'date-fns/min'

/** Returns when to remind the user of `date`. An earlier time today becomes one hour from `now`; a past day is null. */
export function getReminderTime(date: Date, now: Date): Date | null {
  if (date > now) return date
  return isSameDay(date, now) ? min([addHours(now, 1), endOfDay(now)]) : null
}
