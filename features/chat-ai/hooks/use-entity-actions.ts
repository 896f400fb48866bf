import { useNavigation } from '@react-navigation/native'
import { isSameDay } from 'date-fns/isSameDay'
import { useTranslation } from 'react-i18next'

import type { Entity } from '@/adapters/local-ai'
import { copyText } from '@/components/common/copy-text'
import type { SheetAction } from '@/components/ui/action-sheet'
import { showToast } from '@/components/ui/toast'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { getReminderTime } from '@/features/ai/utils/reminder-time'
import { useSaveContact } from '@/features/chats/queries/use-save-contact'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { getSavedName } from '@/features/contacts/utils/contact-name'
import type { Message } from '@/features/messages/schemas/message.schema'
import { useCreateReminder } from '@/features/reminders/hooks/use-reminders'
import { MAX_REMINDER_LENGTH } from '@/features/reminders/schemas/reminder.schema'
import { useReminderStore } from '@/features/reminders/store/reminder-store'
import { useFormatter } from '@/hooks/use-formatter'
import { reportError } from '@/lib/error-reporter'
import { truncateText } from '@/lib/text/truncate-text'

/** Returns a function that lists the menu actions for an entity of `message`, as of the time of the call. */
export function useEntityActions(message: Message, contact: Contact): (entity: Entity) => SheetAction[] {
  const { t } = useTranslation(['ai', 'common'])
  const navigation = useNavigation()
  const { formatDateTime } = useFormatter()
  const canEditContacts = usePermission('editContacts')
  const { mutate: saveContact } = useSaveContact(contact.id)
  const createReminder = useCreateReminder()
  const reminderStore = useReminderStore()

  function getReminderText(): string {
    return truncateText(message.body ?? '', MAX_REMINDER_LENGTH)
  }

  /** The time for a `date` earlier today depends on `now`, so a second tap reuses the time of the first. */
  function getDueTime(date: Date, now: Date): Date | null {
    if (date > now) return date
    const text = getReminderText()
    const existingTime = reminderStore
      .getReminders()
      .filter((reminder) => !reminder.done && reminder.chatId === message.chatId && reminder.text === text)
      .map((reminder) => new Date(reminder.dueAt))
      .find((dueAt) => dueAt > now && isSameDay(dueAt, date))
    return existingTime ?? getReminderTime(date, now)
  }

  async function saveReminder(dueAt: Date, time: string): Promise<void> {
    const text = getReminderText()
    const { id: reminderId } = await createReminder({ chatId: message.chatId, text, dueAt: dueAt.toISOString() })
    showToast({
      message: t('entities.reminderSet', { time }),
      action: { label: t('common:actions.edit'), onPress: () => navigation.navigate('ReminderForm', { reminderId }) }
    })
  }

  function getRemindAction({ date }: Entity): SheetAction {
    const now = new Date()
    const dueAt = date && getDueTime(date, now)
    const action = { label: t('entities.remind'), icon: 'alarm-outline', iconTone: 'ai' } as const
    if (!dueAt) {
      const params = { chatId: message.chatId, messageId: message.id }
      return {
        ...action,
        subtitle: t('entities.chooseTime'),
        onPress: () => navigation.navigate('ReminderForm', params)
      }
    }
    const time = formatDateTime(dueAt, now)
    return { ...action, subtitle: time, onPress: () => void saveReminder(dueAt, time).catch(reportError) }
  }

  function getSaveNameAction(name: string): SheetAction {
    const savedName = getSavedName(contact)
    return {
      label: t('entities.saveName'),
      subtitle: savedName === null || savedName === name ? undefined : t('entities.replacesName', { name: savedName }),
      icon: 'person-add-outline',
      iconTone: 'ai',
      onPress: () => saveContact({ name }, { onSuccess: () => showToast({ message: t('entities.nameSaved') }) })
    }
  }

  return (entity) => [
    ...(entity.type === 'name' && canEditContacts ? [getSaveNameAction(entity.text)] : []),
    getRemindAction(entity),
    { label: t('common:actions.copy'), icon: 'copy-outline', iconTone: 'ai', onPress: () => void copyText(entity.text) }
  ]
}
