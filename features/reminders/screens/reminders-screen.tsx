import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { IconButton } from '@/components/ui/icon-button'
import type { RootScreenProps } from '@/types/navigation'

import { ReminderList } from '../components/reminder-list'
import { useReminders } from '../hooks/use-reminders'

export function RemindersScreen({ navigation }: RootScreenProps<'Reminders'>): ReactElement {
  const { t } = useTranslation('reminders')
  const reminders = useReminders()
  const isEmpty = reminders.length === 0
  const addAction = { label: t('add'), onPress: () => navigation.navigate('ReminderForm', {}) }

  return (
    <Screen
      background={isEmpty ? 'surface' : 'surfaceGrouped'}
      header={
        <Header
          title={t('title')}
          hasBackButton
          actions={<IconButton icon='add' iconSize={28} color='onHeader' {...addAction} />}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          icon='alarm-outline'
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ ...addAction, label: t('empty.action') }}
        />
      ) : (
        <ReminderList reminders={reminders} />
      )}
    </Screen>
  )
}
