import { useNavigation } from '@react-navigation/native'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { QueryFallback } from '@/components/common/query-content'
import type { Template } from '@/features/templates/schemas/template.schema'

import { FormSkeleton } from './form-skeleton'

/** What a screen shows while its template is loading, has failed to load, or is no longer listed. */
export function TemplatePlaceholder({ query }: { query: UseQueryResult<Template[]> }): ReactElement {
  const { t } = useTranslation('templates')
  const navigation = useNavigation()
  if (!query.data) return <QueryFallback query={query} skeleton={<FormSkeleton />} />

  return (
    <EmptyState
      icon='reader-outline'
      tone='expired'
      title={t('form.unavailableTitle')}
      message={t('form.unavailableMessage')}
      action={{ label: t('form.chooseAnother'), onPress: () => navigation.goBack() }}
    />
  )
}
