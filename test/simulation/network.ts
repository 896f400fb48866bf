import { EventEmitter } from 'node:events'

import type { AxiosAdapter } from 'axios'

import type { SiteEvent, SiteRequest } from './site-model'

export const REQUEST_OUTCOMES = [
  'success',
  'request-dropped',
  'response-dropped',
  '503-before-handling',
  '502-after-handling'
] as const
export type RequestOutcome = (typeof REQUEST_OUTCOMES)[number]

interface PendingRequest extends SiteRequest {
  sendResponse(status: number, data: unknown): void
  resetConnection(): void
}

/** Removes and returns the item at `index` modulo the length. */
function takeItem<Item>(items: Item[], index: number): Item | undefined {
  return items.splice(index % Math.max(1, items.length), 1)[0]
}

/** The members of a Socket.IO client that the app uses. Events that are queued when it disconnects are lost. */
class SimulatedSocket extends EventEmitter {
  connected = false
  queuedEvents: SiteEvent[] = []

  connect() {
    if (this.connected) return
    this.connected = true
    this.emit('connect')
  }

  disconnect() {
    if (!this.connected) return
    this.connected = false
    this.queuedEvents = []
    this.emit('disconnect')
  }

  onAny(listener: (name: string, payload: unknown) => void) {
    this.on('any', listener)
  }

  override off() {
    return this.removeAllListeners()
  }
}

export type Network = ReturnType<typeof createNetwork>

/** Holds every request, response and event until a step delivers or drops it, in any order. */
export function createNetwork(handleRequest: (request: SiteRequest) => unknown) {
  const requests: PendingRequest[] = []
  const responses: (() => void)[] = []
  let socket = new SimulatedSocket()

  // A request stays queued after a timeout, an abort or a restart, because the site may still receive it.
  const httpAdapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      const resetConnection = () => reject(new Error(`No response: ${config.url}`))
      setTimeout(resetConnection, config.timeout)
      config.signal?.addEventListener?.('abort', resetConnection)
      requests.push({
        method: String(config.method),
        path: String(config.url),
        cursor: config.params?.cursor,
        body: config.data && JSON.parse(config.data),
        sendResponse: (status, data) => resolve({ status, data, config, statusText: '', headers: {} }),
        resetConnection
      })
    })

  function deliverRequest(index: number, outcome: RequestOutcome) {
    const request = takeItem(requests, index)
    if (!request || outcome === 'request-dropped') return
    if (outcome === '503-before-handling') return void responses.push(() => request.sendResponse(503, {}))

    const body = handleRequest(request)
    if (outcome === 'success') responses.push(() => request.sendResponse(200, body))
    if (outcome === 'response-dropped') responses.push(request.resetConnection)
    if (outcome === '502-after-handling') responses.push(() => request.sendResponse(502, {}))
  }

  return {
    httpAdapter,
    deliverRequest,
    createSocket: () => (socket = new SimulatedSocket()),
    dropSocket: () => socket.disconnect(),
    getRequestCount: () => requests.length,
    getResponseCount: () => responses.length,
    isIdle: () => requests.length + responses.length + socket.queuedEvents.length === 0,
    deliverResponse: (index: number) => takeItem(responses, index)?.(),
    queueEvent(event: SiteEvent) {
      if (socket.connected) socket.queuedEvents.push(event)
    },
    deliverEvent(index: number) {
      const event = takeItem(socket.queuedEvents, index)
      if (event) socket.emit('any', event.name, event.payload)
    }
  }
}
