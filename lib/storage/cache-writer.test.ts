import * as z from 'zod'

import { createFakeKeyValueStorage } from '@/test/fakes/key-value-storage'
import { registerCleanup } from '@/test/helpers/cleanup'

import { createCacheWriter } from './cache-writer'

it('reads no record while the cache is being cleared', async () => {
  const disposal = new AbortController()
  registerCleanup(() => disposal.abort())
  const cache = createCacheWriter(createFakeKeyValueStorage(), 'cache:', disposal.signal)
  const names = cache.openCache('names', z.string())
  names.write('1', 'Maya')
  await cache.flushCache()

  const [, name] = await Promise.all([cache.clearCache(), names.read('1')])

  expect(name).toBeNull()
})
