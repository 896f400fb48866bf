import { millisecondsInMinute } from 'date-fns/constants'
import { isSameDay } from 'date-fns/isSameDay'

import type { MessageGap } from '@/features/messages/utils/message-gaps'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import type { TimelineItem } from '@/features/outbox/utils/timeline'

const MAX_GROUP_GAP_MS = 5 * millisecondsInMinute

export interface MessageRowData {
  message: TimelineMessage
  isFirstOfDay: boolean
  isFirstInGroup: boolean
}

export type TimelineRow = MessageRowData | MessageGap

/**
 * Returns one row per item. The first message after a leading gap gets no day separator: its day may continue on the
 * next page, and removing the separator then would shift the list.
 */
export function createMessageRows(items: TimelineItem[]): TimelineRow[] {
  return items.map((message, index) => {
    if (message.type === 'gap') return message
    const previousMessage = items[index - 1]
    if (previousMessage === undefined) return { message, isFirstOfDay: true, isFirstInGroup: true }
    if (previousMessage.type === 'gap') return { message, isFirstOfDay: false, isFirstInGroup: true }

    const isFirstOfDay = !isSameDay(previousMessage.createdAt, message.createdAt)
    return { message, isFirstOfDay, isFirstInGroup: isFirstOfDay || !isSameGroup(previousMessage, message) }
  })
}

function isSameGroup(previousMessage: TimelineMessage, message: TimelineMessage): boolean {
  return (
    previousMessage.type !== 'note' &&
    message.type !== 'note' &&
    previousMessage.direction === message.direction &&
    previousMessage.authorId === message.authorId &&
    Date.parse(message.createdAt) - Date.parse(previousMessage.createdAt) <= MAX_GROUP_GAP_MS
  )
}
