import { setAppState } from '@/test/helpers/app-state'
import { registerCleanup } from '@/test/helpers/cleanup'
import { installFakeClock } from '@/test/helpers/fake-clock'

import { delayIosSuspension, EXPIRY_WARNING_DELAY_MS } from './background-execution'

const mockTaskNames = new Set()

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    beginTask: async (name) => mockTaskNames.add(name),
    endTask: async (name) => mockTaskNames.delete(name)
  })
}))

function startDelay() {
  const onExpiring = jest.fn()
  const endDelay = delayIosSuspension(onExpiring)
  registerCleanup(endDelay)
  return { onExpiring, endDelay }
}

beforeEach(installFakeClock)

it('ends only its own task', () => {
  startDelay()

  startDelay().endDelay()

  expect(mockTaskNames.size).toBe(1)
})

it('warns before the background time runs out', () => {
  const { onExpiring } = startDelay()

  setAppState('background')
  jest.advanceTimersByTime(EXPIRY_WARNING_DELAY_MS)

  expect(onExpiring).toHaveBeenCalledTimes(1)
})

it.each([
  ['the app has returned to the foreground', () => setAppState('active')],
  ['the delay has ended', (endDelay) => endDelay()]
])('does not warn after %s', (_name, cancelWarning) => {
  const { onExpiring, endDelay } = startDelay()
  setAppState('background')

  cancelWarning(endDelay)
  jest.advanceTimersByTime(EXPIRY_WARNING_DELAY_MS)

  expect(onExpiring).not.toHaveBeenCalled()
})

it('replaces an expired task on return to the foreground', () => {
  startDelay()
  setAppState('background')
  mockTaskNames.clear()

  setAppState('active')

  expect(mockTaskNames.size).toBe(1)
})
