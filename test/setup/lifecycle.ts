import { setMaxListeners } from 'node:events'

import { timeoutManager } from '@tanstack/react-query'

import { fakeAppState } from '../helpers/app-state'
import { runCleanups } from '../helpers/cleanup'
import { assertNoConsoleOutput, captureConsoleOutput } from '../helpers/console-output'

// A query that is cancelled by a disposal still schedules its garbage collection, which must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer)
})
// More than Node's default of 10 services listen to one account's abort signal.
setMaxListeners(0)
captureConsoleOutput()

afterEach(async () => {
  await runCleanups()
  fakeAppState.currentState = 'active'
  assertNoConsoleOutput()
})
