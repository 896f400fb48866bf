import fc from 'fast-check'

import { runSimulation } from './simulation'
import { CHAT_IDS } from './site-model'
import { stepsArbitrary } from './steps'

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 150)
const SEED = Number(process.env.SEED ?? 1)
const TIMEOUT_PER_SEQUENCE_MS = 1000

jest.mock('socket.io-client', () => ({ io: jest.fn() }))

// Without its random jitter, a seed always produces the same run.
jest.mock('@/lib/async/backoff', () => ({ getBackoffDelayMs: () => 1000 }))

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it(
  'loses, duplicates and reorders no message and lowers no status, under any sequence of faults',
  async () => {
    const property = fc
      .asyncProperty(stepsArbitrary, runSimulation)
      .beforeEach(() => jest.setSystemTime(new Date('2026-03-02T09:00:00Z')))

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT, includeErrorInReport: true })
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS
)

it('recovers a message whose event is overtaken before a sync and lost after it', async () => {
  const [chatId] = CHAT_IDS
  const answerRequests = { type: 'answer-all-requests', outcome: 'success' } as const

  const simulation = runSimulation([
    { type: 'deliver-everything' },
    { type: 'receive', chatId },
    { type: 'receive', chatId },
    { type: 'deliver-event', index: 1 },
    { type: 'synchronize' },
    answerRequests,
    answerRequests,
    { type: 'drop-socket' }
  ])

  await expect(simulation).resolves.toBeUndefined()
})
