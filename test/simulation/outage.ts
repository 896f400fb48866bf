import assert from 'node:assert/strict'

import type { OutboxEntry } from '@/features/outbox/schemas/outbox.schema'
import { isPending } from '@/features/outbox/utils/outbox-entry'

import type { Step } from './steps'

/** In a long outage, an interval exceeds the request timeout, so timeouts mix with the step's `outcome`. */
const OUTAGE_INTERVAL_COUNT = 12
const INTERVALS_PER_REPLY = 4
const RECOVERY_DURATION_MS = 35_000
const RECOVERY_INTERVAL_MS = 5000

/** Ends every request with `outcome` for `durationMs`, then checks that the outbox drains without any user action. */
export async function runOutage(
  { durationMs, outcome }: Extract<Step, { type: 'outage' }>,
  runStep: (step: Step) => Promise<void>,
  getEntries: () => OutboxEntry[]
) {
  await runStep({ type: 'go-online' })
  await runStep({ type: 'drop-socket' })
  for (let index = 0; index < OUTAGE_INTERVAL_COUNT; index += 1) {
    if (index % INTERVALS_PER_REPLY === 0) await runStep({ type: 'send' })
    await runStep({ type: 'advance-time', durationMs: Math.ceil(durationMs / OUTAGE_INTERVAL_COUNT) })
    await runStep({ type: 'answer-all-requests', outcome })
  }

  for (let elapsedMs = 0; elapsedMs < RECOVERY_DURATION_MS; elapsedMs += RECOVERY_INTERVAL_MS) {
    await runStep({ type: 'advance-time', durationMs: RECOVERY_INTERVAL_MS })
    await runStep({ type: 'deliver-everything' })
    if (!getEntries().some(isPending)) return
  }
  assert.fail(`Replies are still pending ${RECOVERY_DURATION_MS} ms after an outage of ${durationMs} ms`)
}
