import { createChat, createMessage, createTimestamp, getIds } from '@/test/helpers/records'

import {
  applyMessage,
  applyNewestPage,
  applyPage,
  applyRefresh,
  applyStatus,
  EMPTY_HISTORY,
  findMessage
} from './chat-history'
import { isHistoryStale } from './history-freshness'
import { listHistoryItems } from './message-gaps'
import { trimRanges } from './message-ranges'
import { findReadMark, findUnreadMessages } from './unread-messages'

/** The ID of a message is the minute in which it was created. */
function createMessageAt(minute, fields = {}) {
  return createMessage({ id: String(minute), createdAt: createTimestamp(minute), ...fields })
}

function createPage(minutes, cursors = {}) {
  const items = minutes.map((minute) => createMessageAt(minute)).reverse()
  return { items, nextCursor: null, previousCursor: null, ...cursors }
}

/** Returns a history whose newest page was fetched at revision 1 on the connection "first". */
function createFetchedHistory(minutes, cursors = {}) {
  const history = applyNewestPage(EMPTY_HISTORY, createPage(minutes, cursors), 'first')
  return { ...history, lastRefresh: { syncedRevision: 1, connectionId: 'first', newestMessageAt: '' } }
}

function formatItems(history, { chat = createChat(), connectionId = null } = {}) {
  return listHistoryItems(history, chat, connectionId)
    .map((item) => (item.type === 'gap' ? 'gap' : item.id))
    .join(' ')
}

describe('a message', () => {
  it.each([
    ['extends the last range on the same connection', 5, 'first', 'gap 2 4 5'],
    ['starts a range on another connection', 5, 'second', 'gap 2 4 gap 5'],
    ['starts a range without a connection', 5, null, 'gap 2 4 gap 5'],
    ['joins the range that surrounds it', 3, null, 'gap 2 3 4'],
    ['starts a range before the loaded ones', 1, null, 'gap 1 gap 2 4'],
    ['starts a range if its event is older than the live range', 1, 'first', 'gap 1 gap 2 4']
  ])('%s', (_description, minute, connectionId, expectedItems) => {
    const history = createFetchedHistory([2, 4], { nextCursor: 'older' })

    expect(formatItems(applyMessage(history, createMessageAt(minute), connectionId))).toBe(expectedItems)
  })

  it('follows a gap in a chat that was never fetched', () => {
    expect(formatItems(applyMessage(EMPTY_HISTORY, createMessageAt(1), 'first'))).toBe('gap 1')
  })

  it('extends a chat that was empty', () => {
    expect(formatItems(applyMessage(createFetchedHistory([]), createMessageAt(1), 'first'))).toBe('1')
  })

  it('shows no gap before an accepted reply while the connection is open', () => {
    const history = applyMessage(createFetchedHistory([1]), createMessageAt(2, { direction: 'out' }), null)

    expect(formatItems(history, { connectionId: 'first' })).toBe('1 2')
  })

  it('follows a gap if a search found it before its event arrived', () => {
    const history = applyMessage(createFetchedHistory([1]), createMessageAt(3), null)

    expect(formatItems(history, { connectionId: 'first' })).toBe('1 gap 3')
  })

  it('replaces its earlier copy', () => {
    const history = applyMessage(createFetchedHistory([1]), createMessageAt(1, { body: '41 Oak Road' }), 'first')

    expect(findMessage(history, '1').body).toBe('41 Oak Road')
  })

  it('takes a status that arrived before it', () => {
    const history = applyStatus(EMPTY_HISTORY, { messageId: '1', status: 'read', errorCode: null })

    expect(findMessage(applyMessage(history, createMessageAt(1), 'first'), '1').status).toBe('read')
  })
})

