import { focusManager } from '@tanstack/react-query'
import type { Socket } from 'socket.io-client'

import type { ChatCache } from '@/features/chats/store/chat-cache'
import type { ReadMarks } from '@/features/chats/store/read-marks'
import type { MessageStore } from '@/features/messages/store/message-store'
import type { Outbox } from '@/features/outbox/store/outbox'
import { createCoalescedTask } from '@/lib/async/task-queue'
import { reportBackgroundError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import { isApiError } from '@/lib/network/api-error'
import { subscribeToResume } from '@/lib/network/resume-events'
import { keepSocketConnected } from '@/lib/network/socket-connection'

import { isCursorExpiredError, pullChatChanges } from './chat-changes'
import { applySiteEvent } from './site-events'
import { createTypingStore, TYPING_INTERVAL_MS, type TypingStore } from './typing-store'

const POLL_INTERVAL_MS = 15_000

/** Keeps the active account current. It is the only owner of that account's socket. */
export interface Sync {
  typing: TypingStore
  start(): void
  stop(): void
  /** Fetches the user's role and the changes since the last sync. */
  synchronize(): Promise<void>
  /** Tells teammates that the user is writing a reply. Safe to call on every keystroke. */
  sendTyping(chatId: string): void
}

interface SyncDependencies {
  client: AccountClient
  chatCache: ChatCache
  messageStore: MessageStore
  outbox: Outbox
  readMarks: ReadMarks
  refreshRole(): Promise<void>
  resetCache(): Promise<void>
}

export function createSync(dependencies: SyncDependencies): Sync {
  const { client, chatCache, messageStore, outbox } = dependencies
  const typing = createTypingStore(client.signal)
  const eventTargets = { userId: client.userId, chatCache, messageStore, typing }
  let socket: Socket | null = null
  let cleanups: (() => void)[] = []
  let hasSyncFailed = false
  let lastTyping = { chatId: '', sentAtMs: 0 }

  async function pullChanges(): Promise<void> {
    try {
      await pullChatChanges(client, chatCache)
    } catch (error) {
      if (!isCursorExpiredError(error)) throw error
      await dependencies.resetCache()
    }
  }

  const synchronize = createCoalescedTask(async () => {
    // The role comes first because a change of it resets the cache, but its failure must not hold back messages.
    await dependencies.refreshRole().finally(pullChanges)
    hasSyncFailed = false
    dependencies.readMarks.sendStoredMarks()
    // The site answers again, so screens that could not reach it recover without a tap.
    void client.queryClient.refetchQueries({
      type: 'active',
      predicate: (query) => isApiError(query.state.error, 'unreachable')
    })
  })

  function handleSyncError(error: unknown): void {
    // Polling repeats a failed sync, and only the first failure in a row is reported.
    if (!hasSyncFailed) reportBackgroundError(error)
    hasSyncFailed = true
  }

  function requestSync(): void {
    synchronize().catch(handleSyncError)
  }

  function recoverMissedEvents(): void {
    messageStore.setConnected(socket?.connected ?? false)
    requestSync()
  }

  function pollIfStale(): void {
    const mayBeStale = !socket?.connected || hasSyncFailed || client.siteState.getState().isUnreachable
    if (mayBeStale && focusManager.isFocused()) requestSync()
  }

  function openSocket(): Socket {
    const newSocket = client.createSocket('/')
    // Sync fetches whatever a malformed event was about, and the complete chat after an assignment.
    newSocket.onAny((name: string, payload: unknown) =>
      applySiteEvent(eventTargets, name, payload).catch(recoverMissedEvents)
    )
    newSocket.on('chat.assigned', requestSync)
    newSocket.on('connect', recoverMissedEvents)
    newSocket.on('disconnect', () => messageStore.setConnected(false))
    newSocket.on('connect', outbox.skipBackoff)
    // A socket is inactive when the site itself refused it, which may mean that the token is revoked.
    newSocket.on('connect_error', () => {
      if (!newSocket.active) client.confirmAuthorization().catch(reportBackgroundError)
    })
    return newSocket
  }

  function startSync(): void {
    if (socket || client.signal.aborted) return
    socket = openSocket()
    const pollTimer = setInterval(pollIfStale, POLL_INTERVAL_MS)
    cleanups = [
      keepSocketConnected(socket),
      subscribeToResume(requestSync),
      // Without a socket there is no echo to update the row of a chat whose message was just accepted.
      outbox.entries.subscribe((entries, previousEntries) => {
        if (entries.size < previousEntries.size) pollIfStale()
      }),
      () => clearInterval(pollTimer)
    ]
    requestSync()
  }

  function stopSync(): void {
    cleanups.forEach((cleanUp) => cleanUp())
    cleanups = []
    socket = null
    messageStore.setConnected(false)
  }

  function sendTyping(chatId: string): void {
    const isRepeat = lastTyping.chatId === chatId && Date.now() - lastTyping.sentAtMs < TYPING_INTERVAL_MS
    if (isRepeat || !socket?.connected) return
    lastTyping = { chatId, sentAtMs: Date.now() }
    socket.emit('chat.typing', { chatId, userId: client.userId })
  }

  client.signal.addEventListener('abort', stopSync)
  return { typing, start: startSync, stop: stopSync, synchronize, sendTyping }
}
