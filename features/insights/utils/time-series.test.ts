import { getWeeklyPoints } from './time-series'

/** Each row is a day's chat count and response time, from 1 May 2026. */
function createDays(rows: [number, number | null][]) {
  return rows.map(([chatCount, responseSeconds], index) => ({
    date: `2026-05-${String(index + 1).padStart(2, '0')}`,
    chatCount,
    responseSeconds
  }))
}

it('sums chats in weeks that end on the last day', () => {
  const days = createDays(Array.from({ length: 13 }, () => [2, null]))

  expect(getWeeklyPoints(days, 'chatCount')).toEqual([
    { date: new Date(2026, 4, 1), endDate: new Date(2026, 4, 6), value: 12 },
    { date: new Date(2026, 4, 7), endDate: new Date(2026, 4, 13), value: 14 }
  ])
})

it.each([
  ['weights a day by its chat count', 1, 660, 120],
  ['ignores a day without replies', 50, null, 60],
  ['counts a reply on a day without chats once', 0, 660, 120]
])("a week's response time %s", (_title, chatCount, responseSeconds, expectedSeconds) => {
  const days = createDays([
    [9, 60],
    [chatCount, responseSeconds]
  ])

  expect(getWeeklyPoints(days, 'responseSeconds')).toMatchObject([{ value: expectedSeconds }])
})

it('has no response time for a week without replies', () => {
  expect(getWeeklyPoints(createDays([[4, null]]), 'responseSeconds')).toMatchObject([{ value: null }])
})
