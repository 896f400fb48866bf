import * as z from 'zod'

import type { PushAccount, PushHandler, PushStatus } from '@/adapters/push-gateway'
import { pushPayloadSchema, type MissedPushes, type PushPayload } from '@/adapters/push.schema'
import { isCursorExpiredError } from '@/features/sync/store/chat-changes'
import { createCoalescedTask } from '@/lib/async/task-queue'
import type { AccountClient } from '@/lib/network/account-client'
import { keepSocketConnected } from '@/lib/network/socket-connection'
import type { RecordStore } from '@/lib/storage/record-store'

import { fetchMissedPushes } from '../api/push.api'

const CURSOR_ID = 'cursor'
/** Socket events carry no cursor. Advancing it this often limits how many pushes a later request repeats. */
export const PUSH_COUNT_PER_CURSOR_UPDATE = 50

/** One account's `/push` socket, and the requests for what that socket missed. */
export interface PushConnection {
  pullMissedPushes(): Promise<void>
  /** Does nothing if the socket is already open. */
  openSocket(): void
  close(): void
}

function openCursorStore(client: AccountClient): RecordStore<string> {
  return client.storage.openUserData('push-gateway', z.string())
}

export function deletePushCursor(client: AccountClient): Promise<void> {
  return openCursorStore(client).remove(CURSOR_ID)
}

export function createPushConnection(
  { id, client, onStatusChange }: PushAccount,
  handlePush: PushHandler
): PushConnection {
  const cursorStore = openCursorStore(client)
  let socketStatus: PushStatus = 'connecting'
  let socketPushCount = 0
  let closeSocket: (() => void) | null = null
  let isClosed = false

  async function deliverPush(push: PushPayload): Promise<void> {
    // A site must not be able to raise a notification in the name of another account.
    if (!isClosed && push.accountId === id) await handlePush(push)
  }

  async function fetchNextPage(): Promise<MissedPushes> {
    try {
      return await fetchMissedPushes(client, await cursorStore.read(CURSOR_ID))
    } catch (error) {
      if (isCursorExpiredError(error)) return fetchMissedPushes(client, null)
      throw error
    }
  }

  const pullMissedPushes = createCoalescedTask(async () => {
    let page: MissedPushes
    do {
      page = await fetchNextPage()
      for (const push of page.items) await deliverPush(push)
      if (isClosed) return
      await cursorStore.write(CURSOR_ID, page.cursor)
    } while (page.hasMore)
    onStatusChange(socketStatus)
  })

  function reportFailure(): void {
    if (!isClosed) onStatusChange('failed')
  }

  function handleConnectionAttempt(status: PushStatus): void {
    socketStatus = status
    pullMissedPushes().catch(reportFailure)
  }

  async function handleSocketPush(payload: unknown): Promise<void> {
    const push = pushPayloadSchema.safeParse(payload).data
    if (push) await deliverPush(push)
    socketPushCount += 1
    if (socketPushCount % PUSH_COUNT_PER_CURSOR_UPDATE === 0) await pullMissedPushes()
  }

  return {
    pullMissedPushes,
    openSocket() {
      if (closeSocket || isClosed) return
      const socket = client.createSocket('/push')
      socket.on('push', (payload: unknown) => void handleSocketPush(payload).catch(reportFailure))
      socket.on('connect', () => handleConnectionAttempt('working'))
      // Requesting after each failed attempt polls a site that blocks sockets, and detects a revoked token.
      socket.on('connect_error', () => handleConnectionAttempt('delayed'))
      closeSocket = keepSocketConnected(socket)
    },
    close() {
      isClosed = true
      closeSocket?.()
    }
  }
}
