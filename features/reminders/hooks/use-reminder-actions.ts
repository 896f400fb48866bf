import { useTranslation } from 'react-i18next'

import { showToast } from '@/components/ui/toast'
import { reportError } from '@/lib/error-reporter'
import { playHaptic } from '@/lib/ui/haptics'

import type { Reminder } from '../schemas/reminder.schema'
import { useReminderStore } from '../store/reminder-store'

interface ReminderActions {
  toggleDone: (reminder: Reminder) => void
  /** Offers Undo in a toast. */
  deleteReminders: (reminders: Reminder[]) => void
}

export function useReminderActions(): ReminderActions {
  const { t } = useTranslation(['reminders', 'common'])
  const reminderStore = useReminderStore()

  async function deleteWithUndo(reminders: Reminder[]): Promise<void> {
    await Promise.all(reminders.map(({ id }) => reminderStore.deleteReminder(id)))
    showToast({
      message: t(reminders.length === 1 ? 'deleted' : 'deletedSeveral'),
      action: {
        label: t('common:actions.undo'),
        onPress: () => void Promise.all(reminders.map(reminderStore.reinsertReminder)).catch(reportError)
      }
    })
  }

  return {
    toggleDone({ id, done }) {
      playHaptic('selection')
      reminderStore.updateReminder(id, { done: !done }).catch(reportError)
    },
    deleteReminders: (reminders) => void deleteWithUndo(reminders).catch(reportError)
  }
}
