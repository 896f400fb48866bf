import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import type { RootScreenProps } from '@/types/navigation'

import { AutomationForm } from '../components/automation-form'
import { useAutomations } from '../queries/use-queries'
import { getAutomationFormValues, NEW_AUTOMATION_VALUES } from '../schemas/automation-form.schema'

export function AutomationFormScreen({ route, navigation }: RootScreenProps<'AutomationForm'>): ReactElement {
  const { automationId } = route.params
  const { t } = useTranslation('automations')
  const { data: automations } = useAutomations()
  // The list has loaded the rule. It is read once, so a refetch cannot replace the form while it is being edited.
  const [automation] = useState(automations?.find(({ id }) => id === automationId))
  if (automationId === undefined) return <AutomationForm defaultValues={NEW_AUTOMATION_VALUES} />

  const defaultValues = automation && getAutomationFormValues(automation)
  if (defaultValues) return <AutomationForm automation={automation} defaultValues={defaultValues} />

  return (
    <Screen header={<Header hasBackButton title={t('editRule')} />}>
      <EmptyState
        icon='globe-outline'
        title={t('unsupported.title')}
        message={t('unsupported.message')}
        action={{ label: t('unsupported.action'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  )
}
