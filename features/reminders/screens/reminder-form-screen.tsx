import type { ReactElement } from 'react'
import { Controller, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useDiscardGuard } from '@/components/common/discard-guard'
import { DueTimeChooser } from '@/components/common/due-time-chooser'
import { FormScrollView } from '@/components/common/form-scroll-view'
import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { Button } from '@/components/ui/button'
import { Field } from '@/components/ui/field'
import { FormTextField } from '@/components/ui/form-text-field'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { showToast } from '@/components/ui/toast'
import { reportError } from '@/lib/error-reporter'
import type { RootScreenProps } from '@/types/navigation'

import { ChatField } from '../components/chat-field'
import { useReminderActions } from '../hooks/use-reminder-actions'
import { useReminderForm } from '../hooks/use-reminder-form'
import { MAX_REMINDER_LENGTH } from '../schemas/reminder.schema'

export function ReminderFormScreen({ route }: RootScreenProps<'ReminderForm'>): ReactElement {
  const { t } = useTranslation(['reminders', 'common'])
  const { deleteReminders } = useReminderActions()
  const { form, savedReminder, saveReminder } = useReminderForm(route.params)
  const { control } = form
  const { isDirty, isSubmitting } = useFormState({ control })
  const { discardDialog, leaveScreen } = useDiscardGuard(isDirty)
  const submitForm = form.handleSubmit(
    (input) => saveReminder(input).then(leaveScreen, reportError),
    // On a small phone the time field and its error are scrolled out of view.
    ({ dueAt }) => {
      if (dueAt?.message) showToast({ message: dueAt.message })
    }
  )

  const deleteButton = savedReminder && (
    <IconButton
      icon='trash-outline'
      color='onHeader'
      label={t('delete')}
      onPress={() => {
        deleteReminders([savedReminder])
        leaveScreen()
      }}
    />
  )

  return (
    <Screen header={<Header title={t(savedReminder ? 'edit' : 'add')} hasBackButton actions={deleteButton} />}>
      <FormScrollView
        footer={<Button label={t('common:actions.save')} isLoading={isSubmitting} onPress={() => void submitForm()} />}
      >
        <FormTextField
          control={control}
          name='text'
          label={t('form.text')}
          placeholder={t('form.textPlaceholder')}
          characterLimit={MAX_REMINDER_LENGTH}
          multiline
        />
        <Controller
          control={control}
          name='chatId'
          render={({ field, fieldState }) => (
            <ChatField
              chatId={field.value}
              savedChatName={savedReminder?.chatName}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name='dueAt'
          render={({ field, fieldState }) => (
            <Field label={t('form.when')}>
              <DueTimeChooser
                value={new Date(field.value)}
                error={fieldState.error?.message}
                onChange={(dueTime) => field.onChange(dueTime.toISOString())}
              />
            </Field>
          )}
        />
        <View className='flex-row items-center gap-1.5'>
          <Icon name='lock-closed-outline' size={14} color='textMuted' />
          <Text variant='label' color='textMuted' className='shrink font-normal'>
            {t('form.privacy')}
          </Text>
        </View>
      </FormScrollView>
      {discardDialog}
    </Screen>
  )
}
