import { applyNewestPage, EMPTY_HISTORY } from '@/features/messages/utils/chat-history'
import { createChat, createMessage, createTimestamp } from '@/test/helpers/records'

import type { OutboxEntry } from '../schemas/outbox.schema'
import { buildTimeline, createResendMessage } from './timeline'

function createEntry(id: string, minute: number, fields: Partial<OutboxEntry> = {}): OutboxEntry {
  const content = { type: 'text', body: id } as const
  return {
    id,
    chatId: 'chat-1',
    sequence: 0,
    content,
    preview: {},
    attachment: null,
    draftId: null,
    queuedAt: createTimestamp(minute),
    failureReason: null,
    ...fields
  }
}

function getTimelineKeys(messages, entries) {
  const page = { items: [...messages].reverse(), nextCursor: null, previousCursor: null }
  const history = applyNewestPage(EMPTY_HISTORY, page, null)
  const sources = {
    chat: createChat(),
    history,
    connectionId: null,
    entries,
    dismissedMessageIds: new Map(),
    userId: 'me'
  }
  return buildTimeline(sources).items.map(({ key }) => key)
}

it('shows one bubble for an entry and its echo', () => {
  expect(getTimelineKeys([createMessage({ clientMessageId: 'reply' })], [createEntry('reply', 0)])).toEqual(['reply'])
})

it('keeps the send order of pending entries after the clock is set back', () => {
  expect(getTimelineKeys([], [createEntry('first', 9), createEntry('second', 1)])).toEqual(['first', 'second'])
})

it('puts a later message between a failed entry and a pending one', () => {
  const entries = [createEntry('failed', 1, { failureReason: 'site_error' }), createEntry('pending', 2)]

  const keys = getTimelineKeys([createMessage({ id: 'inbound', createdAt: createTimestamp(5) })], entries)

  expect(keys).toEqual(['failed', 'inbound', 'pending'])
})

it('hides an undelivered message that a teammate has sent again', () => {
  const undelivered = createMessage({ direction: 'out', status: 'failed' })
  const { clientMessageId } = createResendMessage(undelivered)

  const keys = getTimelineKeys([undelivered, createMessage({ id: 'message-2', clientMessageId })], [])

  expect(keys).toEqual(['resend-message-1'])
})
