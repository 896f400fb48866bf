import assert from 'node:assert/strict'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { MessageStatus } from '@/features/messages/schemas/message.schema'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import type { OutboxEntry } from '@/features/outbox/schemas/outbox.schema'

import { STORED_MESSAGE_COUNT } from './message-pages'
import { SITE_STATUS_ORDER, type SiteModel } from './site-model'

interface Reply {
  chatId: string
  body: string
  /** False if the app crashed before it confirmed that the reply was queued. */
  isQueued: boolean
  /** The status codes with which the site has answered without storing the reply. */
  errorStatusCodes: number[]
  /** The replies that the user had left failed when they wrote this one. */
  skippedBodies: unknown[]
  /** A cache reset may drop the phone's copy of a reply that the site has. */
  precedesCacheReset: boolean
}

function isRefused({ errorStatusCodes }: Reply) {
  return errorStatusCodes.includes(422)
}

function listBodies(messages: { body: string | null }[]) {
  return messages.map(({ body }) => body)
}

/** Remembers what the user has sent and seen, and throws when a later state contradicts it. */
export function createDeliveryChecker(site: SiteModel, hasArrivedOutOfOrder: (messageId: string) => boolean) {
  const replies: Reply[] = []
  const shownStatuses = new Map<string, MessageStatus>()

  function assertStatusNotLower(key: string, status: MessageStatus) {
    const shownStatus = shownStatuses.get(key) ?? 'pending'
    const isLower = SITE_STATUS_ORDER.indexOf(status) < SITE_STATUS_ORDER.indexOf(shownStatus)
    assert(!isLower, `Status of ${key} moved backwards from ${shownStatus} to ${status}`)
    shownStatuses.set(key, status)
  }

  function getQueuedReplies(chatId: string) {
    return replies.filter((reply) => reply.chatId === chatId && reply.isQueued)
  }

  /** Until a page lists them, only the order of arrival sorts the messages of one second. */
  function hasKnownPosition({ chatId, body }: Reply) {
    const messages = site.getMessages(chatId)
    const message = messages.find((other) => other.body === body)
    if (!message || !hasArrivedOutOfOrder(message.id)) return true
    return messages.every((other) => other === message || other.createdAt !== message.createdAt)
  }

  /** Checks that `bodies` holds each of `queuedReplies` once, and `orderedReplies` in the order of sending. */
  function assertReplies(
    location: string,
    queuedReplies: Reply[],
    bodies: (string | null)[],
    orderedReplies = queuedReplies
  ) {
    const description = `${location}: ${bodies.join(', ')}`

    assert(new Set(bodies).size === bodies.length, `Duplicate message in the ${description}`)
    for (const { body } of queuedReplies) assert(bodies.includes(body), `${body} is missing from the ${description}`)
    for (const [index, reply] of orderedReplies.entries()) {
      for (const earlierReply of orderedReplies.slice(0, index)) {
        const mayOvertake = isRefused(earlierReply) || reply.skippedBodies.includes(earlierReply.body)
        const isOrdered = bodies.indexOf(earlierReply.body) < bodies.indexOf(reply.body)
        assert(isOrdered || mayOvertake, `${reply.body} overtook ${earlierReply.body} in the ${description}`)
      }
    }
  }

  return {
    assertSiteReplies: (chatId: string) =>
      assertReplies(`site of ${chatId}`, getQueuedReplies(chatId), listBodies(site.getMessages(chatId))),
    /** A reply may be absent if the site has it and the phone has dropped it: by a cache reset, or past the storage limit. */
    assertScreenReplies(chatId: string, messages: (Pick<TimelineMessage, 'body'> & Partial<TimelineMessage>)[]) {
      const bodies = listBodies(messages)
      const siteBodies = listBodies(site.getMessages(chatId))
      const lastLoadedIndex = siteBodies.findLastIndex((body) => bodies.includes(body))
      const expectedReplies = getQueuedReplies(chatId).filter(({ body, precedesCacheReset }) => {
        if (bodies.includes(body) || !siteBodies.includes(body)) return true
        return !precedesCacheReset && siteBodies.indexOf(body) > lastLoadedIndex - STORED_MESSAGE_COUNT
      })
      // A failed entry is sorted by its time, and pending ones come last.
      const failedBodies = listBodies(
        messages.filter(({ status, outboxEntryId }) => status === 'failed' && outboxEntryId)
      )
      const orderedReplies = expectedReplies.filter(
        (reply) => hasKnownPosition(reply) && !failedBodies.includes(reply.body)
      )
      assertReplies(`screen of ${chatId}`, expectedReplies, bodies, orderedReplies)
    },
    recordCacheReset() {
      replies.forEach((reply) => (reply.precedesCacheReset = true))
      shownStatuses.clear()
    },
    /** The cache is written in batches, so a crash may lose its last second until the next fetch. */
    clearShownStatuses: () => shownStatuses.clear(),
    createReply(chatId: string, entries: OutboxEntry[]) {
      const reply: Reply = {
        chatId,
        body: `reply ${replies.length}`,
        isQueued: false,
        errorStatusCodes: [],
        skippedBodies: entries.filter(({ failureReason }) => failureReason).map(({ content }) => content.body),
        precedesCacheReset: false
      }
      replies.push(reply)
      return reply
    },
    recordError(body: string, statusCode: number) {
      replies.find((reply) => reply.body === body)?.errorStatusCodes.push(statusCode)
    },
    /** An entry may fail only after a refusal, after three 500s, or together with such an entry. */
    assertFailureCauses(entries: OutboxEntry[]) {
      for (const { content, failureReason } of entries) {
        const reply = replies.find(({ body }) => body === content.body)
        if (!reply || failureReason === null || failureReason === 'earlier_failed') continue
        const siteErrorCount = reply.errorStatusCodes.filter((statusCode) => statusCode === 500).length
        assert(isRefused(reply) || siteErrorCount >= 3, `${reply.body} failed after [${reply.errorStatusCodes}]`)
      }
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
