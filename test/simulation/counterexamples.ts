import { PAGE_SIZE } from './message-pages'
import { EMPTY_CHAT_ID, LONG_CHAT_ID } from './site-model'
import type { Step } from './steps'

const DELIVER_EVERYTHING: Step = { type: 'deliver-everything' }
const ANSWER_REQUESTS: Step = { type: 'answer-all-requests', outcome: 'success' }
const VIEW_LAST_MESSAGE: Step = { type: 'view-message', index: -1 }

function receiveMessages(count: number, chatId = LONG_CHAT_ID): Step {
  return { type: 'receive', chatId, count }
}

/** Minimal sequences that have broken an invariant, by test title. Each starts with the long chat open. */
export const COUNTEREXAMPLES: Record<string, Step[]> = {
  'recovers a message whose event is overtaken before a sync and lost after it': [
    DELIVER_EVERYTHING,
    receiveMessages(2),
    { type: 'deliver-event', index: 1 },
    { type: 'synchronize' },
    ANSWER_REQUESTS,
    ANSWER_REQUESTS,
    { type: 'drop-socket' }
  ],
  'keeps a reply sent after a crash between storing its message and deleting its entry': [
    DELIVER_EVERYTHING,
    { type: 'send' },
    { type: 'schedule-crash', writeCount: 6 },
    receiveMessages(1),
    { type: 'deliver-event', index: 0 },
    { type: 'advance-time', durationMs: 1500 },
    ANSWER_REQUESTS,
    { type: 'reset-cache' },
    { type: 'restart' }
  ],
  'keeps two replies in order after a crash while the first is being stored': [
    DELIVER_EVERYTHING,
    { type: 'send' },
    { type: 'deliver-request', index: 0, outcome: 'success' },
    { type: 'schedule-crash', writeCount: 5 },
    { type: 'outage', durationMs: 13_993, outcome: '502-after-handling' }
  ],
  'neither hides nor marks as read a message that a closed chat missed while offline': [
    DELIVER_EVERYTHING,
    { type: 'close-chat' },
    { type: 'go-offline' },
    receiveMessages(1),
    { type: 'go-online' },
    receiveMessages(1),
    { type: 'deliver-event', index: 0 },
    { type: 'go-offline' },
    { type: 'open-chat', chatId: LONG_CHAT_ID },
    VIEW_LAST_MESSAGE
  ],
  'shows a gap before an accepted reply when the event of the previous message is lost': [
    DELIVER_EVERYTHING,
    { type: 'send' },
    receiveMessages(1),
    ANSWER_REQUESTS,
    { type: 'drop-socket' }
  ],
  'does not mark a chat as read up to a reply when its messages failed to load': [
    receiveMessages(1, EMPTY_CHAT_ID),
    DELIVER_EVERYTHING,
    { type: 'open-chat', chatId: EMPTY_CHAT_ID },
    { type: 'answer-all-requests', outcome: '503-before-handling' },
    { type: 'send' },
    DELIVER_EVERYTHING,
    VIEW_LAST_MESSAGE
  ],
  'does not mark a chat as read while its first unread message is in an older page': [
    receiveMessages(PAGE_SIZE + 1),
    DELIVER_EVERYTHING,
    VIEW_LAST_MESSAGE
  ]
}
