import fc from 'fast-check'

import { COUNTEREXAMPLES } from './counterexamples'
import { runSimulation } from './run-simulation'
import { stepsArbitrary } from './steps'

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 150)
const SEED = Number(process.env.SEED ?? 1)
const TIMEOUT_PER_SEQUENCE_MS = 1000
const START_TIME = new Date('2026-03-02T09:00:00Z')

jest.mock('socket.io-client', () => ({ io: jest.fn() }))

// IDs must stay unique although `Math.random` is constant.
jest.mock('@/lib/id', () => ({ createId: jest.requireActual('node:crypto').randomUUID }))

jest.mock('@/features/messages/utils/message-ranges', () => {
  const messageRanges = jest.requireActual('@/features/messages/utils/message-ranges')
  const { STORED_MESSAGE_COUNT } = jest.requireActual('./message-pages')
  return { ...messageRanges, trimRanges: (ranges: unknown[]) => messageRanges.trimRanges(ranges, STORED_MESSAGE_COUNT) }
})

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME })
  // Without random jitter, a seed always produces the same run.
  jest.spyOn(Math, 'random').mockReturnValue(0.5)
})
afterEach(() => jest.useRealTimers())

it(
  'keeps every invariant under any sequence of faults',
  async () => {
    const property = fc.asyncProperty(stepsArbitrary, runSimulation).beforeEach(() => jest.setSystemTime(START_TIME))

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT, includeErrorInReport: true })
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS
)

it.each(Object.entries(COUNTEREXAMPLES))('%s', async (_title, steps) => {
  await expect(runSimulation(steps)).resolves.toBeUndefined()
})
