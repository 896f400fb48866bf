import type { PushPayload } from '@/adapters/push.schema'

/** Android drops updates of a notification beyond about five a second. */
const MAX_UNCOLLAPSED_COUNT = 5

/** Reduces many `pushes` to the newest one of each of the `maxChatCount` most recent chats. Oldest first. */
export function collapsePushBacklog(pushes: PushPayload[], maxChatCount: number): PushPayload[] {
  if (pushes.length <= MAX_UNCOLLAPSED_COUNT) return pushes
  const newestPushByChatId = new Map(pushes.map((push) => [push.chatId, push]))
  return pushes.filter((push) => newestPushByChatId.get(push.chatId) === push).slice(-maxChatCount)
}
