import { createTimelineMessage } from '@/test/helpers/timeline-message'

import { findFirstUnreadMessage } from './unread-messages'

const messages = [
  createTimelineMessage({ id: 'first', createdAt: '2026-05-04T09:00:00.000Z' }),
  createTimelineMessage({ id: 'second', createdAt: '2026-05-04T09:01:00.000Z' }),
  createTimelineMessage({ id: 'reply', createdAt: '2026-05-04T09:02:00.000Z', direction: 'out' }),
  createTimelineMessage({ id: 'third', createdAt: '2026-05-04T09:03:00.000Z' })
]

it('counts only the customer’s messages', () => {
  expect(findFirstUnreadMessage(messages, { unreadCount: 2, lastInboundAt: '2026-05-04T09:03:00.000Z' })?.id).toBe(
    'second'
  )
})

it('ignores messages that arrived after the chat was opened', () => {
  expect(findFirstUnreadMessage(messages, { unreadCount: 2, lastInboundAt: '2026-05-04T09:01:00.000Z' })?.id).toBe(
    'first'
  )
})

it.each([
  ['the chat is read', { unreadCount: 0, lastInboundAt: '2026-05-04T09:03:00.000Z' }],
  ['the first unread message is on an older page', { unreadCount: 4, lastInboundAt: '2026-05-04T09:03:00.000Z' }],
  ['the cached messages are out of date', { unreadCount: 1, lastInboundAt: '2026-05-04T10:00:00.000Z' }]
])('returns null when %s', (_description, chat) => {
  expect(findFirstUnreadMessage(messages, chat)).toBeNull()
})
