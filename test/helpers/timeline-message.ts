import { type Message, messageSchema } from '@/features/messages/schemas/message.schema'
import { getTimelineMessage } from '@/features/messages/utils/timeline-message'

const DEFAULT_FIELDS = {
  id: 'message-1',
  chatId: 'chat-1',
  direction: 'in',
  type: 'text',
  status: 'read',
  createdAt: '2026-05-04T09:00:00.000Z'
}

export function createTimelineMessage(fields: Partial<Message>) {
  return getTimelineMessage(messageSchema.parse({ ...DEFAULT_FIELDS, ...fields }))
}
