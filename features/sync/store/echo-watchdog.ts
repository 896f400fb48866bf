import type { Socket } from 'socket.io-client'

import type { Outbox } from '@/features/outbox/store/outbox'

import { echoEventSchema } from '../schemas/event.schema'

export const ECHO_TIMEOUT_MS = 3000

/**
 * Calls `onStalled` if the site accepts a message and the connected `socket` does not echo it as `message.new`.
 * Socket.IO's heartbeat would take 45 s to notice. Returns a function that stops watching.
 */
export function watchEchoes(socket: Socket, outbox: Outbox, userId: string, onStalled: () => void): () => void {
  /** An echo often precedes the response. */
  const echoedMessageIds = new Set<string>()
  const timers = new Set<ReturnType<typeof setTimeout>>()

  function clearTimers(): void {
    timers.forEach((timer) => clearTimeout(timer))
    timers.clear()
  }

  socket.on('disconnect', clearTimers)
  socket.onAny((eventName: string, payload: unknown) => {
    const message = eventName === 'message.new' ? echoEventSchema.safeParse(payload).data?.message : undefined
    if (message?.authorId === userId) echoedMessageIds.add(message.id)
  })
  const unsubscribe = outbox.onMessageAccepted(({ id }) => {
    if (!socket.connected) return
    const timer = setTimeout(() => {
      timers.delete(timer)
      if (!echoedMessageIds.delete(id)) onStalled()
    }, ECHO_TIMEOUT_MS)
    timers.add(timer)
  })

  return () => {
    unsubscribe()
    clearTimers()
  }
}
