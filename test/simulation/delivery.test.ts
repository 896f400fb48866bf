import fc from 'fast-check'

import { runSimulation } from './simulation'
import { stepsArbitrary } from './steps'

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 150)
const SEED = Number(process.env.SEED ?? 1)
const TIMEOUT_PER_SEQUENCE_MS = 1000

jest.mock('socket.io-client', () => ({ io: jest.fn() }))

// Without its random jitter, a seed always produces the same run.
jest.mock('@/lib/backoff', () => ({ getBackoffDelayMs: () => 1000 }))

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
