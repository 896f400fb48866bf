import { createChat, getIds } from '@/test/helpers/records'

import { getChatsDueToday } from './follow-ups'

// Times without an offset are in the local time zone.
const NOON_MS = Date.parse('2026-05-04T12:00')

function createFollowUpChat(id: string, localTime: string) {
  return createChat({ id, followUpAt: new Date(localTime).toISOString() })
}

it.each([
  ['2026-04-20T09:00', true],
  ['2026-05-04T23:59', true],
  ['2026-05-05T00:00', false]
])('on 4 May, a follow-up at %s is due: %s', (localTime, isDue) => {
  expect(getChatsDueToday([createFollowUpChat('chat', localTime)], NOON_MS)).toHaveLength(isDue ? 1 : 0)
})

it('lists overdue follow-ups first', () => {
  const chats = [createFollowUpChat('later', '2026-05-04T15:00'), createFollowUpChat('overdue', '2026-05-04T09:00')]

  expect(getIds(getChatsDueToday(chats, NOON_MS))).toEqual(['overdue', 'later'])
})
