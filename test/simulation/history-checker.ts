import assert from 'node:assert/strict'

import type { TimelineItem } from '@/features/outbox/utils/timeline'

import type { ChatObserver } from '../helpers/chat-observer'
import type { Network } from './network'
import type { SiteMessage, SiteModel } from './site-model'

function joinBodies(messages: SiteMessage[]) {
  return messages.map(({ body }) => body).join(', ')
}

/** Compares an open chat with the site's messages, and throws if the chat hides one. */
export function createHistoryChecker(site: SiteModel, network: Network) {
  /** The app cannot detect an event that a later one has overtaken, so its message may be absent until a refresh. */
  function findMissingMessages(chat: ChatObserver, items: TimelineItem[], messages: SiteMessage[]) {
    const syncedRevision = chat.getHistory()?.lastRefresh?.syncedRevision ?? 0
    return messages
      .filter(({ id }) => !items.some((item) => item.type !== 'gap' && item.id === id))
      .filter(({ id, revision }) => !(network.isEventReordered(id) && revision > syncedRevision))
  }

  return {
    /** Checks that a gap row precedes each bubble whose previous message is not loaded. */
    assertNoHiddenMessage(chat: ChatObserver, items: TimelineItem[]) {
      const messages = site.getMessages(chat.chatId)
      let expectedIndex = 0
      for (const item of items) {
        if (item.type === 'gap') expectedIndex = Infinity
        if (item.type === 'gap' || item.outboxEntryId !== null) continue

        const index = messages.findIndex(({ id }) => id === item.id)
        const hiddenMessages = findMissingMessages(chat, items, messages.slice(expectedIndex, index))
          // The response to a reply can also overtake an event, which the connection then has to deliver.
          .filter(({ id }) => !(item.direction === 'out' && network.isEventQueued(id)))
        assert(hiddenMessages.length === 0, `No gap row for ${joinBodies(hiddenMessages)} before ${item.body}`)
        expectedIndex = index + 1
      }
    },
    /** Checks that every unread message up to `lastMessageId` is loaded. */
    assertReadMark(chat: ChatObserver, lastMessageId: string) {
      const lastMessage = site.getMessages(chat.chatId).find(({ id }) => id === lastMessageId)
      assert(lastMessage, `The read mark names ${lastMessageId}, which the site does not have`)
      const readMessages = site
        .getUnreadMessages(chat.chatId)
        .filter(({ revision }) => revision <= lastMessage.revision)
      const hiddenMessages = findMissingMessages(chat, chat.getTimeline().items, readMessages)
      assert(hiddenMessages.length === 0, `The read mark at ${lastMessage.body} passes ${joinBodies(hiddenMessages)}`)
    }
  }
}
