import { createChat, getIds } from '@/test/helpers/records'

import { getRemainingWindowMs, getReplyWindowState, sortByWindowTime } from './reply-window'

const LAST_INBOUND_AT = '2026-05-04T10:00:00.000Z'

it.each([
  ['2026-05-04T10:00:00Z', 'open'],
  ['2026-05-05T09:00:00Z', 'open'],
  ['2026-05-05T09:00:01Z', 'expiring'],
  ['2026-05-05T09:59:59Z', 'expiring'],
  ['2026-05-05T10:00:00Z', 'expired']
])('at %s, a window that opened on 4 May at 10:00 is %s', (now, expectedState) => {
  expect(getReplyWindowState(getRemainingWindowMs(LAST_INBOUND_AT, Date.parse(now)))).toBe(expectedState)
})

it('treats a chat without an inbound message as expired', () => {
  expect(getRemainingWindowMs(null, Date.parse(LAST_INBOUND_AT))).toBe(0)
})

it('never exceeds 24 hours when the message is ahead of the clock', () => {
  expect(getRemainingWindowMs(LAST_INBOUND_AT, Date.parse('2026-05-04T09:59:57Z'))).toBe(86_400_000)
})

it('sorts by least window time left, with expired chats last', () => {
  const chats = [
    createChat({ id: 'new', lastInboundAt: '2026-05-05T11:00:00Z' }),
    createChat({ id: 'expired', lastInboundAt: '2026-05-04T11:00:00Z' }),
    createChat({ id: 'expiring', lastInboundAt: '2026-05-04T12:30:00Z' })
  ]

  expect(getIds(sortByWindowTime(chats, Date.parse('2026-05-05T12:00:00Z')))).toEqual(['expiring', 'new', 'expired'])
})
