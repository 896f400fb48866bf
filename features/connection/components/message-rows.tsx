import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { useAccounts, useActiveAccount } from '@/features/accounts/hooks/use-accounts'
import { useClock } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'

import { useSiteStatus } from '../hooks/use-connection'
import { countReplies, type Connection } from '../utils/connection'

const MODE_TONES = { live: 'success', polling: 'warning', inactive: 'action', stopped: 'expired' } as const

function useUpdateMode(connection: Connection): keyof typeof MODE_TONES {
  const { accountId } = connection.client
  const isActive = useActiveAccount().id === accountId
  const isPaused = useAccounts().some(({ id, pausedAt }) => id === accountId && pausedAt !== undefined)
  const isLive = useStore(connection.sync.state, (state) => state.isLive)
  const status = useSiteStatus(connection)

  if (isPaused) return 'stopped'
  if (isLive) return 'live'
  if (status === 'offline' || status === 'failing') return 'stopped'
  return isActive ? 'polling' : 'inactive'
}

/** How messages arrive, and what waits to be sent. */
export function MessageRows({ connection }: { connection: Connection }): ReactElement {
  const { t } = useTranslation('connection')
  const { formatDateTime, formatNumber } = useFormatter()
  const { sync, outbox } = connection
  const mode = useUpdateMode(connection)
  const lastSyncedAt = useStore(sync.state, (state) => state.lastSyncedAt)
  const syncTime = useClock((nowMs) => lastSyncedAt && formatDateTime(lastSyncedAt, nowMs))
  const { queuedCount, failedCount } = useStore(
    outbox.entries,
    useShallow(() => countReplies(outbox))
  )

  return (
    <ListGroup title={t('messages')}>
      <ListRow
        icon='flash-outline'
        iconTone={MODE_TONES[mode]}
        title={t(`updates.${mode}.title`)}
        subtitle={t(`updates.${mode}.message`)}
      />
      <ListRow icon='sync-outline' title={t('lastSync')} value={syncTime ?? t('notYet')} />
      <ListRow
        icon='paper-plane-outline'
        title={t('queued')}
        value={queuedCount === 0 ? t('none') : formatNumber(queuedCount)}
      />
      {failedCount > 0 && (
        <ListRow icon='alert-circle-outline' iconTone='danger' title={t('failed')} value={formatNumber(failedCount)} />
      )}
    </ListGroup>
  )
}
