import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { ErrorState } from '@/components/common/error-state'
import type { Timeline } from '@/features/outbox/hooks/use-timeline'

import { HistorySkeleton } from './history-skeleton'

interface HistoryPlaceholderProps {
  timeline: Timeline
  contactName: string
}

/** Shown in the list's position while `timeline` has no message. */
export function HistoryPlaceholder({ timeline, contactName }: HistoryPlaceholderProps): ReactElement {
  const { t } = useTranslation('conversation')
  if (timeline.isRefreshing) return <HistorySkeleton />
  if (timeline.error) return <ErrorState error={timeline.error} onRetry={timeline.retryRefresh} />
  return (
    <EmptyState
      icon='chatbubble-outline'
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage', { name: contactName })}
    />
  )
}
