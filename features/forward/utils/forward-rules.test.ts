import { createTimelineMessage } from '@/test/helpers/timeline-message'

import { getRecipientRestriction, isForwardable } from './forward-rules'

const MEDIA = { id: 'media-1' }

it.each([
  [{ type: 'text' }, true],
  [{ type: 'file', media: MEDIA }, true],
  [{ type: 'audio', body: null, media: MEDIA }, true],
  [{ type: 'note' }, false],
  [{ type: 'template', media: MEDIA }, false],
  [{ type: 'text', body: null }, false],
  [{ type: 'image', media: null }, false],
  [{ type: 'text', outboxEntryId: 'entry-1' }, false]
])('isForwardable for %j returns %s', (fields, expected) => {
  expect(isForwardable({ ...createTimelineMessage({ body: 'Hello' }), ...fields })).toBe(expected)
})

it.each([
  ['2027-01-13T09:00:00Z', false, null],
  ['2027-01-13T09:00:00Z', true, 'blocked'],
  ['2027-01-12T10:00:00Z', false, 'expired'],
  [null, false, 'expired']
])('a chat with lastInboundAt %s and isBlocked %s has the restriction %s', (lastInboundAt, isBlocked, expected) => {
  const chat = { lastInboundAt, contact: { isBlocked } }

  expect(getRecipientRestriction(chat, Date.parse('2027-01-13T10:00:00Z'))).toBe(expected)
})
