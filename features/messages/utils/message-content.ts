import type { ContactCard, Order } from '../schemas/content.schema'
import type { Message } from '../schemas/message.schema'

/** A quote and a chat's last message have none of these fields. */
export type StructuredContent = Partial<
  Pick<Message, 'contactCard' | 'contactCards' | 'location' | 'order' | 'formReply' | 'referral' | 'isForwarded'>
>

export function getContactCards({ contactCard, contactCards = [] }: StructuredContent): ContactCard[] {
  return contactCards.length === 0 && contactCard ? [contactCard] : contactCards
}

export function countOrderItems({ items }: Order): number {
  return items.reduce((count, { quantity }) => count + quantity, 0)
}

/** Returns null if an item has no price. */
export function getOrderTotal({ items }: Order): number | null {
  if (items.some(({ unitPrice }) => unitPrice === null)) return null
  return items.reduce((total, { quantity, unitPrice }) => total + quantity * (unitPrice ?? 0), 0)
}

function getOrderLines({ items, currency }: Order): string[] {
  return items.map(({ quantity, name, unitPrice }) =>
    unitPrice === null ? `${quantity} × ${name}` : `${quantity} × ${name} @ ${unitPrice} ${currency ?? ''}`.trim()
  )
}

/** Returns the contacts, location, order or form of a message as lines of text, for Copy and for AI transcripts. */
export function getContentLines(content: StructuredContent): string[] {
  const { location, order, formReply } = content
  const lines = [
    ...getContactCards(content).flatMap(({ name, phone, details }) => [name, phone, details]),
    ...(location ? [location.name, location.address, `${location.latitude}, ${location.longitude}`] : []),
    ...(order ? getOrderLines(order) : []),
    ...(formReply?.fields.map(({ label, value }) => value && `${label}: ${value}`) ?? [])
  ]
  return lines.flatMap((line) => line || [])
}
