import { TOPICS } from '@/types/topic'

import type { TopicVolume } from '../schemas/insights.schema'

/** Returns one entry per topic that has chats, largest first. Several unknown topics all parse as `other`. */
export function rankTopicVolumes(volumes: TopicVolume[]): TopicVolume[] {
  return TOPICS.map((topic) => ({
    topic,
    chatCount: volumes.reduce((sum, volume) => (volume.topic === topic ? sum + volume.chatCount : sum), 0)
  }))
    .filter(({ chatCount }) => chatCount > 0)
    .sort((first, second) => second.chatCount - first.chatCount)
}
