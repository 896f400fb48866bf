import type { Server } from 'socket.io'

import type { PushPayload, PushRegistration } from '@/adapters/push.schema'
import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import type { ActivityEvent } from '@/features/activity-log/schemas/activity-event.schema'
import type { Automation } from '@/features/automations/schemas/automation.schema'
import type { BusinessProfileInput } from '@/features/business-profile/schemas/business-profile.schema'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import type { Metrics } from '@/features/insights/schemas/insights.schema'
import type { Media } from '@/features/media/schemas/media.schema'
import type { Message } from '@/features/messages/schemas/message.schema'
import type { SavedReplyInput } from '@/features/saved-replies/schemas/saved-reply.schema'
import type { Template } from '@/features/templates/schemas/template.schema'
import type { Capability } from '@/lib/network/site-profile'

import type { Fault } from './control/control.schema'
import type { SiteFixture } from './fixtures/site-fixture'

export type StoredSavedReply = SavedReplyInput & { id: string }

export interface Device {
  token: string
  userId: string
  pushRegistration: PushRegistration | null
  pushes: { revision: number; payload: PushPayload }[]
}

export interface MediaFile {
  media: Media
  content: Buffer
  /** The chat that the file came from or was uploaded to. Null for a library file. */
  chatId: string | null
  upload?: { userId: string; clientUploadId?: string }
}

export interface ContactIndexEntry {
  id: string
  contact: Contact
  sortKey: string
  searchText: string
}

/** Everything that a reset replaces. */
export interface SiteState {
  team: TeamMember[]
  contacts: Map<string, Contact>
  /** Sorted by `sortKey`. */
  contactIndex: ContactIndexEntry[]
  chats: Map<string, Chat>
  /** Oldest first, without reactions. */
  messagesByChatId: Map<string, Message[]>
  messagesByClientId: Map<string, Message>
  /** The search index, newest first. Generated chats repeat a few bodies many times. */
  messagesByText: Map<string, Message[]>
  messagesByMediaId: Map<string, Message[]>
  mediaFiles: Map<string, MediaFile>
  templates: Map<string, Template>
  savedReplies: Map<string, StoredSavedReply>
  automations: Map<string, Automation>
  /** Newest first. */
  activityEvents: ActivityEvent[]
  businessProfile: BusinessProfileInput
  /** Indexed by the number of days before today. */
  dailyMetrics: Metrics[]
  acceptedAudioTypes: string[]
  capabilities: Capability[]
  maxUploadBytes: number
  /** Whether the site behaves like a plugin that implements nothing optional. */
  isBaseContract: boolean
  /** Describes each request that used something which the site does not declare. */
  unknownRequests: string[]
  faults: Fault[]
  isSocketBlocked: boolean
  clockOffsetMs: number
}

export interface Site {
  fixture: SiteFixture
  state: SiteState
  socketServer: Server
  devicesByToken: Map<string, Device>
  pairingCodes: Map<string, { userId: string; expiresAtMs: number }>
  /** One counter numbers every chat change and push, so a sync cursor is a value of it. */
  revision: number
  oldestCursorRevision: number
  /** The site's time at the last check for due follow-ups, and the timer of the next one. */
  followUpCheck: { checkedAtMs: number; timer?: ReturnType<typeof setTimeout> }
}
