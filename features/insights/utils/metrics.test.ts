import { insightsSchema } from '../schemas/insights.schema'
import { findExtremes, getDailyPoints } from './time-series'
import { getChatCountChange, getResponseTimeChange } from './metric-change'
import { rankTopicVolumes } from './topic-volumes'

it.each([
  [132, 148, { direction: 'up', amount: 0.12, isImprovement: true }],
  [100, 50, { direction: 'down', amount: 0.5, isImprovement: false }],
  [1000, 999, { direction: 'none', amount: 0, isImprovement: false }],
  [0, 10, null]
])('describes a change from %d to %d chats', (previousCount, currentCount, expectedChange) => {
  const previous = { chatCount: previousCount, responseSeconds: null }
  const current = { chatCount: currentCount, responseSeconds: null }

  expect(getChatCountChange({ previous, current })).toEqual(expectedChange)
})

it.each([
  [720, 540, { direction: 'down', amount: 180, isImprovement: true }],
  [0, 30, { direction: 'up', amount: 30, isImprovement: false }],
  [null, 30, null],
  [30, null, null]
])('describes a change in response time from %s s to %s s', (previousSeconds, currentSeconds, expectedChange) => {
  const previous = { chatCount: 1, responseSeconds: previousSeconds }
  const current = { chatCount: 1, responseSeconds: currentSeconds }

  expect(getResponseTimeChange({ previous, current })).toEqual(expectedChange)
})

it("reads each date as midnight in the device's time zone", () => {
  const points = getDailyPoints([{ date: '2026-05-04', chatCount: 3, responseSeconds: null }], 'chatCount')

  expect(points).toEqual([{ date: new Date(2026, 4, 4), value: 3 }])
})

it('does not count a day without replies as the fastest', () => {
  const points = [null, 90, 30].map((value) => ({ date: new Date(0), value }))

  expect(findExtremes(points)).toMatchObject({ lowest: { value: 30 }, highest: { value: 90 } })
})

it('ranks unknown topics together as other', () => {
  const volumes = insightsSchema.shape.topics.parse([
    { topic: 'order', chatCount: 4 },
    { topic: 'refund', chatCount: 3 },
    { topic: 'other', chatCount: 2 }
  ])

  expect(rankTopicVolumes(volumes)).toEqual([
    { topic: 'other', chatCount: 5 },
    { topic: 'order', chatCount: 4 }
  ])
})
