import { onlineManager } from '@tanstack/react-query'
import { millisecondsInMinute } from 'date-fns/constants'
import type { Socket } from 'socket.io-client'

import { applyJitter } from '../async/backoff'
import { subscribeToResume } from './resume-events'

const INITIAL_DELAY_MS = 500
const BACKOFF_FACTOR = 3
/** Callers poll while their socket is down, so a host that blocks sockets is asked rarely. */
const MAX_DELAY_MS = 5 * millisecondsInMinute
/** Some hosts accept each socket and soon close it, so a shorter connection does not reset the backoff. */
const STABLE_CONNECTION_MS = 20_000

/**
 * Connects `socket` and reconnects it with backoff until the returned function is called. The reconnection built into
 * socket.io-client is not enough: it stops after a middleware error or a disconnect by the server.
 */
export function keepSocketConnected(socket: Socket): () => void {
  let retryIndex = 0
  /** While connected, it resets the backoff; otherwise it starts the next attempt. */
  let timer: ReturnType<typeof setTimeout> | undefined

  function replaceTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer)
    timer = setTimeout(callback, delayMs)
  }

  function connectSocket(): void {
    if (onlineManager.isOnline()) socket.connect()
  }

  function scheduleRetry(): void {
    replaceTimer(connectSocket, applyJitter(Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * BACKOFF_FACTOR ** retryIndex)))
    retryIndex += 1
  }

  socket.on('connect', () => replaceTimer(() => (retryIndex = 0), STABLE_CONNECTION_MS))
  socket.on('connect_error', scheduleRetry)
  socket.on('disconnect', scheduleRetry)
  const unsubscribeResume = subscribeToResume(() => {
    if (socket.connected) return
    clearTimeout(timer)
    connectSocket()
  })
  const unsubscribeOnline = onlineManager.subscribe((isOnline) => {
    if (isOnline) return
    socket.disconnect()
    // Failures on one network say nothing about the next.
    retryIndex = 0
  })
  connectSocket()

  return () => {
    unsubscribeResume()
    unsubscribeOnline()
    clearTimeout(timer)
    socket.off()
    socket.disconnect()
  }
}
