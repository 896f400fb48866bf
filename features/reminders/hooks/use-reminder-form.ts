import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/components/ui/toast'
import { useMessagePreview } from '@/features/messages/hooks/use-message-preview'
import { useCachedMessage } from '@/features/messages/queries/use-queries'
import { useFormatter } from '@/hooks/use-formatter'
import { truncateText } from '@/lib/text/truncate-text'
import { getDefaultDueTime } from '@/lib/time/due-time-presets'
import type { RootStackParamList } from '@/types/navigation'

import { createReminderFormSchema } from '../schemas/reminder-form.schema'
import { MAX_REMINDER_LENGTH, type Reminder, type ReminderInput } from '../schemas/reminder.schema'
import { useReminderStore } from '../store/reminder-store'
import { useCreateReminder } from './use-reminders'

interface ReminderForm {
  form: UseFormReturn<ReminderInput>
  /** Undefined for a new reminder. */
  savedReminder: Reminder | undefined
  saveReminder: (input: ReminderInput) => Promise<void>
}

export function useReminderForm(params: RootStackParamList['ReminderForm']): ReminderForm {
  const { reminderId = '', chatId = '', messageId = '' } = params
  const { t } = useTranslation('reminders')
  const { formatDateTime } = useFormatter()
  const reminderStore = useReminderStore()
  const createReminder = useCreateReminder()
  const messageText = useMessagePreview(useCachedMessage(chatId, messageId) ?? null)
  const [savedReminder] = useState(() => reminderStore.state.getState().get(reminderId))
  const [defaultValues] = useState<ReminderInput>(() => ({
    text: savedReminder?.text ?? truncateText(messageText, MAX_REMINDER_LENGTH),
    chatId: savedReminder?.chatId ?? chatId,
    dueAt: savedReminder?.dueAt ?? getDefaultDueTime(Date.now()).toISOString()
  }))
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createReminderFormSchema(t, savedReminder?.dueAt))
  })

  async function saveReminder(input: ReminderInput): Promise<void> {
    const hasNewTime = input.dueAt !== savedReminder?.dueAt
    if (savedReminder) await reminderStore.updateReminder(reminderId, { ...input, ...(hasNewTime && { done: false }) })
    else await createReminder(input)
    showToast({ message: hasNewTime ? t('scheduled', { time: formatDateTime(input.dueAt, Date.now()) }) : t('saved') })
  }

  return { form, savedReminder, saveReminder }
}
