import { registerCleanup } from '@/test/helpers/cleanup'

import { createHttpClient } from './http'

it('tells fetch to follow no redirect and send no cookies', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network in this test'))
  registerCleanup(() => fetchSpy.mockRestore())
  const http = createHttpClient('https://shop.example', { isHttpAllowed: false, httpOptions: { adapter: 'fetch' } })

  await expect(http.sendRequest({ path: '/me' })).rejects.toMatchObject({ kind: 'unreachable' })

  expect(fetchSpy.mock.calls[0][1]).toMatchObject({ redirect: 'manual', credentials: 'omit' })
})
