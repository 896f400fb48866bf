import type { Socket } from 'socket.io-client'

import type { Message } from '@/features/messages/schemas/message.schema'
import type { Outbox } from '@/features/outbox/store/outbox'

export const MIN_ECHO_TIMEOUT_MS = 3000
/** Socket.IO's heartbeat notices a stall within this time. */
const MAX_ECHO_TIMEOUT_MS = 45_000

/**
 * Detects a stalled socket: the site accepts a message, and the socket does not echo it as `message.new`. A busy host
 * echoes late, so the timeout doubles when it expires, and follows the delay of the echoes that arrive.
 */
export interface EchoWatchdog {
  /** Disconnects `socket` when an echo times out. Returns a function that stops watching. */
  watchSocket(socket: Socket): () => void
  /** Receives the message of each `message.new` event, before the outbox does. */
  receiveMessage(message: Pick<Message, 'id' | 'clientMessageId'>): void
}

interface EchoWait {
  startedAtMs: number
  timer: ReturnType<typeof setTimeout>
}

export function createEchoWatchdog(outbox: Pick<Outbox, 'entries' | 'onMessageAccepted'>): EchoWatchdog {
  const waitsByMessageId = new Map<string, EchoWait>()
  /** The messages whose echo has preceded the response, until the outbox reports their acceptance. */
  const echoedMessageIds = new Set<string>()
  let timeoutMs = MIN_ECHO_TIMEOUT_MS

  function changeTimeout(nextTimeoutMs: number): void {
    timeoutMs = Math.min(MAX_ECHO_TIMEOUT_MS, Math.max(MIN_ECHO_TIMEOUT_MS, nextTimeoutMs))
  }

  /** One fast echo at most halves the timeout, because a busy host's delay varies. */
  function recordEchoDelay(delayMs: number): void {
    changeTimeout(Math.max(2 * delayMs, timeoutMs / 2))
  }

  function cancelWaits(): void {
    waitsByMessageId.forEach(({ timer }) => clearTimeout(timer))
    waitsByMessageId.clear()
  }

  return {
    watchSocket(socket) {
      function handleTimeout(): void {
        changeTimeout(2 * timeoutMs)
        socket.disconnect()
      }

      socket.on('disconnect', cancelWaits)
      const unsubscribe = outbox.onMessageAccepted(({ id }) => {
        if (echoedMessageIds.delete(id)) return recordEchoDelay(0)
        if (!socket.connected) return
        waitsByMessageId.set(id, { startedAtMs: Date.now(), timer: setTimeout(handleTimeout, timeoutMs) })
      })
      return () => {
        unsubscribe()
        cancelWaits()
      }
    },
    receiveMessage({ id, clientMessageId }) {
      if (clientMessageId !== null && outbox.entries.getState().has(clientMessageId)) echoedMessageIds.add(id)
      const wait = waitsByMessageId.get(id)
      if (!wait) return
      clearTimeout(wait.timer)
      waitsByMessageId.delete(id)
      recordEchoDelay(Date.now() - wait.startedAtMs)
    }
  }
}
