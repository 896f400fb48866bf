import { minutesInDay } from 'date-fns/constants'

import { TOPICS } from '@/types/topic'

import type { ResetOptions } from '../control/control.schema'
import type { ChatFixture, ContactFixture, MessageFixture, SiteFixture } from '../fixtures/site-fixture'

const FIRST_NAMES = `Aisha Ben Chloe Daniel Élodie Felix Grace Hugo Ines José Kenji Lena Maya Noah Olga Priya Quinn Rosa
  Sofia Tom Uma Victor Wei Ximena Yusuf Zoë`.split(/\s+/)
const LAST_NAMES = `Adams Álvarez Becker Chen Collins Demir Dubois Evans Fischer García Haddad Ito Jensen Kapoor Liu
  Marino Müller Nair Novak Okafor Park Petrov Ribeiro Rosen Sato Singh Turner Walsh Young`.split(/\s+/)
const CUSTOMER_BODIES = [
  'Hello, are you open today?',
  'Where is my order? It was due this morning.',
  'Could I change the delivery address?',
  'Do you still have the white roses?',
  'I’d like to book a visit for next week. Any afternoon works, but I would prefer to come after four if you can.',
  'Thank you!'
]
const TEAM_BODIES = [
  'Yes, until six.',
  'Let me check that for you.',
  'It’s on its way and should be with you within the hour.',
  'All done. Is there anything else we can help with?'
]
const ASSIGNEE_IDS = [null, null, null, 'agent', 'admin', 'manager', 'support', 'admin']
const UNREAD_INTERVAL = 7
const CLOSED_INTERVAL = 6
const FOLLOW_UP_INTERVAL = 500
const MINUTES_BETWEEN_CHATS = 11
const MINUTES_BETWEEN_MESSAGES = 4
const NUMBERS_PER_AREA_CODE = 10_000

type SelectValue = (values: string[]) => string

/** Selects with the Park-Miller generator, so one `seed` always yields the same sequence. */
function createRandomSelector(seed: number): SelectValue {
  let state = seed + 1
  return (values) => {
    state = (state * 48_271) % 2_147_483_647
    return values[state % values.length] ?? ''
  }
}

function generateContact(index: number, selectValue: SelectValue): ContactFixture {
  const areaCode = 301 + Math.floor(index / NUMBERS_PER_AREA_CODE)
  const lineNumber = String(index % NUMBERS_PER_AREA_CODE).padStart(4, '0')
  return { name: `${selectValue(FIRST_NAMES)} ${selectValue(LAST_NAMES)}`, phone: `+1${areaCode}555${lineNumber}` }
}

function generateChat(index: number, messageCount: number, selectValue: SelectValue): ChatFixture {
  const chatNumber = index + 1
  const messages = Array.from({ length: messageCount }, (_, newerCount): MessageFixture => {
    const minutesAgo = chatNumber * MINUTES_BETWEEN_CHATS + newerCount * MINUTES_BETWEEN_MESSAGES
    return newerCount % 2 === 0
      ? [minutesAgo, 'customer', selectValue(CUSTOMER_BODIES)]
      : [minutesAgo, 'agent', selectValue(TEAM_BODIES)]
  })
  return {
    contact: generateContact(index, selectValue),
    messages: messages.reverse(),
    assigneeId: ASSIGNEE_IDS[index % ASSIGNEE_IDS.length],
    topic: TOPICS[index % TOPICS.length],
    unreadCount: index % UNREAD_INTERVAL === 0 ? 1 : 0,
    status: chatNumber % CLOSED_INTERVAL === 0 ? 'closed' : 'open',
    followUpInMinutes:
      chatNumber % FOLLOW_UP_INTERVAL === 0 ? (chatNumber / FOLLOW_UP_INTERVAL - 2) * minutesInDay : undefined
  }
}

/** Replaces the chats and contacts of `fixture` with generated ones. Only names and bodies depend on `seed`. */
export function generateFixture(fixture: SiteFixture, options: ResetOptions): SiteFixture {
  const selectValue = createRandomSelector(options.seed ?? 1)
  const shouldGenerateChats = options.chatCount !== undefined || options.messagesPerChat !== undefined
  if (!shouldGenerateChats && options.contactCount === undefined) return fixture

  const { chatCount = 1, messagesPerChat = 3, contactCount = 0 } = options
  const chats = shouldGenerateChats
    ? Array.from({ length: chatCount }, (_, index) => generateChat(index, messagesPerChat, selectValue))
    : fixture.chats
  const contactsWithoutChat = Array.from({ length: contactCount - chats.length }, (_, index) =>
    generateContact(chats.length + index, selectValue)
  )
  // The files of the replaced chats become library files.
  const media = shouldGenerateChats ? fixture.media.map((file) => ({ ...file, chatId: undefined })) : fixture.media
  return { ...fixture, chats, contactsWithoutChat, media }
}
