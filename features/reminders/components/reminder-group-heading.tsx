import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { SectionHeading } from '@/components/ui/section-heading'
import { TextButton } from '@/components/ui/text-button'

import { useReminderActions } from '../hooks/use-reminder-actions'
import type { ReminderGroup } from '../utils/reminder-groups'

export function ReminderGroupHeading({ group: { name, reminders } }: { group: ReminderGroup }): ReactElement {
  const { t } = useTranslation('reminders')
  const { deleteReminders } = useReminderActions()

  return (
    <SectionHeading
      title={t(`groups.${name}`)}
      count={reminders.length}
      color={name === 'overdue' ? 'dangerText' : 'text'}
      className='min-h-10 pt-2'
      action={
        name === 'done' && (
          <TextButton
            label={t('clearDone')}
            accessibilityLabel={t('clearDoneLabel')}
            onPress={() => deleteReminders(reminders)}
          />
        )
      }
    />
  )
}
