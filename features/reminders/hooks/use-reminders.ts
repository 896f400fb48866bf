import { useStore } from 'zustand'

import { useNotifications } from '@/features/notifications/hooks/use-notifications'
import { useClock } from '@/hooks/use-clock'
import { reportError } from '@/lib/error-reporter'

import type { Reminder, ReminderInput } from '../schemas/reminder.schema'
import { useReminderStore } from '../store/reminder-store'
import { isOverdue } from '../utils/reminder-groups'

/** Returns the active account's reminders, in no particular order. */
export function useReminders(): Reminder[] {
  const remindersById = useStore(useReminderStore().state)
  return [...remindersById.values()]
}

export function useOverdueReminderCount(): number {
  const reminders = useReminders()
  return useClock((nowMs) => reminders.filter((reminder) => isOverdue(reminder, nowMs)).length)
}

/** Returns a function that stores a reminder and then asks for permission to show its notification. */
export function useCreateReminder(): (input: ReminderInput) => Promise<Reminder> {
  const reminderStore = useReminderStore()
  const { systemStatus } = useNotifications()

  return async (input) => {
    const reminder = await reminderStore.createReminder(input)
    systemStatus.requestPermission().catch(reportError)
    return reminder
  }
}
