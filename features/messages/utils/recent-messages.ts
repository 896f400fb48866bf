import type { Message, MessagePage, StatusUpdate } from '../schemas/message.schema'
import { mergeMessages, mergeDeliveryStatus } from './merge-messages'

/**
 * A chat's newest page plus everything that has arrived since. It is kept apart from the fetched pages, so a fetch
 * cannot overwrite an event that arrived while it was in flight.
 */
export interface RecentMessages {
  /** Oldest first. */
  messages: Message[]
  /** By message ID. An update may precede its message or refer to one in an older page. */
  statusUpdates: ReadonlyMap<string, StatusUpdate>
}

export function addStatusUpdate(recent: RecentMessages, update: StatusUpdate): RecentMessages {
  const highestUpdate = mergeDeliveryStatus(update, recent.statusUpdates.get(update.messageId))
  return { ...recent, statusUpdates: new Map(recent.statusUpdates).set(update.messageId, highestUpdate) }
}

export function applyStatusUpdates({ messages, statusUpdates }: RecentMessages): Message[] {
  return messages.map((message) => mergeDeliveryStatus(message, statusUpdates.get(message.id)))
}

/** Replaces the messages known before the request (`staleIds`) with `page`, since a gap may separate the two. */
export function applyNewestPage(recent: RecentMessages, page: MessagePage, staleIds: Set<string>): RecentMessages {
  const pageIds = new Set(page.items.map(({ id }) => id))
  const retainedMessages = recent.messages.filter(({ id }) => pageIds.has(id) || !staleIds.has(id))
  return { ...recent, messages: mergeMessages([...page.items].reverse(), retainedMessages) }
}

/** Combines fetched `pages` (newest first) with the recent messages in their range. Returns oldest first. */
export function combineMessages(pages: MessagePage[], recent: RecentMessages): Message[] {
  const fetchedMessages = pages.flatMap((page) => page.items).reverse()
  const rangeStart = pages.at(-1)?.nextCursor ? fetchedMessages[0]?.createdAt : undefined
  const rangeEnd = pages[0]?.previousCursor ? fetchedMessages.at(-1)?.createdAt : undefined

  function isInRange({ createdAt }: Message): boolean {
    return (rangeStart === undefined || createdAt >= rangeStart) && (rangeEnd === undefined || createdAt <= rangeEnd)
  }

  const liveMessages = recent.messages.filter((message) => message.type === 'reaction' || isInRange(message))
  return applyStatusUpdates({ ...recent, messages: mergeMessages(fetchedMessages, liveMessages) })
}
