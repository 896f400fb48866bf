import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { QueryContent } from '@/components/common/query-content'
import { Screen } from '@/components/common/screen'
import { ListSkeleton } from '@/components/ui/skeleton'
import { useAccountClient } from '@/context/account-client-context'
import { useCachedChats } from '@/features/chats/queries/use-queries'
import { getContactOptions } from '@/features/contacts/queries/options'
import { TemplateList } from '@/features/templates/components/template-list'
import { useTemplates } from '@/features/templates/queries/use-queries'
import { useRefreshControl } from '@/hooks/use-refresh-control'
import { reportError } from '@/lib/error-reporter'
import type { RootScreenProps } from '@/types/navigation'

import { TemplateStepHeader } from '../components/template-step-header'

export function TemplatePickerScreen({ navigation, route }: RootScreenProps<'TemplatePicker'>): ReactElement {
  const { t } = useTranslation('templates')
  const chat = useCachedChats().find(({ id }) => id === route.params.chatId)
  const { contactId } = route.params
  const contactQuery = useQuery({
    ...getContactOptions(useAccountClient(), contactId ?? ''),
    enabled: contactId !== undefined
  })
  const templatesQuery = useTemplates()
  const refreshTemplates = (): Promise<unknown> => templatesQuery.refetch({ throwOnError: true })
  const refreshControl = useRefreshControl(refreshTemplates)

  return (
    <Screen header={<TemplateStepHeader title={t('picker.title')} step={1} />}>
      <QueryContent query={templatesQuery} skeleton={<ListSkeleton avatarSize={36} hasTags />}>
        {(templates) =>
          templates.length === 0 ? (
            <EmptyState
              icon='reader-outline'
              title={t('picker.emptyTitle')}
              message={t('picker.emptyMessage')}
              action={{
                label: t('picker.refresh'),
                isLoading: templatesQuery.isFetching,
                onPress: () => void refreshTemplates().catch(reportError)
              }}
            />
          ) : (
            <TemplateList
              templates={templates}
              recipient={chat?.contact ?? contactQuery.data}
              chatLanguage={chat?.language ?? null}
              refreshControl={refreshControl}
              onSelect={(template) => navigation.navigate('TemplateForm', { ...route.params, templateId: template.id })}
            />
          )
        }
      </QueryContent>
    </Screen>
  )
}
