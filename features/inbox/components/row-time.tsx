import { millisecondsInHour } from 'date-fns/constants'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ListTime } from '@/components/common/list-time'
import { Text } from '@/components/ui/text'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { getWaitingHours } from '@/features/queue/utils/waiting-time'
import { useClock } from '@/hooks/use-clock'
import { useClockOffsetMs } from '@/hooks/use-clock-offset'
import { useFormatter } from '@/hooks/use-formatter'

/** The time of the chat's last message, or "Waiting 14h" once its customer has waited for an hour. */
export function RowTime({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('queue')
  const { formatDuration } = useFormatter()
  const clockOffsetMs = useClockOffsetMs()
  const waitingHours = useClock((nowMs) => getWaitingHours(chat, nowMs + clockOffsetMs))

  if (waitingHours === 0) {
    return <ListTime timestamp={chat.lastMessageAt} color={chat.unreadCount > 0 ? 'actionText' : 'textMuted'} />
  }
  return (
    <Text variant='label' color='actionText' className='max-w-[50%]'>
      {t('waiting', { duration: formatDuration(waitingHours * millisecondsInHour) })}
    </Text>
  )
}
