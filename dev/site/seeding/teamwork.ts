import { addDays } from 'date-fns/addDays'
import { startOfHour } from 'date-fns/startOfHour'

import { getRecord } from '../http/site-error'
import { setAvailability } from '../services/availability'
import { getSiteTimeMs } from '../services/clock'
import { addChatEvent, addMessage } from '../services/messages'
import { getTeamMember } from '../services/team'
import type { Site } from '../site'

/** Adds the fixture's assignments, mentions, absences and first-reply rule. */
export function seedTeamwork(site: Site): void {
  const { teamwork } = site.fixture
  if (!teamwork) return

  for (const { chatId, actorId } of teamwork.assignments) {
    const chat = getRecord(site.state.chats, chatId)
    addChatEvent(site, chat, { kind: 'assigned', actorId, targetUserId: chat.assigneeId })
  }
  for (const note of teamwork.notes) {
    addMessage(site, getRecord(site.state.chats, note.chatId), { direction: 'out', type: 'note', ...note })
  }
  for (const { userId, dayCount } of teamwork.absences) {
    const awayUntil = startOfHour(addDays(getSiteTimeMs(site), dayCount)).toISOString()
    setAvailability(site, getTeamMember(site, userId), { isAway: true, awayUntil })
  }
  for (const automation of teamwork.automations) site.state.automations.set(automation.id, automation)
}
