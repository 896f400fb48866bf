import { millisecondsInDay } from 'date-fns/constants'
import * as z from 'zod'

import type { Message } from '@/features/messages/schemas/message.schema'
import type { MessageStore } from '@/features/messages/store/message-store'
import { createCoalescedTask } from '@/lib/async/task-queue'
import { reportBackgroundError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import { idSchema, timestampSchema } from '@/lib/schemas'

/** A site may never report a delivery, so the first check after this time is a reply's last. */
const CHECK_PERIOD_MS = millisecondsInDay

const sentReplySchema = z.object({ id: idSchema, chatId: idSchema, createdAt: timestampSchema })
type SentReply = z.infer<typeof sentReplySchema>

/** This phone's replies whose status is still `sent`. The platform may fail one while no socket can report it. */
export interface SentReplies {
  restore(): Promise<void>
  /** Receives each message that the site accepts from the outbox. */
  addReply(message: Message): void
  /** Fetches the messages of each stale chat that has such a reply, one chat at a time. It never rejects. */
  checkStatuses(): Promise<void>
  deleteChatReplies(chatId: string): void
}

export function createSentReplies(
  client: AccountClient,
  messageStore: MessageStore,
  onReplyFailed: (message: Message) => void
): SentReplies {
  const records = client.storage.openCache('sent-replies', sentReplySchema)
  let repliesById = new Map<string, SentReply>()

  function deleteReply({ id }: SentReply): void {
    repliesById.delete(id)
    records.remove(id)
  }

  function getChatReplies(chatId: string): SentReply[] {
    return [...repliesById.values()].filter((reply) => reply.chatId === chatId)
  }

  function applyStatuses(messages: Message[]): void {
    for (const message of messages.filter(({ id, status }) => status !== 'sent' && repliesById.has(id))) {
      deleteReply(message)
      if (message.status === 'failed') onReplyFailed(message)
    }
  }

  async function checkChat(chatId: string): Promise<void> {
    applyStatuses(await messageStore.readMessages(chatId))
    if (getChatReplies(chatId).length > 0) await messageStore.prefetchChat(chatId)
    getChatReplies(chatId)
      .filter(({ createdAt }) => client.getSiteTimeMs() - Date.parse(createdAt) > CHECK_PERIOD_MS)
      .forEach(deleteReply)
  }

  messageStore.onMessagesAdded(applyStatuses)

  return {
    deleteChatReplies: (chatId) => getChatReplies(chatId).forEach(deleteReply),
    async restore() {
      repliesById = await records.readAll()
    },
    addReply(message) {
      if (message.type === 'note' || message.type === 'reaction') return
      const reply = sentReplySchema.parse(message)
      repliesById.set(reply.id, reply)
      records.write(reply.id, reply)
      // The platform may fail a message before the site has answered, and then no status event follows.
      applyStatuses([message])
    },
    checkStatuses: createCoalescedTask(async () => {
      const chatIds = new Set([...repliesById.values()].map(({ chatId }) => chatId))
      for (const chatId of chatIds) await checkChat(chatId).catch(reportBackgroundError)
    })
  }
}
