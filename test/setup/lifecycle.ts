import { setMaxListeners } from 'node:events'

import { configure } from '@testing-library/react-native'

import { fakeAppState } from '../helpers/app-state'
import { runCleanups } from '../helpers/cleanup'
import { assertNoConsoleOutput, captureConsoleOutput } from '../helpers/console-output'

// `findBy` queries wait for real HTTP responses, which are slow on a loaded machine.
configure({ asyncUtilTimeout: 15_000 })
// More than Node's default of 10 services listen to one account's abort signal.
setMaxListeners(0)
captureConsoleOutput()

afterEach(async () => {
  await runCleanups()
  fakeAppState.currentState = 'active'
  assertNoConsoleOutput()
})
