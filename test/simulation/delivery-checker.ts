import assert from 'node:assert/strict'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { MessageStatus } from '@/features/messages/schemas/message.schema'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'

import { SITE_STATUS_ORDER } from './site-model'

interface Reply {
  chatId: string
  body: string
  /** False if the app crashed before it confirmed that the reply was queued. */
  isQueued: boolean
  /** A failed reply blocks no later one, so it may be overtaken. */
  hasFailed: boolean
}

/** Remembers what the user has sent and seen, and throws when a later state contradicts it. */
export function createDeliveryChecker() {
  const replies: Reply[] = []
  const shownStatuses = new Map<string, MessageStatus>()

  function assertStatusNotLower(key: string, status: MessageStatus) {
    const shownStatus = shownStatuses.get(key) ?? 'pending'
    const isLower = SITE_STATUS_ORDER.indexOf(status) < SITE_STATUS_ORDER.indexOf(shownStatus)
    assert(!isLower, `Status of ${key} moved backwards from ${shownStatus} to ${status}`)
    shownStatuses.set(key, status)
  }

  /** Checks that `messages` holds each of the chat's replies once, in the order of sending. */
  function assertReplies(location: string, chatId: string, messages: { body: string | null }[]) {
    const bodies = messages.map(({ body }) => body)
    const queuedReplies = replies.filter((reply) => reply.chatId === chatId && reply.isQueued)
    const indexes = queuedReplies.filter((reply) => !reply.hasFailed).map(({ body }) => bodies.indexOf(body))
    const description = `${location} of ${chatId}: ${bodies.join(', ')}`

    assert(new Set(bodies).size === bodies.length, `Duplicate message in the ${description}`)
    for (const { body } of queuedReplies) assert(bodies.includes(body), `${body} is missing from the ${description}`)
    const isOrdered = indexes.slice(1).every((messageIndex, previous) => messageIndex > indexes[previous])
    assert(isOrdered, `Replies are reordered in the ${description}`)
  }

  return {
    assertReplies,
    /** The cache is written in batches, so a crash may lose its last second until the next fetch. */
    clearShownStatuses: () => shownStatuses.clear(),
    createReply(chatId: string) {
      const reply = { chatId, body: `reply ${replies.length}`, isQueued: false, hasFailed: false }
      replies.push(reply)
      return reply
    },
    recordFailure(body: unknown) {
      replies.filter((reply) => reply.body === body).forEach((reply) => (reply.hasFailed = true))
    },
    assertBubbleStatuses(bubbles: TimelineMessage[]) {
      for (const { body, status, outboxEntryId } of bubbles) {
        assertStatusNotLower(`bubble "${body}"`, outboxEntryId === null ? status : 'pending')
      }
    },
    assertRowStatuses(chats: Chat[]) {
      for (const { lastMessage } of chats) {
        if (lastMessage) assertStatusNotLower(`row "${lastMessage.body}"`, lastMessage.status)
      }
    }
  }
}
