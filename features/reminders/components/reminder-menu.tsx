import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionSheet } from '@/components/ui/action-sheet'
import { useOpenChat } from '@/hooks/use-open-chat'

import { useReminderActions } from '../hooks/use-reminder-actions'
import type { Reminder } from '../schemas/reminder.schema'

export function ReminderMenu({ reminder, onClose }: { reminder: Reminder; onClose: () => void }): ReactElement {
  const { t } = useTranslation('reminders')
  const navigation = useNavigation()
  const openChat = useOpenChat()
  const { deleteReminders } = useReminderActions()
  const { id: reminderId, chatId } = reminder

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={reminder.text}
      actions={[
        { label: t('openChat'), icon: 'chatbubble-outline', onPress: () => openChat({ chatId }) },
        {
          label: t('edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('ReminderForm', { reminderId })
        },
        { label: t('delete'), icon: 'trash-outline', isDestructive: true, onPress: () => deleteReminders([reminder]) }
      ]}
    />
  )
}
