import type { ReactElement } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useDiscardGuard } from '@/components/common/discard-guard'
import { FormScrollView } from '@/components/common/form-scroll-view'
import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { Button } from '@/components/ui/button'
import { FieldError } from '@/components/ui/field'
import { GroupGap } from '@/components/ui/separator'
import { showToast } from '@/components/ui/toast'
import { useErrorMessage } from '@/hooks/use-error-message'
import { useRecordForm } from '@/hooks/use-record-form'

import { useSaveAutomation } from '../queries/use-mutations'
import type { Automation, AutomationRule } from '../schemas/automation.schema'
import { automationFormSchema, type AutomationFormValues, MAX_NAME_LENGTH } from '../schemas/automation-form.schema'
import { ActionFields } from './action-fields'
import { DeleteAutomationButton } from './delete-automation-button'
import { RuleTextField } from './rule-fields'
import { TriggerFields } from './trigger-fields'

interface AutomationFormProps {
  /** Undefined for a new rule. */
  automation?: Automation
  values: AutomationFormValues
}

export function AutomationForm({ automation, values }: AutomationFormProps): ReactElement {
  const { t } = useTranslation(['automations', 'common'])
  const getErrorMessage = useErrorMessage()
  const mutation = useSaveAutomation()
  const { form, uneditedOutput } = useRecordForm(automationFormSchema, values)
  const { control, handleSubmit } = form
  const formState = useFormState({ control })
  const { discardDialog, leaveScreen } = useDiscardGuard(formState.isDirty)
  const hasInvalidField = Object.keys(formState.errors).length > 0

  function saveRule(rule: AutomationRule): void {
    const edit = {
      original: automation && { ...automation, ...uneditedOutput },
      edited: { ...rule, enabled: automation?.enabled ?? true }
    }
    mutation.mutate(edit, {
      onSuccess: ({ id }) => {
        showToast({ message: t(automation && automation.id !== id ? 'common:savedAsNew' : 'form.saved') })
        leaveScreen()
      }
    })
  }

  const deleteButton = automation && <DeleteAutomationButton automation={automation} onDeleted={leaveScreen} />
  const footer = (
    <View className='gap-3'>
      {/* On a small phone the invalid field may be scrolled out of view. */}
      {hasInvalidField && <FieldError message={t('form.invalid')} />}
      {mutation.isError && <FieldError message={getErrorMessage(mutation.error)} />}
      <Button
        label={t('common:actions.save')}
        isLoading={mutation.isPending}
        onPress={() => void handleSubmit(saveRule)()}
      />
    </View>
  )

  return (
    <Screen header={<Header hasBackButton title={t(automation ? 'editRule' : 'newRule')} actions={deleteButton} />}>
      <FormScrollView footer={footer} className='gap-0 p-0'>
        <View className='p-4'>
          <RuleTextField
            control={control}
            name='name'
            label={t('form.name')}
            placeholder={t('form.namePlaceholder')}
            maxLength={MAX_NAME_LENGTH}
          />
        </View>
        <GroupGap />
        <View className='gap-4 p-4'>
          <TriggerFields control={control} />
        </View>
        <GroupGap />
        <View className='gap-4 p-4'>
          <ActionFields control={control} />
        </View>
      </FormScrollView>
      {discardDialog}
    </Screen>
  )
}
