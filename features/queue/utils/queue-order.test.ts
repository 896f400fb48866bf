import { minutesInDay } from 'date-fns/constants'

import { createChat, createTimestamp, getIds } from '@/test/helpers/records'

import { selectQueuedChats } from './queue-order'
import { getWaitingHours } from './waiting-time'

const NOW_MINUTE = 900
const NOW_MS = Date.parse(createTimestamp(NOW_MINUTE))
const EXPIRED = { lastInboundAt: createTimestamp(NOW_MINUTE - minutesInDay) }
const POSTPONED = { followUpAt: createTimestamp(NOW_MINUTE + 1), followUpSetAt: createTimestamp(20) }
const ANSWERED_AND_DUE = { needsReply: false, followUpAt: createTimestamp(800) }

function createWaitingChat(fields = {}) {
  return createChat({ needsReply: true, lastInboundAt: createTimestamp(10), ...fields })
}

function getQueuedIds(chats, criteria = {}) {
  const defaults = { userId: 'me', canSendTemplates: true, busyChatIds: new Set(), skippedChatIds: [] }
  return getIds(selectQueuedChats(chats, { ...defaults, siteTimeMs: NOW_MS, ...criteria }))
}

describe('selectQueuedChats', () => {
  const chats = [
    createWaitingChat({ id: 'new', lastInboundAt: createTimestamp(800) }),
    createWaitingChat({ id: 'old' }),
    createWaitingChat({ id: 'expired', ...EXPIRED })
  ]

  it('puts the least window time first and expired chats last', () => {
    expect(getQueuedIds(chats)).toEqual(['old', 'new', 'expired'])
  })

  it('puts skipped chats last, in the order in which they were skipped', () => {
    expect(getQueuedIds(chats, { skippedChatIds: ['new', 'old'] })).toEqual(['expired', 'new', 'old'])
  })

  it.each([
    ['is the user’s', { assigneeId: 'me' }],
    ['has a due follow-up', { ...POSTPONED, followUpAt: createTimestamp(NOW_MINUTE) }],
    ['was answered before its follow-up became due', ANSWERED_AND_DUE],
    ['is closed with a due follow-up', { ...ANSWERED_AND_DUE, status: 'closed' }],
    ['has a message newer than its follow-up', { ...POSTPONED, lastInboundAt: createTimestamp(21) }],
    ['has a follow-up without followUpSetAt', { ...POSTPONED, followUpSetAt: null }]
  ])('includes a chat that %s', (_description, fields) => {
    expect(getQueuedIds([createWaitingChat(fields)])).toEqual(['chat-1'])
  })

  it.each([
    ['is answered', { needsReply: false }, {}],
    ['is closed', { status: 'closed' }, {}],
    ['is a teammate’s', { assigneeId: 'sam' }, {}],
    ['has a blocked contact', { contact: { id: 'contact-1', isBlocked: true } }, {}],
    ['has a future follow-up', POSTPONED, {}],
    ['was answered after its follow-up became due', { ...ANSWERED_AND_DUE, lastMessageAt: createTimestamp(801) }, {}],
    [
      'has a due follow-up for a blocked contact',
      { ...ANSWERED_AND_DUE, contact: { id: 'contact-1', isBlocked: true } },
      {}
    ],
    ['is being answered', {}, { busyChatIds: new Set(['chat-1']) }],
    ['has expired, for a role without templates', EXPIRED, { canSendTemplates: false }]
  ])('excludes a chat that %s', (_description, fields, criteria) => {
    expect(getQueuedIds([createWaitingChat(fields)], criteria)).toEqual([])
  })
})

describe('getWaitingHours', () => {
  it.each([
    [14, 'from waitingSince', { waitingSince: createTimestamp(10), lastInboundAt: createTimestamp(890) }],
    [2, 'from lastInboundAt without waitingSince', { lastInboundAt: createTimestamp(NOW_MINUTE - 179) }],
    [0, 'within the first hour', { lastInboundAt: createTimestamp(NOW_MINUTE - 59) }],
    [0, 'for an expired window', EXPIRED],
    [0, 'for an answered chat', { needsReply: false }]
  ])('returns %i %s', (expectedHours, _description, fields) => {
    expect(getWaitingHours(createWaitingChat(fields), NOW_MS)).toBe(expectedHours)
  })
})
