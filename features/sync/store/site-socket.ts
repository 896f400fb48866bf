import { describeEventError } from '@/lib/diagnostics/problem'
import { reportBackgroundError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import { keepSocketConnected } from '@/lib/network/socket-connection'

import type { EchoWatchdog } from './echo-watchdog'
import { applySiteEvent, type EventTargets } from './site-events'
import { TYPING_INTERVAL_MS } from './typing-store'

export interface SiteSocket {
  /** Connects at once if the socket is down. */
  skipBackoff(): void
  sendTyping(chatId: string): void
  close(): void
}

interface SiteSocketDependencies {
  client: AccountClient
  echoWatchdog: EchoWatchdog
  eventTargets: EventTargets
  /** Not called for `close`. */
  onConnectionChange(isConnected: boolean): void
}

/** Opens the account's socket, keeps it connected and applies its events to `eventTargets`. */
export function openSiteSocket(dependencies: SiteSocketDependencies): SiteSocket {
  const { client, echoWatchdog, eventTargets, onConnectionChange } = dependencies
  const socket = client.createSocket('/')
  let lastTyping = { chatId: '', sentAtMs: 0 }

  function handleLostEvent(name: string, error: unknown): void {
    client.problemLog.addProblem(describeEventError(name, error))
    eventTargets.messageStore.setConnected(socket.connected)
    eventTargets.schedulePull()
  }

  socket.onAny((name: string, payload: unknown) =>
    applySiteEvent(eventTargets, name, payload).catch((error: unknown) => handleLostEvent(name, error))
  )
  socket.on('connect', () => onConnectionChange(true))
  socket.on('disconnect', () => onConnectionChange(false))
  // A socket is inactive when the site itself refused it, which may mean that the token is revoked.
  socket.on('connect_error', () => {
    if (!socket.active) client.confirmAuthorization().catch(reportBackgroundError)
  })
  const stopWatching = echoWatchdog.watchSocket(socket)
  const closeSocket = keepSocketConnected(socket)

  return {
    skipBackoff: () => void socket.connect(),
    sendTyping(chatId) {
      const isRepeat = lastTyping.chatId === chatId && Date.now() - lastTyping.sentAtMs < TYPING_INTERVAL_MS
      if (isRepeat || !socket.connected) return
      lastTyping = { chatId, sentAtMs: Date.now() }
      socket.emit('chat.typing', { chatId, userId: client.userId })
    },
    close() {
      stopWatching()
      closeSocket()
    }
  }
}
