import { millisecondsInMinute } from 'date-fns/constants'
import { isSameDay } from 'date-fns/isSameDay'

import { isTeamOnly } from '@/features/messages/utils/message-audience'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import type { TimelineItem } from '@/features/outbox/utils/timeline'

const MAX_GROUP_INTERVAL_MS = 5 * millisecondsInMinute

export interface RowGrouping {
  isFirstOfDay: boolean
  isFirstInGroup: boolean
}

/** Compares `message` with the item above it. The date is repeated after a gap, which may span any number of days. */
export function getRowGrouping(message: TimelineMessage, previousItem: TimelineItem | undefined): RowGrouping {
  if (previousItem === undefined || previousItem.type === 'gap') return { isFirstOfDay: true, isFirstInGroup: true }

  const isFirstOfDay = !isSameDay(previousItem.createdAt, message.createdAt)
  return { isFirstOfDay, isFirstInGroup: isFirstOfDay || !isSameGroup(previousItem, message) }
}

function isSameGroup(previousMessage: TimelineMessage, message: TimelineMessage): boolean {
  return (
    !isTeamOnly(previousMessage) &&
    !isTeamOnly(message) &&
    previousMessage.direction === message.direction &&
    previousMessage.authorId === message.authorId &&
    Date.parse(message.createdAt) - Date.parse(previousMessage.createdAt) <= MAX_GROUP_INTERVAL_MS
  )
}
