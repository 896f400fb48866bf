import { createMessage, createTimestamp, getIds } from '@/test/helpers/records'

import type { Message, MessagePage, MessageStatus } from '../schemas/message.schema'
import { addStatusUpdate, applyNewestPage, combineMessages } from './recent-messages'

function createMessageAt(minute: number, fields: Partial<Message> = {}) {
  return createMessage({ id: String(minute), createdAt: createTimestamp(minute), ...fields })
}

function createRecent(...messages: Message[]) {
  return { messages, statusUpdates: new Map() }
}

function createPage(items: Message[], cursors: Partial<MessagePage> = {}): MessagePage {
  return { items, nextCursor: null, previousCursor: null, ...cursors }
}

function createUpdate(status: MessageStatus) {
  return { chatId: 'chat-1', messageId: '1', status, clientMessageId: null, errorCode: null }
}

describe('applyNewestPage', () => {
  it('keeps a message that arrived during the request', () => {
    const recent = applyNewestPage(createRecent(createMessageAt(2)), createPage([createMessageAt(1)]), new Set())

    expect(getIds(recent.messages)).toEqual(['1', '2'])
  })

  it('drops stored messages that a gap may separate from the page', () => {
    const recent = applyNewestPage(createRecent(createMessageAt(1)), createPage([createMessageAt(90)]), new Set(['1']))

    expect(getIds(recent.messages)).toEqual(['90'])
  })

  it('keeps a status that is higher than the one in the page', () => {
    const stored = createRecent(createMessageAt(1, { status: 'read' }))

    const recent = applyNewestPage(stored, createPage([createMessageAt(1, { status: 'sent' })]), new Set(['1']))

    expect(recent.messages[0]?.status).toBe('read')
  })
})

describe('combineMessages', () => {
  it("keeps the site's order for messages of the same second", () => {
    const page = createPage([createMessage({ id: 'a' }), createMessage({ id: 'c' }), createMessage({ id: 'b' })])

    expect(getIds(combineMessages([page], createRecent()))).toEqual(['b', 'c', 'a'])
  })

  it('leaves out recent messages while newer pages are not loaded', () => {
    const page = createPage([createMessageAt(1)], { previousCursor: 'newer' })

    expect(getIds(combineMessages([page], createRecent(createMessageAt(90))))).toEqual(['1'])
  })

  it('applies the highest status update to a message of an older page', () => {
    const recent = addStatusUpdate(addStatusUpdate(createRecent(), createUpdate('read')), createUpdate('delivered'))

    expect(combineMessages([createPage([createMessageAt(1)])], recent)[0]?.status).toBe('read')
  })
})
