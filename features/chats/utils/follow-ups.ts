import { endOfDay } from 'date-fns/endOfDay'

import { compareTimestamps } from '@/lib/time/timestamps'

import type { Chat } from '../schemas/chat.schema'

export type FollowUpChat = Chat & { followUpAt: string }

/** Returns the chats due by the end of the day of `nowMs` in the device's time zone, earliest (so overdue) first. */
export function getChatsDueToday(chats: Chat[], nowMs: number): FollowUpChat[] {
  const endOfToday = endOfDay(nowMs).toISOString()
  return chats
    .filter((chat): chat is FollowUpChat => chat.followUpAt !== null && chat.followUpAt <= endOfToday)
    .sort((first, second) => compareTimestamps(first.followUpAt, second.followUpAt))
}

/** Whether the chat's follow-up is due at `siteTimeMs` and the chat has had no message or note since. */
export function needsFollowUp({ followUpAt, lastMessageAt, contact }: Chat, siteTimeMs: number): boolean {
  if (followUpAt === null || contact.isBlocked) return false
  return Date.parse(followUpAt) <= siteTimeMs && lastMessageAt < followUpAt
}
