import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { Header } from '@/components/common/header'
import { QueryContent } from '@/components/common/query-content'
import { Screen } from '@/components/common/screen'
import { ListSkeleton } from '@/components/ui/skeleton'
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus'

import { ActivityList } from '../components/activity-list'
import { ActorFilter } from '../components/actor-filter'
import { useActivityEvents } from '../queries/use-queries'

export function ActivityLogScreen(): ReactElement {
  const { t } = useTranslation('activity-log')
  const [actorId, setActorId] = useState<string | null>(null)
  const query = useActivityEvents(actorId)
  // The user may have acted in a chat that was opened from a row.
  useRefetchOnFocus(query.refetch, query.isStale)

  const emptyState = (
    <EmptyState
      icon='list-outline'
      title={t('empty.title')}
      message={actorId === null ? t('empty.teamMessage') : t('empty.memberMessage')}
      action={actorId === null ? undefined : { label: t('empty.showEveryone'), onPress: () => setActorId(null) }}
    />
  )

  return (
    <Screen header={<Header hasBackButton title={t('title')} />}>
      <ActorFilter actorId={actorId} onChange={setActorId} />
      <QueryContent query={query} skeleton={<ListSkeleton avatarSize={40} rowCount={10} />}>
        {(events) => (events.length === 0 ? emptyState : <ActivityList key={actorId} events={events} query={query} />)}
      </QueryContent>
    </Screen>
  )
}
