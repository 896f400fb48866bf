import { focusManager, onlineManager } from '@tanstack/react-query'
import type { Socket } from 'socket.io-client'

import { getBackoffDelayMs } from '../async/backoff'

/**
 * Connects `socket` and reconnects it with backoff until the returned function is called. The reconnection built into
 * socket.io-client is not enough: it stops after a middleware error or a disconnect by the server.
 */
export function keepSocketConnected(socket: Socket): () => void {
  let retryIndex = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  function connectSocket(): void {
    clearTimeout(retryTimer)
    if (onlineManager.isOnline()) socket.connect()
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer)
    retryTimer = setTimeout(connectSocket, getBackoffDelayMs(retryIndex))
    retryIndex += 1
  }

  socket.on('connect', () => (retryIndex = 0))
  socket.on('connect_error', scheduleRetry)
  socket.on('disconnect', scheduleRetry)
  const unsubscribeOnline = onlineManager.subscribe((isOnline) => (isOnline ? connectSocket() : socket.disconnect()))
  const unsubscribeFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) connectSocket()
  })
  connectSocket()

  return () => {
    unsubscribeOnline()
    unsubscribeFocus()
    clearTimeout(retryTimer)
    socket.off()
    socket.disconnect()
  }
}
