import { canAggregateByWeek, findExtremes, getDailyPoints, getWeeklyPoints } from './time-series'

/** Each row is a day's chat count, response time and answered chat count, from 1 May 2026. */
function createDays(rows: [number, number | null, number?][]) {
  return rows.map(([chatCount, responseSeconds, answeredChatCount], index) => ({
    date: `2026-05-${String(index + 1).padStart(2, '0')}`,
    chatCount,
    responseSeconds,
    answeredChatCount
  }))
}

it("reads each date as midnight in the device's time zone", () => {
  const points = getDailyPoints([{ date: '2026-05-04', chatCount: 3, responseSeconds: null }], 'chatCount')

  expect(points).toEqual([{ date: new Date(2026, 4, 4), value: 3 }])
})

it('does not count a day without replies as the fastest', () => {
  const points = [null, 90, 30].map((value) => ({ date: new Date(0), value }))

  expect(findExtremes(points)).toMatchObject({ lowest: { value: 30 }, highest: { value: 90 } })
})

it('sums chats in weeks that end on the last day', () => {
  const days = createDays(Array.from({ length: 13 }, () => [2, null]))

  expect(getWeeklyPoints(days, 'chatCount')).toEqual([
    { date: new Date(2026, 4, 1), endDate: new Date(2026, 4, 6), value: 12 },
    { date: new Date(2026, 4, 7), endDate: new Date(2026, 4, 13), value: 14 }
  ])
})

it.each([
  ['weights a day by its answered chats', 1, 660, 120],
  ['ignores a day without replies', 0, null, 60]
])("a week's response time %s", (_title, answeredChatCount, responseSeconds, expectedSeconds) => {
  const days = createDays([
    [9, 60, 9],
    [50, responseSeconds, answeredChatCount]
  ])

  expect(getWeeklyPoints(days, 'responseSeconds')).toMatchObject([{ value: expectedSeconds }])
})

it('has no response time for a week without replies', () => {
  expect(getWeeklyPoints(createDays([[4, null]]), 'responseSeconds')).toMatchObject([{ value: null }])
})

it('has no weekly response time if the site omits the answered chats', () => {
  expect(canAggregateByWeek(createDays([[4, 60]]), 'responseSeconds')).toBe(false)
})
