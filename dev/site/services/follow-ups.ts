import { millisecondsInMinute } from 'date-fns/constants'

import type { Site } from '../site'
import { getSiteTimeMs } from './clock'
import { sendUserPushes } from './pushes'

/** Bounds the timer, so that it also finds the follow-ups that a reset has seeded. */
const MAX_CHECK_INTERVAL_MS = millisecondsInMinute

/** Notifies the assignee of each follow-up that has become due since the last check, and schedules the next check. */
export function checkFollowUps(site: Site): void {
  const nowMs = getSiteTimeMs(site)
  let nextCheckMs = nowMs + MAX_CHECK_INTERVAL_MS

  for (const chat of site.state.chats.values()) {
    if (chat.followUpAt === null) continue
    const dueMs = Date.parse(chat.followUpAt)
    if (dueMs > nowMs) nextCheckMs = Math.min(nextCheckMs, dueMs)
    else if (dueMs > site.followUpCheck.checkedAtMs && chat.assigneeId !== null) {
      // For an empty body, the app shows the push's kind in the user's language.
      sendUserPushes(site, chat.assigneeId, chat, { kind: 'follow_up', body: '' })
    }
  }

  clearTimeout(site.followUpCheck.timer)
  site.followUpCheck = { checkedAtMs: nowMs, timer: setTimeout(() => checkFollowUps(site), nextCheckMs - nowMs) }
}
