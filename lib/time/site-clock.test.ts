import { createFakeKeyValueStorage } from '@/test/fakes/key-value-storage'
import { registerCleanup } from '@/test/helpers/cleanup'

import { createAccountStorage } from '../storage/account-storage'
import { createSiteClock } from './site-clock'

const HOUR_MS = 3_600_000

function createStorage() {
  const disposal = new AbortController()
  registerCleanup(() => disposal.abort())
  return createAccountStorage(createFakeKeyValueStorage(), 'account', disposal.signal)
}

it('restores the offset without a request', async () => {
  const storage = createStorage()
  createSiteClock(storage).applyDateHeader(new Date(Date.now() - 30 * HOUR_MS).toUTCString())
  const restartedClock = createSiteClock(storage)

  await restartedClock.restore()

  expect(restartedClock.offsetMs.getState() / HOUR_MS).toBeCloseTo(-30)
})

it('ignores a response without a Date header', () => {
  const clock = createSiteClock(createStorage())

  clock.applyDateHeader('')

  expect(clock.offsetMs.getState()).toBe(0)
})
