import { millisecondsInSecond } from 'date-fns/constants'
import { useTranslation } from 'react-i18next'

import type { AssigneeWorkload } from '@/features/chats/schemas/workload.schema'
import { useClock } from '@/hooks/use-clock'
import { useClockOffsetMs } from '@/hooks/use-clock-offset'
import { useFormatter } from '@/hooks/use-formatter'

import { truncateDuration } from '../utils/truncate-duration'

/** Returns the time since `waitingSince` by the site's clock, such as "14h"; null for null. */
export function useWaitText(waitingSince: string | null): string | null {
  const { formatDuration } = useFormatter()
  const clockOffsetMs = useClockOffsetMs()
  return useClock((nowMs) =>
    waitingSince === null ? null : formatDuration(truncateDuration(nowMs + clockOffsetMs - Date.parse(waitingSince)))
  )
}

export function useReplyTimeText(responseSeconds: number | null): string | null {
  const { formatDuration } = useFormatter()
  return responseSeconds === null ? null : formatDuration(truncateDuration(responseSeconds * millisecondsInSecond))
}

/** Returns "4 waiting · longest 2h · replies in 14m", without the parts that have no value. */
export function useWorkloadText({ waitingCount, oldestWaitingAt, responseSeconds }: AssigneeWorkload): string {
  const { t } = useTranslation(['team', 'common'])
  const { formatNumber } = useFormatter()
  const waitText = useWaitText(oldestWaitingAt)
  const replyTimeText = useReplyTimeText(responseSeconds)

  const parts = [
    waitingCount === 0 ? t('row.noneWaiting') : t('row.waiting', { number: formatNumber(waitingCount) }),
    waitText && t('row.longest', { duration: waitText }),
    replyTimeText && t('row.repliesIn', { duration: replyTimeText })
  ]
  return parts.filter(Boolean).join(t('common:detailSeparator'))
}