describe('a page', () => {
  it('joins the range that supplied its cursor', () => {
    const history = createFetchedHistory([3, 4], { nextCursor: 'older' })

    expect(formatItems(applyPage(history, createPage([1, 2]), { cursor: 'older' }))).toBe('1 2 3 4')
  })

  it('removes the gap before the oldest range when it is empty', () => {
    const history = createFetchedHistory([3, 4], { nextCursor: 'older' })

    expect(formatItems(applyPage(history, createPage([]), { cursor: 'older' }))).toBe('3 4')
  })

  it('becomes a range of its own after a jump', () => {
    const history = createFetchedHistory([8, 9], { nextCursor: 'older' })

    expect(formatItems(applyPage(history, createPage([1, 2]), { aroundMessageId: '1' }))).toBe('1 2 gap 8 9')
  })

  it('closes the gap between the ranges that it overlaps', () => {
    const history = applyMessage(createFetchedHistory([1, 2]), createMessageAt(4), 'second')
    const page = createPage([2, 3, 4], { nextCursor: 'older' })

    expect(formatItems(applyNewestPage(history, page, 'second'))).toBe('1 2 3 4')
  })

  it('keeps the older messages that it does not reach', () => {
    const page = createPage([8, 9], { nextCursor: 'older' })

    expect(formatItems(applyNewestPage(createFetchedHistory([1, 2]), page, 'first'))).toBe('1 2 gap 8 9')
  })

  it('removes a message that the site no longer lists', () => {
    expect(formatItems(applyNewestPage(createFetchedHistory([1, 2, 3]), createPage([1, 3]), 'first'))).toBe('1 3')
  })

  it('precedes the messages of the same second whose cursor fetched it', () => {
    const createdAt = createTimestamp(1)
    const newestPage = { ...createPage([], { nextCursor: 'older' }), items: [createMessageAt(2, { createdAt })] }
    const history = applyNewestPage(EMPTY_HISTORY, newestPage, null)

    expect(formatItems(applyPage(history, createPage([1]), { cursor: 'older' }))).toBe('1 2')
  })

  it('is not joined to the range of a connection that opened during its request', () => {
    const applyEvent = (history) => applyMessage(history, createMessageAt(3), 'first')

    const history = applyEvent(applyNewestPage(applyEvent(EMPTY_HISTORY), createPage([1]), null))

    expect(formatItems(history, { connectionId: 'first' })).toBe('1 gap 3')
  })

  it('restores the gap before a message that seemed to be the chat’s first', () => {
    const history = applyMessage(createFetchedHistory([]), createMessageAt(2), 'first')

    expect(formatItems(applyNewestPage(history, createPage([2], { nextCursor: 'older' }), 'second'))).toBe('gap 2')
  })

  it('lowers no status', () => {
    const history = applyStatus(createFetchedHistory([1]), { messageId: '1', status: 'read', errorCode: null })

    expect(findMessage(applyNewestPage(history, createPage([1]), 'first'), '1').status).toBe('read')
  })

  it('keeps the identity of an unchanged message', () => {
    const history = createFetchedHistory([1])

    expect(findMessage(applyNewestPage(history, createPage([1, 2]), 'first'), '1')).toBe(findMessage(history, '1'))
  })
})

it('separates the messages from events that a refresh did not reach', () => {
  const fetchedHistory = applyRefresh(createFetchedHistory([1, 2]), {}, createPage([1, 2]).items)
  const page = createPage([8, 9], { nextCursor: 'older' })
  const history = applyNewestPage(applyMessage(fetchedHistory, createMessageAt(4), 'first'), page, 'second')

  expect(formatItems(applyRefresh(history, {}, page.items))).toBe('1 2 gap 4 gap 8 9')
})

it('shows a gap at the end while the chat’s last message is not loaded', () => {
  const chat = createChat({ revision: 2, lastMessage: createMessageAt(2) })

  expect(formatItems(createFetchedHistory([1]), { chat })).toBe('1 gap')
})

it('keeps the gaps of a trimmed history', () => {
  const history = applyMessage(createFetchedHistory([1, 2]), createMessageAt(4), 'second')

  expect(formatItems({ ...history, ranges: trimRanges(history.ranges, 2) })).toBe('gap 2 gap 4')
})

it.each([
  [1, null, false],
  [2, 'first', false],
  [2, 'second', true],
  [2, null, true]
])('at revision %s on connection %s, isHistoryStale is %s', (revision, connectionId, isStale) => {
  expect(isHistoryStale(createFetchedHistory([1]), createChat({ revision }), connectionId)).toBe(isStale)
})

describe('unread messages', () => {
  const chat = createChat({ revision: 2, unreadCount: 2, lastInboundAt: createTimestamp(3) })

  it('are the last customer messages', () => {
    expect(getIds(findUnreadMessages(createFetchedHistory([1, 2, 3]), chat, null))).toEqual(['2', '3'])
  })

  it('are unknown while one is in a gap', () => {
    const history = applyMessage(createFetchedHistory([1]), createMessageAt(3), 'second')

    expect(findUnreadMessages(history, chat, 'second')).toEqual([])
  })

  it('exclude later messages of the same second, which the chat does not count yet', () => {
    const laterMessage = createMessageAt(4, { createdAt: createTimestamp(3) })
    const history = applyMessage(createFetchedHistory([3], { nextCursor: 'older' }), laterMessage, 'first')

    expect(findUnreadMessages(history, { ...chat, lastMessage: createMessageAt(3) }, 'first')).toEqual([])
  })

  it('are unknown while the newest is not loaded', () => {
    expect(findUnreadMessages(createFetchedHistory([1, 2]), chat, null)).toEqual([])
  })

  it.each([
    [1, undefined],
    [2, '2'],
    [9, '3']
  ])('with message %s on screen, have the read mark %s', (minute, expectedId) => {
    expect(findReadMark([createMessageAt(2), createMessageAt(3)], createMessageAt(minute))?.id).toBe(expectedId)
  })
})
