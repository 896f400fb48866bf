import fc from 'fast-check'

import { REQUEST_OUTCOMES } from './network'
import { CHAT_IDS } from './site-model'

const chatId = fc.constantFrom(...CHAT_IDS)
/** Selects one of the queued items, modulo their count. */
const index = fc.nat(7)
const outcome = fc.oneof(fc.constant('success' as const), fc.constantFrom(...REQUEST_OUTCOMES))
/** Shorter than a backoff delay, longer than a cache flush, and longer than a request timeout. */
const durationMs = fc.constantFrom(100, 1500, 20_000)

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
  defineStep('open-chat', 2, { chatId }),
  defineStep('receive', 2, { chatId }),
  defineStep('report-status', 6, { chatId, index, status: fc.constantFrom('delivered', 'read', 'failed') }),
  defineStep('deliver-request', 6, { index, outcome }),
  defineStep('deliver-response', 5, { index }),
  defineStep('deliver-event', 8, { index }),
  defineStep('answer-all-requests', 6, { outcome }),
  defineStep('deliver-everything', 2, {}),
  defineStep('advance-time', 5, { durationMs }),
  defineStep('synchronize', 3, {}),
  defineStep('drop-socket', 1, {}),
  defineStep('go-offline', 1, {}),
  defineStep('go-online', 3, {}),
  defineStep('restart', 1, {}),
  defineStep('schedule-crash', 1, { writeCount: fc.nat(8) })
)

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never

export const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 120, size: 'max' })
