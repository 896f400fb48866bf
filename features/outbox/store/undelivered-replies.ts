import { millisecondsInWeek } from 'date-fns/constants'
import type * as z from 'zod'
import type { StoreApi } from 'zustand/vanilla'

import { quotedMessageSchema, type Message, type StatusUpdate } from '@/features/messages/schemas/message.schema'
import type { MessageStore } from '@/features/messages/store/message-store'
import { isHigherStatus } from '@/features/messages/utils/merge-messages'
import { createEmitter, type Subscribe } from '@/lib/async/emitter'
import { reportBackgroundError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import { idSchema, timestampSchema } from '@/lib/schemas'
import { createRecordCollection } from '@/lib/storage/record-collection'

import { convertEntryToMessage, getResendId } from '../utils/timeline'
import type { OutboxEntries } from './outbox-entries'

/** The site may delete a failed message, which leaves no bubble from which to retry or delete it. */
const RETENTION_MS = millisecondsInWeek

const undeliveredReplySchema = quotedMessageSchema.extend({ chatId: idSchema, reportedAt: timestampSchema })
export type UndeliveredReply = z.infer<typeof undeliveredReplySchema>

/** The user's replies that the site accepted and the messaging platform then failed, until they are resent or deleted. */
export interface UndeliveredReplies {
  state: StoreApi<ReadonlyMap<string, UndeliveredReply>>
  restore(): Promise<void>
  /** Applies a `message.status` event, after the message store has. */
  receiveStatus(update: StatusUpdate): Promise<void>
  /** Applies a `send_failed` push whose text is `body`. Resolves with false if the failure is known or resolved. */
  receivePush(failure: Pick<StatusUpdate, 'chatId' | 'messageId' | 'errorCode'>, body: string): Promise<boolean>
  /** Reports a failure that a status has revealed before any push. */
  onFailureStatus: Subscribe<StatusUpdate>
  deleteChatReplies(chatId: string): void
}

interface UndeliveredReplyDependencies {
  client: AccountClient
  entries: OutboxEntries
  messageStore: MessageStore
  dismissedMessageIds: StoreApi<ReadonlyMap<string, true>>
}

/** Whether `messages` show that the failed message was delivered after all, or that anyone has sent it again. */
function isResolvedBy(messages: Message[], messageId: string): boolean {
  return messages.some(({ id, status, clientMessageId }) =>
    id === messageId ? isHigherStatus(status, 'failed') : clientMessageId === getResendId(messageId)
  )
}

export function createUndeliveredReplies(dependencies: UndeliveredReplyDependencies): UndeliveredReplies {
  const { client, entries, messageStore, dismissedMessageIds } = dependencies
  const replies = createRecordCollection(client.storage.openUserData('undelivered-replies', undeliveredReplySchema))
  const failureStatuses = createEmitter<StatusUpdate>()

  function deleteReplies(predicate: (reply: UndeliveredReply) => boolean): void {
    for (const { id } of replies.getRecords().filter(predicate)) {
      replies.setRecord(id, undefined).catch(reportBackgroundError)
    }
  }

  /** `fallback` describes the message if it is not loaded. Resolves with whether a reply was added. */
  async function addReply(chatId: string, id: string, fallback?: Partial<Message>): Promise<boolean> {
    const messages = await messageStore.readMessages(chatId)
    const message = messages.find((candidate) => candidate.id === id) ?? fallback
    const isOwnReply = message?.authorId === client.userId && message.type !== 'reaction'
    const isKnown = replies.getRecord(id) ?? dismissedMessageIds.getState().get(id) ?? entries.getEntry(getResendId(id))
    if (!isOwnReply || isKnown || isResolvedBy(messages, id)) return false

    const reportedAt = new Date(client.getSiteTimeMs()).toISOString()
    const reply = undeliveredReplySchema.parse({ ...message, id, chatId, reportedAt, status: 'failed' })
    await replies.setRecord(id, reply).catch(reportBackgroundError)
    return true
  }

  messageStore.onMessagesAdded((messages) => deleteReplies(({ id }) => isResolvedBy(messages, id)))
  dismissedMessageIds.subscribe((messageIds) => deleteReplies(({ id }) => messageIds.has(id)))

  return {
    state: replies.state,
    onFailureStatus: failureStatuses.subscribe,
    deleteChatReplies: (chatId) => deleteReplies((reply) => reply.chatId === chatId),
    async restore() {
      await replies.restore()
      deleteReplies(({ reportedAt }) => client.getSiteTimeMs() - Date.parse(reportedAt) > RETENTION_MS)
    },
    async receiveStatus(update) {
      const { chatId, messageId, clientMessageId, status } = update
      if (isHigherStatus(status, 'failed')) deleteReplies(({ id }) => id === messageId)
      if (status !== 'failed') return

      // A status can overtake both the response and the echo.
      const entry = clientMessageId === null ? undefined : entries.getEntry(clientMessageId)
      const isAdded = await addReply(chatId, messageId, entry && convertEntryToMessage(entry, client.userId))
      if (isAdded) failureStatuses.emit(update)
    },
    async receivePush(failure, body) {
      await messageStore.receiveStatus({ ...failure, status: 'failed', clientMessageId: null })
      const fallback = { direction: 'out', type: 'text', body, authorId: client.userId } as const
      return addReply(failure.chatId, failure.messageId, fallback)
    }
  }
}
