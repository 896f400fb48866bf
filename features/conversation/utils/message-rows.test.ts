import { createTimelineMessage } from '@/test/helpers/timeline-message'

import { createMessageRows } from './message-rows'

function getLocalTimestamp(day: number, hours: number, minutes: number) {
  return new Date(2026, 4, day, hours, minutes).toISOString()
}

const firstMessage = createTimelineMessage({ direction: 'out', authorId: 'sam', createdAt: getLocalTimestamp(4, 9, 0) })

it('groups one author’s messages that are at most five minutes apart', () => {
  const rows = createMessageRows([firstMessage, { ...firstMessage, createdAt: getLocalTimestamp(4, 9, 5) }])

  expect(rows.map((row) => row.isFirstInGroup)).toEqual([true, false])
})

it.each([
  ['a longer gap', { createdAt: getLocalTimestamp(4, 9, 6) }],
  ['another author', { authorId: 'leah' }],
  ['the customer', { direction: 'in', authorId: null }],
  ['a note', { type: 'note' }]
] as const)('starts a group for %s', (_description, fields) => {
  const rows = createMessageRows([firstMessage, { ...firstMessage, ...fields }])

  expect(rows[1].isFirstInGroup).toBe(true)
})

it('starts a day at local midnight', () => {
  const timestamps = [getLocalTimestamp(4, 9, 0), getLocalTimestamp(4, 23, 59), getLocalTimestamp(5, 0, 0)]
  const messages = timestamps.map((createdAt) => createTimelineMessage({ createdAt }))

  expect(createMessageRows(messages).map((row) => row.isFirstOfDay)).toEqual([true, false, true])
})

it('omits the first day separator while older messages are not loaded', () => {
  expect(createMessageRows([{ type: 'gap' }, firstMessage])[1].isFirstOfDay).toBe(false)
})
