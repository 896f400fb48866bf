import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { useClock } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'
import type { ProblemCause } from '@/lib/diagnostics/problem'
import type { LogEntry, ProblemLog } from '@/lib/diagnostics/problem-log'

/** The plugin's refusals, such as a closed reply window, are ordinary answers. Only the report lists them. */
function isFault(entry: LogEntry): entry is LogEntry & { cause: Exclude<ProblemCause, 'plugin_refused'> } {
  return entry.cause !== 'plugin_refused'
}

/** The latest fault in plain words, with whom to ask for what. */
export function LastProblem({ problemLog }: { problemLog: ProblemLog }): ReactElement {
  const { t } = useTranslation('connection')
  const { formatDateTime } = useFormatter()
  const entry = useStore(problemLog.entries, (entries) => entries.find(isFault))
  const contentLoss = useStore(problemLog.contentLoss)
  const time = useClock((nowMs) => (entry ? formatDateTime(entry.lastAt, nowMs) : null))

  useEffect(() => {
    if (contentLoss === 'unseen') problemLog.contentLoss.setState('seen')
  }, [contentLoss, problemLog])

  if (!entry) {
    return (
      <ListGroup title={t('lastProblem')}>
        <ListRow icon='checkmark' iconTone='success' title={t('noProblem')} />
      </ListGroup>
    )
  }

  return (
    <ListGroup title={t('lastProblem')}>
      <ListRow icon='warning-outline' iconTone='warning' title={t(`problems.${entry.cause}.title`)} subtitle={time} />
      <ListRow
        icon='help-buoy-outline'
        title={t('whatToDo')}
        subtitle={t(`problems.${entry.cause}.advice`, { field: entry.field })}
        className='items-start py-3'
      />
    </ListGroup>
  )
}
