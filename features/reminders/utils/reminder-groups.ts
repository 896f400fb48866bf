import { isSameDay } from 'date-fns/isSameDay'

import { compareTimestamps } from '@/lib/time/timestamps'

import type { Reminder } from '../schemas/reminder.schema'

const REMINDER_GROUP_NAMES = ['overdue', 'today', 'upcoming', 'done'] as const
type ReminderGroupName = (typeof REMINDER_GROUP_NAMES)[number]

export interface ReminderGroup {
  name: ReminderGroupName
  reminders: Reminder[]
}

export function isOverdue(reminder: Reminder, nowMs: number): boolean {
  return !reminder.done && Date.parse(reminder.dueAt) <= nowMs
}

function getGroupName(reminder: Reminder, nowMs: number): ReminderGroupName {
  if (reminder.done) return 'done'
  if (isOverdue(reminder, nowMs)) return 'overdue'
  return isSameDay(reminder.dueAt, nowMs) ? 'today' : 'upcoming'
}

/** Storage restores reminders in any order, so equal due times need a tie-breaker. */
function compareReminders(first: Reminder, second: Reminder): number {
  return compareTimestamps(first.dueAt, second.dueAt) || (first.id < second.id ? -1 : 1)
}

/** Returns the groups that are not empty. Done lists the latest reminder first; the others list the earliest first. */
export function groupReminders(reminders: Reminder[], nowMs: number): ReminderGroup[] {
  const sortedReminders = [...reminders].sort(compareReminders)
  return REMINDER_GROUP_NAMES.map((name) => {
    const members = sortedReminders.filter((reminder) => getGroupName(reminder, nowMs) === name)
    return { name, reminders: name === 'done' ? members.reverse() : members }
  }).filter((group) => group.reminders.length > 0)
}
