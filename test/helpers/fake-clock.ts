import { registerCleanup } from './cleanup'

const IO_SCHEDULERS: FakeableAPI[] = ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate']

/**
 * Lets the test skip ahead with `jest.advanceTimersByTime` or `advanceClock`. Time also keeps passing at its normal
 * rate, so real HTTP works. Call it before starting the app; the stand-in shares the clock.
 */
export function installFakeClock() {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: IO_SCHEDULERS })
  registerCleanup(() => jest.useRealTimers())
}

/** Like `installFakeClock`, but time passes only when the test advances it, so no timer can expire on a slow machine. */
export function installStoppedClock() {
  jest.useFakeTimers({ doNotFake: IO_SCHEDULERS })
  registerCleanup(() => jest.useRealTimers())
}

/** Moves the date forward without running any timer, as when the phone suspends the app. */
export function advanceClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs)
}
