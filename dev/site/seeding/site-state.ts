import { secondsInMinute } from 'date-fns/constants'

import type { Metrics } from '@/features/insights/schemas/insights.schema'
import { MAX_SIZE_BYTES } from '@/features/media/utils/media-type'
import { CAPABILITIES } from '@/lib/network/site-profile'
import { ROLES } from '@/lib/permissions'

import type { ResetOptions } from '../control/control.schema'
import type { SiteFixture } from '../fixtures/site-fixture'
import { type Identified, sortItems } from '../services/sorting'
import { ACTIVITY_ORDER } from '../services/activity'
import { createContactIndex } from '../services/contacts'
import { indexMessage, MESSAGE_ORDER, type MessageIndexes } from '../services/message-indexes'
import { createContactRecord, createTemplateRecord } from '../services/records'
import type { SiteState } from '../site'
import { seedChatActivity } from './activity'
import { seedChat } from './chats'
import { generateFixture } from './generated-fixture'
import { seedMediaFiles } from './media'

const METRICS_DAY_COUNT = 180
const ACCEPTED_AUDIO_TYPES = ['audio/aac', 'audio/mp4', 'audio/mpeg', 'audio/amr', 'audio/ogg']

function indexById<Item extends Identified>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]))
}

function seedDailyMetrics({ dailyChatCounts, dailyResponseMinutes }: SiteFixture): Metrics[] {
  return Array.from({ length: METRICS_DAY_COUNT }, (_, daysAgo) => {
    const chatCount = dailyChatCounts[daysAgo % dailyChatCounts.length] ?? 0
    const responseMinutes = dailyResponseMinutes[daysAgo % dailyResponseMinutes.length] ?? 0
    return { chatCount, responseSeconds: chatCount === 0 ? null : responseMinutes * secondsInMinute }
  })
}

/** Builds the site's records from `baseFixture`, with times relative to now. */
export function createSiteState(baseFixture: SiteFixture, revision: number, options: ResetOptions = {}): SiteState {
  const fixture = generateFixture(baseFixture, options)
  const nowMs = Date.now()
  const team = ROLES.map((role) => ({ id: role, name: fixture.userNames[role], role, isAway: false, awayUntil: null }))
  const mediaFiles = seedMediaFiles(fixture.media, nowMs)
  const seededChats = fixture.chats.map((chat, index) => seedChat(chat, index + 1, { nowMs, revision, mediaFiles }))
  const chats = seededChats.map(({ chat }) => chat)
  const contactsWithoutChat = fixture.contactsWithoutChat.map((fields, index) =>
    createContactRecord({ id: `contact-${chats.length + index + 1}`, ...fields })
  )
  const contacts = [...chats.map(({ contact }) => contact), ...contactsWithoutChat]
  const messageIndexes: MessageIndexes = { messagesByText: new Map(), messagesByMediaId: new Map() }
  // In index order, every insertion is an append.
  const allMessages = seededChats.flatMap(({ messages }) => messages)
  for (const message of sortItems(allMessages, MESSAGE_ORDER)) indexMessage(messageIndexes, message)
  const activityEvents = seededChats.flatMap((seededChat) => seedChatActivity(seededChat, team))

  return {
    team,
    contacts: indexById(contacts),
    contactIndex: createContactIndex(contacts),
    chats: indexById(chats),
    messagesByChatId: new Map(seededChats.map(({ chat, messages }) => [chat.id, messages])),
    messagesByClientId: new Map(),
    ...messageIndexes,
    mediaFiles,
    templates: indexById(fixture.templates.map(createTemplateRecord)),
    savedReplies: indexById(fixture.savedReplies),
    automations: indexById(fixture.automations),
    activityEvents: sortItems(activityEvents, ACTIVITY_ORDER),
    businessProfile: fixture.businessProfile,
    dailyMetrics: chats.length === 0 ? [] : seedDailyMetrics(fixture),
    acceptedAudioTypes: ACCEPTED_AUDIO_TYPES,
    capabilities: [...CAPABILITIES],
    maxUploadBytes: MAX_SIZE_BYTES.file,
    isBaseContract: false,
    unknownRequests: [],
    faults: [],
    isSocketBlocked: false,
    clockOffsetMs: 0
  }
}
