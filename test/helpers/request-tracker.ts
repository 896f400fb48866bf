import { setImmediate as waitForEventLoop } from 'node:timers/promises'

import { getAdapter, type AxiosAdapter } from 'axios'

import { waitUntil } from './wait-until'

/** Returns an axios adapter that passes each request to `innerAdapter` and tracks those in flight. */
export function createRequestTracker(innerAdapter: Parameters<typeof getAdapter>[0] = 'http') {
  const sendRequest = getAdapter(innerAdapter)
  const pendingRequests = new Set<Parameters<AxiosAdapter>[0]>()

  const adapter: AxiosAdapter = (request) => {
    pendingRequests.add(request)
    return sendRequest(request).finally(() => pendingRequests.delete(request))
  }

  /** Resolves once no request is in flight, including any that a response has started. */
  function waitForRequests() {
    return waitUntil(async () => {
      await waitForEventLoop()
      expect([...pendingRequests].map(({ url }) => url)).toEqual([])
    })
  }

  return { adapter, waitForRequests }
}
