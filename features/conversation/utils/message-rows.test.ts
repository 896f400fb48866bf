import { createTimelineMessage } from '@/test/helpers/timeline-message'

import { getRowGrouping } from './message-rows'

function getLocalTimestamp(day: number, hours: number, minutes: number) {
  return new Date(2026, 4, day, hours, minutes).toISOString()
}

const firstMessage = createTimelineMessage({ direction: 'out', authorId: 'sam', createdAt: getLocalTimestamp(4, 9, 0) })

it('groups one author’s messages that are at most five minutes apart', () => {
  const message = { ...firstMessage, createdAt: getLocalTimestamp(4, 9, 5) }

  expect(getRowGrouping(message, firstMessage).isFirstInGroup).toBe(false)
})

it.each([
  ['a longer interval', { createdAt: getLocalTimestamp(4, 9, 6) }],
  ['another author', { authorId: 'leah' }],
  ['the customer', { direction: 'in', authorId: null }],
  ['a note', { type: 'note' }]
] as const)('starts a group for %s', (_description, fields) => {
  expect(getRowGrouping({ ...firstMessage, ...fields }, firstMessage).isFirstInGroup).toBe(true)
})

it('starts a day at local midnight', () => {
  const timestamps = [getLocalTimestamp(4, 9, 0), getLocalTimestamp(4, 23, 59), getLocalTimestamp(5, 0, 0)]
  const messages = timestamps.map((createdAt) => createTimelineMessage({ createdAt }))

  expect(messages.map((message, index) => getRowGrouping(message, messages[index - 1]).isFirstOfDay)).toEqual([
    true,
    false,
    true
  ])
})

it('repeats the date after a gap', () => {
  expect(getRowGrouping(firstMessage, { type: 'gap' }).isFirstOfDay).toBe(true)
})
