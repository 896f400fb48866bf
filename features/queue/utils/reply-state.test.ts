import { getTimelineMessage } from '@/features/messages/utils/timeline-message'
import { createChat, createMessage, createTimestamp } from '@/test/helpers/records'

import { createCloseRequest, isAnswered, isFollowUpUnanswered } from './reply-state'

const QUESTION = getTimelineMessage(createMessage({ id: 'question' }))

function createReply(fields = {}) {
  const reply = createMessage({ id: 'reply', direction: 'out', authorId: 'me', createdAt: createTimestamp(5) })
  return { ...getTimelineMessage(reply), ...fields }
}

describe('isAnswered', () => {
  it.each([
    [true, 'a teammate’s reply', { needsReply: false }, { authorId: 'sam' }],
    [true, 'a pending reply', { lastMessageAt: createTimestamp(5) }, { status: 'pending' }],
    [true, 'an own reply that the chat does not reflect yet', {}, {}],
    [false, 'a teammate’s reply in a chat that is still queued', {}, { authorId: 'sam' }],
    [false, 'a reply that is older than an unloaded message', { lastMessageAt: createTimestamp(6) }, {}],
    [false, 'a failed reply', { needsReply: false }, { status: 'failed' }],
    [false, 'a note', {}, { type: 'note' }]
  ])('is %s after %s', (expected, _description, chatFields, replyFields) => {
    const chat = createChat({ needsReply: true, ...chatFields })

    expect(isAnswered(chat, [QUESTION, createReply(replyFields)], 'me')).toBe(expected)
  })
})

describe('isFollowUpUnanswered', () => {
  const chat = createChat({ lastMessageAt: createTimestamp(5), followUpAt: createTimestamp(10) })

  it.each([
    [true, 'a reply from before the follow-up', {}],
    [false, 'a pending reply', { status: 'pending' }],
    [false, 'a reply that the chat does not reflect yet', { createdAt: createTimestamp(11) }]
  ])('is %s after %s', (expected, _description, replyFields) => {
    const messages = [QUESTION, createReply(replyFields)]

    expect(isFollowUpUnanswered(chat, messages, Date.parse(createTimestamp(12)))).toBe(expected)
  })
})

describe('createCloseRequest', () => {
  const messages = [QUESTION, createReply()]
  const chat = createChat({ lastInboundAt: createTimestamp(3), lastMessage: createReply() })

  it('does not count a customer message inside a gap as shown', () => {
    const items = [QUESTION, { type: 'gap' }, createReply()]

    expect(createCloseRequest(chat, { items, messages }).shownInboundAt).toBe(QUESTION.createdAt)
  })

  it('takes lastInboundAt from the chat when no message is missing', () => {
    expect(createCloseRequest(chat, { items: messages, messages }).shownInboundAt).toBe(chat.lastInboundAt)
  })

  it('ignores a failed reply that a later one has replaced', () => {
    const items = [QUESTION, createReply({ status: 'failed', outboxEntryId: 'entry-1' }), createReply()]

    expect(createCloseRequest(chat, { items, messages: items })).toMatchObject({
      pendingEntryIds: [],
      acceptedMessageIds: ['reply']
    })
  })
})
