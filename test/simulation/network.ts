import type { AxiosAdapter } from 'axios'

import type { SiteEvent, SiteRequest } from './site-model'
import { SimulatedSocket } from './socket'

export const OUTAGE_OUTCOMES = [
  'request-dropped',
  'response-dropped',
  '503-before-handling',
  '502-after-handling',
  '500-before-handling'
] as const
export const REQUEST_OUTCOMES = ['success', ...OUTAGE_OUTCOMES, 'reply-refused'] as const
export type RequestOutcome = (typeof REQUEST_OUTCOMES)[number]

const CONNECTION_ERROR = new Error('The connection was reset')

interface PendingRequest extends SiteRequest {
  sendResponse(status: number, data: unknown): void
  resetConnection(): void
}

/** Removes and returns the item at `index` modulo the length. */
function takeItem<Item>(items: Item[], index: number): Item | undefined {
  return items.splice(index % Math.max(1, items.length), 1)[0]
}

export type Network = ReturnType<typeof createNetwork>

/** Holds every request, response and event until a step delivers or drops it, in any order. */
export function createNetwork(
  handleRequest: (request: SiteRequest) => unknown,
  onReplyError: (replyBody: string, statusCode: number) => void
) {
  const requests: PendingRequest[] = []
  const responses: (() => void)[] = []
  const reorderedMessageIds = new Set<string>()
  let socket = new SimulatedSocket()

  // A request stays queued after a timeout, an abort or a restart, because the site may still receive it.
  const httpAdapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      const resetConnection = () => reject(CONNECTION_ERROR)
      const timeoutTimer = setTimeout(resetConnection, config.timeout)
      config.signal?.addEventListener?.('abort', resetConnection)
      requests.push({
        method: String(config.method),
        path: String(config.url),
        params: config.params ?? {},
        body: config.data && JSON.parse(config.data),
        resetConnection,
        sendResponse(status, data) {
          clearTimeout(timeoutTimer)
          config.signal?.removeEventListener?.('abort', resetConnection)
          resolve({ status, data, config, statusText: '', headers: {} })
        }
      })
    })

  function answerWithError(request: PendingRequest, statusCode: number) {
    if (request.body?.clientMessageId) onReplyError(request.body.body, statusCode)
    responses.push(() => request.sendResponse(statusCode, {}))
  }

  function deliverRequest(index: number, outcome: RequestOutcome) {
    const request = takeItem(requests, index)
    if (!request || outcome === 'request-dropped') return
    if (outcome === '503-before-handling') return answerWithError(request, 503)
    if (outcome === '500-before-handling') return answerWithError(request, 500)
    if (outcome === 'reply-refused' && request.body?.clientMessageId) return answerWithError(request, 422)

    const body = handleRequest(request)
    if (outcome === 'success' || outcome === 'reply-refused') responses.push(() => request.sendResponse(200, body))
    if (outcome === 'response-dropped') responses.push(request.resetConnection)
    if (outcome === '502-after-handling') responses.push(() => request.sendResponse(502, {}))
  }

  function hasEvents() {
    return socket.queuedEvents.length > 0 && !socket.isStalled
  }

  function deliverEvent(index: number) {
    const event = hasEvents() && takeItem(socket.queuedEvents, index)
    if (!event) return
    const { message } = event.payload
    for (const { message: other } of socket.queuedEvents.map(({ payload }) => payload)) {
      const isSameChat = message?.type === 'text' && other?.type === 'text' && other.chatId === message.chatId
      if (isSameChat && other.revision < message.revision) reorderedMessageIds.add(other.id).add(message.id)
    }
    socket.emit('any', event.name, event.payload)
  }

  return {
    httpAdapter,
    hasEvents,
    deliverEvent,
    deliverRequest,
    createSocket: () => (socket = new SimulatedSocket()),
    dropSocket: () => socket.disconnect(),
    stallSocket: () => socket.stall(),
    getRequestCount: () => requests.length,
    getResponseCount: () => responses.length,
    hasRequests: () => requests.length + responses.length > 0,
    deliverResponse: (index: number) => takeItem(responses, index)?.(),
    queueEvent(event: SiteEvent) {
      if (socket.connected) socket.queuedEvents.push(event)
    },
    /** Whether the message's event is in transit on the open connection. */
    isEventQueued: (messageId: string) => socket.queuedEvents.some(({ payload }) => payload.message?.id === messageId),
    /** Whether the message's event overtook, or was overtaken by, that of another message of its chat. */
    isEventReordered: (messageId: string) => reorderedMessageIds.has(messageId)
  }
}
