import { onlineManager } from '@tanstack/react-query'
import type { Socket } from 'socket.io-client'
import * as z from 'zod'

import type { PushAccount, PushHandler, PushSource } from '@/adapters/push-gateway'
import { pushPayloadSchema, type PushPayload } from '@/adapters/push.schema'
import { createCoalescedTask } from '@/lib/async/task-queue'
import type { AccountClient } from '@/lib/network/account-client'
import { keepSocketConnected } from '@/lib/network/socket-connection'
import type { RecordStore } from '@/lib/storage/record-store'

import { fetchAllMissedPushes } from './missed-pushes'

const CURSOR_ID = 'cursor'
/** Socket events carry no cursor. Advancing it this often limits how many pushes a later request repeats. */
export const PUSH_COUNT_PER_CURSOR_UPDATE = 50
export const PUSH_POLL_INTERVAL_MS = 30_000
/** A host that stalls sockets delays the first request for missed pushes by at most this long. */
const FIRST_ATTEMPT_TIMEOUT_MS = 3000

/** One account's `/push` socket, and the requests for what that socket missed. */
export interface PushConnection {
  /** Resolves after the socket's first attempt, so that one `pullMissedPushes` then leaves no gap. Opens only once. */
  openSocket(): Promise<void>
  pullMissedPushes(): Promise<void>
  close(): void
}

function openCursorStore(client: AccountClient): RecordStore<string> {
  return client.storage.openUserData('push-gateway', z.string())
}

export function deletePushCursor(client: AccountClient): Promise<void> {
  return openCursorStore(client).remove(CURSOR_ID)
}

function waitForFirstAttempt(socket: Socket, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function stopWaiting(): void {
      clearTimeout(timer)
      resolve()
    }

    const timer = setTimeout(stopWaiting, FIRST_ATTEMPT_TIMEOUT_MS)
    socket.once('connect', stopWaiting).once('connect_error', stopWaiting)
    signal.addEventListener('abort', stopWaiting)
  })
}

export function createPushConnection(
  { id, client, onStatusChange }: PushAccount,
  handlePushes: PushHandler
): PushConnection {
  const cursorStore = openCursorStore(client)
  const socket = client.createSocket('/push')
  const closing = new AbortController()
  const { signal } = closing
  let opening: Promise<void> | undefined
  let hasAttemptFailed = false
  let socketPushCount = 0

  async function deliverPushes(pushes: PushPayload[], source: PushSource): Promise<void> {
    // A site must not be able to raise a notification in the name of another account.
    const ownPushes = pushes.filter(({ accountId }) => accountId === id)
    if (!signal.aborted) await handlePushes(ownPushes, source)
  }

  const pullMissedPushes = createCoalescedTask(async () => {
    if (signal.aborted) return
    const storedCursor = await cursorStore.read(CURSOR_ID)
    const { pushes, cursor } = await fetchAllMissedPushes(client, storedCursor)
    await deliverPushes(pushes, 'missed')
    if (signal.aborted) return
    if (cursor !== storedCursor) await cursorStore.write(CURSOR_ID, cursor)
    onStatusChange(hasAttemptFailed ? 'delayed' : 'working')
  })

  function reportFailure(): void {
    if (!signal.aborted) onStatusChange('failed')
  }

  function requestPull(): void {
    pullMissedPushes().catch(reportFailure)
  }

  function handleConnect(): void {
    hasAttemptFailed = false
    requestPull()
  }

  function handleConnectError(): void {
    // The request after the first failure detects a revoked token without waiting for the next poll.
    if (!hasAttemptFailed) requestPull()
    hasAttemptFailed = true
  }

  function pollIfDisconnected(): void {
    if (!socket.connected && onlineManager.isOnline()) requestPull()
  }

  async function handleSocketPush(payload: unknown): Promise<void> {
    const push = pushPayloadSchema.safeParse(payload).data
    if (push) await deliverPushes([push], 'live')
    socketPushCount += 1
    if (socketPushCount % PUSH_COUNT_PER_CURSOR_UPDATE === 0) await pullMissedPushes()
  }

  async function openSocket(): Promise<void> {
    socket.on('push', (payload: unknown) => void handleSocketPush(payload).catch(reportFailure))
    const pollTimer = setInterval(pollIfDisconnected, PUSH_POLL_INTERVAL_MS)
    signal.addEventListener('abort', () => clearInterval(pollTimer))
    signal.addEventListener('abort', keepSocketConnected(socket))

    await waitForFirstAttempt(socket, signal)
    hasAttemptFailed = !socket.connected
    socket.on('connect', handleConnect).on('connect_error', handleConnectError)
  }

  return { pullMissedPushes, openSocket: () => (opening ??= openSocket()), close: () => closing.abort() }
}
