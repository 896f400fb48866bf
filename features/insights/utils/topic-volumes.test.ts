import { insightsSchema } from '../schemas/insights.schema'
import { rankTopicVolumes } from './topic-volumes'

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
