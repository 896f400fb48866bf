import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { useLastDefined } from '@/hooks/use-last-defined'
import type { RootScreenProps } from '@/types/navigation'

import { AutomationForm } from '../components/automation-form'
import { useAutomations } from '../queries/use-queries'
import { getAutomationFormValues, NEW_AUTOMATION_VALUES } from '../schemas/automation-form.schema'

export function AutomationFormScreen({ route, navigation }: RootScreenProps<'AutomationForm'>): ReactElement {
  const { automationId } = route.params
  const { t } = useTranslation('automations')
  const automation = useLastDefined(useAutomations().data?.find(({ id }) => id === automationId))
  if (automationId === undefined) return <AutomationForm values={NEW_AUTOMATION_VALUES} />

  const values = automation && getAutomationFormValues(automation)
  if (values) return <AutomationForm automation={automation} values={values} />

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
