import { millisecondsInMinute } from 'date-fns/constants'
import { isSameDay } from 'date-fns/isSameDay'

import type { TimelineMessage } from '@/features/messages/utils/timeline-message'

const MAX_GROUP_GAP_MS = 5 * millisecondsInMinute

export interface MessageRowData {
  message: TimelineMessage
  isFirstOfDay: boolean
  isFirstInGroup: boolean
}

/**
 * Returns one row per message. While `hasOlderMessages`, the first message gets no day separator: its day may continue
 * on the next page, and removing the separator then would shift the list.
 */
export function createMessageRows(messages: TimelineMessage[], hasOlderMessages: boolean): MessageRowData[] {
  return messages.map((message, index) => {
    const previousMessage = messages[index - 1]
    if (previousMessage === undefined) return { message, isFirstOfDay: !hasOlderMessages, isFirstInGroup: true }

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
