import type { MessagePreview, MessageType } from '../schemas/message.schema'

const AUDIENCES: Record<MessageType, 'customer' | 'team'> = {
  text: 'customer',
  image: 'customer',
  video: 'customer',
  file: 'customer',
  audio: 'customer',
  template: 'customer',
  reaction: 'customer',
  location: 'customer',
  contact: 'customer',
  sticker: 'customer',
  order: 'customer',
  form_reply: 'customer',
  unknown: 'customer',
  note: 'team',
  event: 'team'
}

/** Whether the customer never sees the message. Such a message is no reply, although its direction is `out`. */
export function isTeamOnly({ type }: Pick<MessagePreview, 'type'>): boolean {
  return AUDIENCES[type] === 'team'
}
