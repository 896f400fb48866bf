import pLimit from 'p-limit'

import { reportBackgroundError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import { isApiError } from '@/lib/network/api-error'
import { subscribeToResume } from '@/lib/network/resume-events'
import { idSchema } from '@/lib/schemas'

import type { ChatCache } from './chat-cache'

/** Tells the site which messages the user has seen. A mark that cannot reach the site is stored and sent later. */
export interface ReadMarks {
  /** `unreadCount` is the number of customer messages after `lastMessageId`; the default is 0. */
  submitMark(chatId: string, lastMessageId: string, unreadCount?: number): Promise<void>
  sendStoredMarks(): void
  deleteStoredMark(chatId: string): Promise<void>
}

export function createReadMarks(
  client: AccountClient,
  chatCache: ChatCache,
  markRead: (chatId: string, lastMessageId: string, unreadCount?: number) => Promise<void>
): ReadMarks {
  const records = client.storage.openUserData('read-marks', idSchema)
  // Keeps the deletion of a sent mark from removing a newer mark of the same chat.
  const enqueueTask = pLimit(1)
  let mayHaveStoredMarks = true

  /** A refused mark is not reported: the user did not ask for it, and sync removes a chat that they have lost. */
  async function sendMark(
    chatId: string,
    lastMessageId: string,
    unreadCount?: number
  ): Promise<{ shouldRetry: boolean }> {
    try {
      await markRead(chatId, lastMessageId, unreadCount)
      return { shouldRetry: false }
    } catch (error) {
      return { shouldRetry: !isApiError(error, 'forbidden', 'not_found', 'rejected') }
    }
  }

  async function flushStoredMarks(): Promise<void> {
    if (!mayHaveStoredMarks) return
    const marks = await records.readAll()
    mayHaveStoredMarks = marks.size > 0
    await Promise.all(
      [...marks].map(async ([chatId, lastMessageId]) => {
        const { shouldRetry } = await sendMark(chatId, lastMessageId)
        if (!shouldRetry) await records.remove(chatId)
      })
    )
  }

  function sendStoredMarks(): void {
    enqueueTask(flushStoredMarks).catch(reportBackgroundError)
  }

  // An inactive account has no sync to send its marks.
  client.signal.addEventListener('abort', subscribeToResume(sendStoredMarks))

  return {
    sendStoredMarks,
    deleteStoredMark: records.remove,
    async submitMark(chatId, lastMessageId, unreadCount) {
      const { shouldRetry } = await sendMark(chatId, lastMessageId, unreadCount)
      if (!shouldRetry) return
      await enqueueTask(async () => {
        await records.write(chatId, lastMessageId)
        mayHaveStoredMarks = true
      })
      chatCache.applyReadMark(chatId, lastMessageId)
    }
  }
}
