import { getChatCountChange, getResponseTimeChange } from './metric-change'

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
