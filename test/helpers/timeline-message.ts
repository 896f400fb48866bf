import type { Message } from '@/features/messages/schemas/message.schema'
import { getTimelineMessage } from '@/features/messages/utils/timeline-message'

import { createMessage } from './records'

export function createTimelineMessage(fields: Partial<Message>) {
  return getTimelineMessage(createMessage(fields))
}
