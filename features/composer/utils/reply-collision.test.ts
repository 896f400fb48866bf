import { createTimelineMessage } from '@/test/helpers/timeline-message'

import { findCollidingReply } from './reply-collision'

const question = createTimelineMessage({ createdAt: '2026-05-04T09:00:00.000Z' })
const teammateReply = createTimelineMessage({
  createdAt: '2026-05-04T09:01:00.000Z',
  direction: 'out',
  authorId: 'sam'
})
const nextQuestion = createTimelineMessage({ createdAt: '2026-05-04T09:02:00.000Z' })
const criteria = { userId: 'nora', lastMessageAtOnOpen: question.createdAt, lastMessageAtOnDraft: question.createdAt }

it('finds a reply that arrived during the draft, even if the customer has written since', () => {
  expect(findCollidingReply([question, teammateReply, nextQuestion], criteria)).toBe(teammateReply)
})

it('finds a reply that arrived in the open chat before the draft was started', () => {
  const lastMessageAtOnDraft = teammateReply.createdAt

  expect(findCollidingReply([question, teammateReply], { ...criteria, lastMessageAtOnDraft })).toBe(teammateReply)
})

it('ignores a reply that the customer answered before the draft was started', () => {
  const lastMessageAtOnDraft = nextQuestion.createdAt

  expect(findCollidingReply([question, teammateReply, nextQuestion], { ...criteria, lastMessageAtOnDraft })).toBeNull()
})

it('ignores a reply that was there when the chat was opened', () => {
  const timestamps = { lastMessageAtOnOpen: teammateReply.createdAt, lastMessageAtOnDraft: teammateReply.createdAt }

  expect(findCollidingReply([question, teammateReply], { ...criteria, ...timestamps })).toBeNull()
})

it('ignores a reply that the user has already followed with their own', () => {
  const ownReply = createTimelineMessage({ createdAt: nextQuestion.createdAt, direction: 'out', authorId: 'nora' })

  expect(findCollidingReply([question, teammateReply, ownReply], criteria)).toBeNull()
})

it.each([
  ['a private note', { type: 'note' }],
  ['a failed reply', { status: 'failed' }],
  ['an automation’s reply', { authorId: null }]
] as const)('ignores %s', (_description, fields) => {
  expect(findCollidingReply([question, { ...teammateReply, ...fields }], criteria)).toBeNull()
})

it('ignores an event line that names its actor as the author', () => {
  expect(findCollidingReply([question, { ...teammateReply, type: 'event' }], criteria)).toBeNull()
})
