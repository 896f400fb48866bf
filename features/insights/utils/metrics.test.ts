import { insightsSchema } from '../schemas/insights.schema'
import { findExtremes, getDailyPoints } from './time-series'
import { getChatCountChange, getResponseTimeChange } from './metric-change'
import { rankTopicVolumes } from './topic-volumes'

function createInsights(dailyChatCounts, previousChatCount, previousLastDayChatCount) {
  return {
    current: { chatCount: dailyChatCounts.reduce((sum, chatCount) => sum + chatCount) },
    previous: { chatCount: previousChatCount },
    days: dailyChatCounts.map((chatCount) => ({ chatCount })),
    previousLastDayChatCount
  }
}

it.each([
  [132, 148, { direction: 'up', amount: 0.12, isImprovement: true }],
  [100, 50, { direction: 'down', amount: 0.5, isImprovement: false }],
  [1000, 999, { direction: 'none', amount: 0, isImprovement: false }],
  [0, 10, null]
])('describes a change from %d to %d chats', (previousCount, currentCount, expectedChange) => {
  expect(getChatCountChange(createInsights([currentCount, 0], previousCount, 0))).toEqual(expectedChange)
})

it.each([
  ['early in the day', createInsights([10, 10, 1], 30, 10)],
  ['on the weekday on which the shop is closed', createInsights([10, 10, 0], 20, 0)],
  ["early in the day, without the previous period's last day", createInsights([10, 10, 1], 30, null)]
])('reports no change in a steady number of chats %s', (_title, insights) => {
  expect(getChatCountChange(insights)).toMatchObject({ direction: 'none' })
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
