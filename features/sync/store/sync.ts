import { focusManager, onlineManager } from '@tanstack/react-query'
import { millisecondsInMinute } from 'date-fns/constants'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { applyTeamMember } from '@/features/accounts/queries/team-cache'
import type { ChatCache } from '@/features/chats/store/chat-cache'
import type { ReadMarks } from '@/features/chats/store/read-marks'
import type { MessageStore } from '@/features/messages/store/message-store'
import type { Outbox } from '@/features/outbox/store/outbox'
import { getRandomDelayMs, type DelayRange } from '@/lib/async/backoff'
import { createCoalescedTask } from '@/lib/async/task-queue'
import { createThrottledTask } from '@/lib/async/throttle'
import { reportBackgroundError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import { findFailedQueries, retryFailedQueries } from '@/lib/network/failed-queries'
import { subscribeToResume } from '@/lib/network/resume-events'

import { createChatPuller } from './chat-puller'
import { createEchoWatchdog } from './echo-watchdog'
import { prefetchUnreadChats } from './message-prefetch'
import type { EventTargets } from './site-events'
import { openSiteSocket, type SiteSocket } from './site-socket'
import { createTypingStore, type TypingStore } from './typing-store'

const POLL_INTERVAL_MS = 15_000
const INACTIVE_POLL_INTERVAL_MS = millisecondsInMinute
/** Events carry no cursor. Advancing it this often keeps the next replay short. */
const CURSOR_INTERVAL_MS = 5 * millisecondsInMinute
/** Not every site closes a demoted user's socket, and their chats must be gone within a minute. */
const ROLE_MAX_AGE_MS = 52_000
const ROLE_TIMER_INTERVAL_MS = 5000
/** Each connection starts with a pull. If the socket connects within this time, no earlier pull is needed. */
const CONNECTION_WAIT_MS = 500
/** At launch, Chats fetches its newest rows itself, so the pull can wait longer. */
const FIRST_CONNECTION_WAIT_MS = 3000
// An event reaches a whole team at once, so each phone draws its own delays from these ranges.
const EVENT_PULL_DELAY: DelayRange = { minMs: 1000, maxMs: 2000 }
/** It starts after the range in which the counts are confirmed. Until then, a chat opens with the event's message. */
const EVENT_PREFETCH_DELAY: DelayRange = { minMs: millisecondsInMinute, maxMs: 3 * millisecondsInMinute }

export interface SyncState {
  /** Whether the socket is connected. */
  isLive: boolean
  /** When the site last answered a request for changes, by the device's clock. */
  lastSyncedAt: string | null
}

/** Decides when one account's chats are fetched. It is the only owner of that account's socket. */
export interface Sync {
  state: StoreApi<SyncState>
  typing: TypingStore
  /** Opens the socket and starts polling, for the active account in the foreground. */
  start(): void
  stop(): void
  /** From now on, polls slowly whenever another account is active, for the unread count in the account switcher. */
  pollWhileInactive(): void
  /** Fetches the user's role and the changes since the last sync. */
  synchronize(): Promise<void>
  /** Fetches the changes since the last sync. */
  pullChats(): Promise<void>
  /** Fetches the changes unless the socket has delivered them. It never rejects. */
  pullMissedChanges(): Promise<void>
  /** Replaces the cached chats. It never rejects: after a failure the old chats stay, and polling repeats it. */
  reloadChats(): Promise<void>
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
}

function startInterval(task: () => unknown, intervalMs: number): () => void {
  const timer = setInterval(task, intervalMs)
  return () => clearInterval(timer)
}

export function createSync(dependencies: SyncDependencies): Sync {
  const { client, chatCache, messageStore, outbox, readMarks, refreshRole } = dependencies
  const { queryClient, signal } = client
  const state = createStore<SyncState>(() => ({ isLive: false, lastSyncedAt: null }))
  const typing = createTypingStore(signal)
  const echoWatchdog = createEchoWatchdog(outbox)
  const puller = createChatPuller({ ...dependencies, onPulled: handlePulled, onFirstFailure: reportFailure })
  const schedulePull = createThrottledTask(puller.requestPull, getRandomDelayMs(EVENT_PULL_DELAY), signal)
  const prefetchChats = createCoalescedTask(async () => {
    if (socket) await prefetchUnreadChats(chatCache, messageStore)
  })
  const schedulePrefetch = createThrottledTask(prefetchChats, getRandomDelayMs(EVENT_PREFETCH_DELAY), signal)
  const eventTargets: EventTargets = {
    userId: client.userId,
    chatCache,
    messageStore,
    typing,
    schedulePull,
    onMessage: echoWatchdog.receiveMessage,
    onStatus: outbox.undeliveredReplies.receiveStatus,
    onTeamMember: (member) => applyTeamMember(client, member)
  }
  /** Null while sync is stopped. */
  let socket: SiteSocket | null = null
  let connectionTimer: ReturnType<typeof setTimeout> | undefined
  let roleCheckedAtMs = -Infinity
  let cleanups: (() => void)[] = []

  /** The site answers, so whatever has been waiting for it continues without a tap. */
  function handlePulled({ isRecovery }: { isRecovery: boolean }): void {
    state.setState({ lastSyncedAt: new Date().toISOString() })
    if (isRecovery) socket?.skipBackoff()
    readMarks.sendStoredMarks()
    void retryFailedQueries(queryClient)
    void outbox.sentReplies.checkStatuses()
    void prefetchChats()
  }

  /** An inactive account's failure would appear over another account's screens. */
  function reportFailure(error: unknown): void {
    if (socket) reportBackgroundError(error)
  }

  /** A failure is not reported: the next check follows within a minute. */
  function checkRole(): void {
    roleCheckedAtMs = Date.now()
    void Promise.allSettled([refreshRole()])
  }

  function checkRoleIfDue(): void {
    // The user may have set the clock back.
    if (Math.abs(Date.now() - roleCheckedAtMs) > ROLE_MAX_AGE_MS) checkRole()
  }

  async function pullMissedChanges(): Promise<void> {
    const hasFailure =
      puller.hasFailed() || client.siteState.getState().isUnreachable || findFailedQueries(queryClient).length > 0
    if (hasFailure || !state.getState().isLive) await puller.requestPull()
  }

  function setLive(isLive: boolean): void {
    state.setState({ isLive })
    messageStore.setConnected(isLive)
  }

  function handleConnectionChange(isConnected: boolean): void {
    setLive(isConnected)
    // A site closes the sockets of a user whose role has changed.
    if (!isConnected) return checkRole()
    clearTimeout(connectionTimer)
    void puller.requestPull()
    outbox.skipBackoff()
  }

  function handleOnlineChange(isOnline: boolean): void {
    if (!isOnline) return
    checkRole()
    pullUnlessConnectedSoon()
  }

  function pullUnlessConnectedSoon(): void {
    const waitMs = state.getState().lastSyncedAt === null ? FIRST_CONNECTION_WAIT_MS : CONNECTION_WAIT_MS
    clearTimeout(connectionTimer)
    connectionTimer = setTimeout(puller.requestPull, waitMs)
  }

  function startSync(): void {
    if (socket || signal.aborted) return
    checkRoleIfDue()
    pullUnlessConnectedSoon()
    socket = openSiteSocket({ client, echoWatchdog, eventTargets, onConnectionChange: handleConnectionChange })
    cleanups = [
      socket.close,
      onlineManager.subscribe(handleOnlineChange),
      // Without a socket, no echo updates the row of the chat.
      outbox.onMessageAccepted(pullMissedChanges),
      chatCache.onChatChanged(schedulePrefetch),
      startInterval(pullMissedChanges, POLL_INTERVAL_MS),
      startInterval(() => state.getState().isLive && puller.requestPull(), CURSOR_INTERVAL_MS),
      startInterval(checkRoleIfDue, ROLE_TIMER_INTERVAL_MS),
      () => clearTimeout(connectionTimer),
      () => setLive(false)
    ]
  }

  function stopSync(): void {
    cleanups.forEach((cleanUp) => cleanUp())
    cleanups = []
    socket = null
  }

  function pollWhileInactive(): void {
    const pullIfInactive = (): unknown => !socket && focusManager.isFocused() && puller.requestPull()
    // The delay lets the active account start first.
    const scheduleInactivePull = createThrottledTask(pullIfInactive, CONNECTION_WAIT_MS, signal)
    signal.addEventListener('abort', startInterval(pullIfInactive, INACTIVE_POLL_INTERVAL_MS))
    signal.addEventListener('abort', subscribeToResume(scheduleInactivePull))
    scheduleInactivePull()
  }

  signal.addEventListener('abort', stopSync)
  return {
    state,
    typing,
    pollWhileInactive,
    pullMissedChanges,
    start: startSync,
    stop: stopSync,
    pullChats: puller.pullChats,
    reloadChats: puller.requestReload,
    sendTyping: (chatId) => socket?.sendTyping(chatId),
    async synchronize() {
      const requests = [refreshRole(), puller.pullChats()]
      // A failure of one must not end the wait for the other.
      await Promise.allSettled(requests)
      await Promise.all(requests)
    }
  }
}
