import type { PushPayload } from '@/adapters/push.schema'

/** Android drops updates of a notification beyond about five a second. */
const MAX_UNCOLLAPSED_COUNT = 5

function getThreadKey({ kind, chatId }: PushPayload): string {
  return `${kind}/${chatId}`
}

/** Reduces many `pushes` to the last one of each kind and chat, and keeps the last `maxThreadCount` of those. */
export function collapsePushBacklog(pushes: PushPayload[], maxThreadCount: number): PushPayload[] {
  if (pushes.length <= MAX_UNCOLLAPSED_COUNT) return pushes
  const lastPushByThreadKey = new Map(pushes.map((push) => [getThreadKey(push), push]))
  return pushes.filter((push) => lastPushByThreadKey.get(getThreadKey(push)) === push).slice(-maxThreadCount)
}
