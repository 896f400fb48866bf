import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'
import fc from 'fast-check'

import { PAGE_SIZE } from './message-pages'
import { OUTAGE_OUTCOMES, REQUEST_OUTCOMES } from './network'
import { CHAT_IDS } from './site-model'

const chatId = fc.constantFrom(...CHAT_IDS)
/** Selects one of the queued items, modulo their count. */
const index = fc.nat(7)
/** Selects one of a chat's newest messages, counted from the end. */
const messageIndex = fc.nat(15).map((offset) => -1 - offset)
/** Events mostly arrive in order, and an overtaken one is exempt from some checks. */
const eventIndex = fc.oneof(fc.constant(0), index)
const outcome = fc.oneof(fc.constant('success' as const), fc.constantFrom(...REQUEST_OUTCOMES))
/** Shorter than a backoff delay, longer than a cache flush, and longer than a request timeout. */
const durationMs = fc.constantFrom(100, 1500, 20_000)
const outageDurationMs = fc.oneof(
  { weight: 5, arbitrary: fc.nat(30_000) },
  { weight: 4, arbitrary: fc.nat(3 * millisecondsInMinute) },
  { weight: 1, arbitrary: fc.nat(millisecondsInHour) }
)

function defineStep<const Type extends string, Fields>(
  type: Type,
  weight: number,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> }
) {
  return { weight, arbitrary: fc.record<Fields>(fields).map((values) => ({ type, ...values })) }
}

const stepArbitrary = fc.oneof(
  defineStep('send', 6, {}),
  defineStep('retry', 2, { index }),
  defineStep('load-gap', 4, { index, page: fc.constantFrom('olderPage', 'newerPage') }),
  defineStep('jump', 2, { index: messageIndex }),
  defineStep('open-search-result', 1, { index: messageIndex }),
  defineStep('view-message', 4, { index: fc.oneof(fc.constant(-1), messageIndex) }),
  defineStep('open-chat', 3, { chatId }),
  defineStep('close-chat', 1, {}),
  defineStep('receive', 6, { chatId, count: fc.constantFrom(1, 1, 2, PAGE_SIZE + 1) }),
  defineStep('receive-reaction', 1, { chatId, index: messageIndex, emoji: fc.constantFrom('👍', '😂', '') }),
  defineStep('report-status', 4, { chatId, index, status: fc.constantFrom('delivered', 'read', 'failed') }),
  defineStep('deliver-request', 6, { index, outcome }),
  defineStep('deliver-response', 5, { index }),
  defineStep('deliver-event', 12, { index: eventIndex }),
  defineStep('answer-all-requests', 6, { outcome }),
  defineStep('deliver-everything', 3, {}),
  defineStep('advance-time', 5, { durationMs }),
  defineStep('outage', 1, { durationMs: outageDurationMs, outcome: fc.constantFrom(...OUTAGE_OUTCOMES) }),
  defineStep('synchronize', 3, {}),
  defineStep('reset-cache', 1, {}),
  defineStep('drop-socket', 2, {}),
  defineStep('stall-socket', 1, {}),
  defineStep('go-offline', 1, {}),
  defineStep('go-online', 3, {}),
  defineStep('restart', 1, {}),
  defineStep('schedule-crash', 1, { writeCount: fc.nat(8) })
)

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never

export const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 120, size: 'max' })
