import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { Header } from '@/components/common/header'
import { QueryContent } from '@/components/common/query-content'
import { Screen } from '@/components/common/screen'
import { ScreenScrollView } from '@/components/common/screen-scroll-view'
import { IconButton } from '@/components/ui/icon-button'
import { ListGroup } from '@/components/ui/list-group'
import { ListSkeleton } from '@/components/ui/skeleton'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { useRefreshControl } from '@/hooks/use-refresh-control'
import type { RootScreenProps } from '@/types/navigation'

import { AutomationRow } from '../components/automation-row'
import { useAutomations } from '../queries/use-queries'
import type { Automation } from '../schemas/automation.schema'

export function AutomationsScreen({ navigation }: RootScreenProps<'Automations'>): ReactElement {
  const { t } = useTranslation('automations')
  const canEdit = usePermission('editAutomations')
  const query = useAutomations()
  const refreshControl = useRefreshControl(() => query.refetch({ throwOnError: true }))
  const addAction = { label: t('newRule'), onPress: () => navigation.navigate('AutomationForm', {}) }

  function renderAutomations(automations: Automation[]): ReactElement {
    if (automations.length === 0) {
      return (
        <EmptyState
          icon='git-branch-outline'
          title={t('empty.title')}
          message={t(canEdit ? 'empty.message' : 'empty.readOnlyMessage')}
          action={canEdit ? addAction : undefined}
        />
      )
    }

    const counts = { enabledCount: automations.filter(({ enabled }) => enabled).length, totalCount: automations.length }
    return (
      <ScreenScrollView refreshControl={refreshControl}>
        <ListGroup title={t(canEdit ? 'summary' : 'readOnlySummary', counts)} separatorClassName='ms-4'>
          {automations.map((automation) => (
            <AutomationRow key={automation.id} automation={automation} canEdit={canEdit} />
          ))}
        </ListGroup>
      </ScreenScrollView>
    )
  }

  return (
    <Screen
      background={query.data?.length ? 'surfaceGrouped' : 'surface'}
      header={
        <Header
          hasBackButton
          title={t('title')}
          actions={canEdit && <IconButton icon='add' iconSize={28} color='onHeader' {...addAction} />}
        />
      }
    >
      <QueryContent query={query} skeleton={<ListSkeleton avatarSize={0} rowCount={6} hasTags />}>
        {renderAutomations}
      </QueryContent>
    </Screen>
  )
}
