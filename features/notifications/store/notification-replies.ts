import { onlineManager } from '@tanstack/react-query'

import type { Notifier } from '@/adapters/notifier'
import type { ChatActions } from '@/features/chats/store/chat-actions'
import type { ChatCache } from '@/features/chats/store/chat-cache'
import { getContactName } from '@/features/contacts/utils/contact-name'
import type { OutboxEntry } from '@/features/outbox/schemas/outbox.schema'
import type { Outbox } from '@/features/outbox/store/outbox'
import { selectChatEntries } from '@/features/outbox/store/outbox-entries'
import { getErrorCodeText, getFailureText } from '@/features/outbox/utils/failure-text'
import { i18n } from '@/i18n/i18n'
import { reportBackgroundError, reportError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'

import { createLocalNotification } from '../utils/local-notification'
import { getNotSentTitle } from '../utils/notification-text'
import { getSendResult, waitForSendResult } from '../utils/send-result'
import type { ChatNotifications } from './chat-notifications'
import type { Presenter } from './presenter'

/** iOS suspends the app 15 s after a notification action. */
const REPLY_TIMEOUT_MS = 10_000

export interface NotificationReplies {
  /** Starts raising a notification for each message that fails while its chat is not on screen. */
  start(): void
  /** Resolves once `text` is sent, or the user has been told that it is not. Rejects if the text was not kept. */
  sendReply(chatId: string, text: string): Promise<void>
  /** Tells the user that one chat's `pendingEntries` are not sent yet. */
  presentInterruption(pendingEntries: OutboxEntry[]): Promise<void>
  /** Dismisses the notice about a sent `entry`. Resolves once the entry's result would survive a suspension. */
  handleSendResult(entry: OutboxEntry): Promise<void>
}

export interface ReplyDependencies {
  client: AccountClient
  chatCache: ChatCache
  chatActions: ChatActions
  outbox: Outbox
  presenter: Presenter
  notifier: Notifier
}

export function createNotificationReplies(
  { client, chatCache, chatActions, outbox, presenter, notifier }: ReplyDependencies,
  chatNotifications: ChatNotifications,
  getAccountLabel: () => string
): NotificationReplies {
  function presentNotice({ id, chatId }: Pick<OutboxEntry, 'id' | 'chatId'>, body: string): Promise<void> {
    const contact = chatCache.getChat(chatId)?.contact
    const title = getNotSentTitle(contact && getContactName(contact))
    const account = { accountId: client.accountId, accountLabel: getAccountLabel() }
    return chatNotifications.present(
      createLocalNotification({ ...account, kind: 'notice', chatId, sourceId: id, title, body })
    )
  }

  async function presentInterruption(pendingEntries: OutboxEntry[]): Promise<void> {
    const entry = pendingEntries.filter(({ content }) => content.type !== 'reaction').at(-1)
    const isReported = (await notifier.getDisplayed()).some(({ sourceId }) => sourceId === entry?.id)
    if (!entry || isReported || getSendResult(outbox, entry.id) !== 'pending') return
    await presentNotice(entry, i18n.t('notifications:notSent.interrupted'))
  }

  async function handleSendResult({ id }: OutboxEntry): Promise<void> {
    const isSent = getSendResult(outbox, id) === 'sent'
    // For a failed entry, `dismiss` only waits: the presenter queues it behind the display of the failure's notice.
    await Promise.all([presenter.dismiss(({ sourceId }) => isSent && sourceId === id), client.storage.flushCache()])
  }

  async function markChatRead(chatId: string): Promise<void> {
    const { lastMessage, unreadCount } = await chatCache.loadChat(chatId)
    // An inbound last message arrived after the reply, so the user has not seen it.
    if (unreadCount > 0 && lastMessage?.direction === 'out') await chatActions.markRead(chatId, lastMessage.id)
  }

  async function finishDelayedReply(entry: OutboxEntry): Promise<void> {
    if ((await waitForSendResult(outbox, entry.id, client.signal)) === 'sent') await markChatRead(entry.chatId)
  }

  return {
    presentInterruption,
    handleSendResult,
    start() {
      outbox.onSendFailed(({ entry, reason }) => {
        if (entry.content.type === 'reaction' || reason === 'earlier_failed') return
        presentNotice(entry, getFailureText(reason, entry.errorCode)).catch(reportError)
      })
      outbox.undeliveredReplies.onFailureStatus(({ messageId, chatId, errorCode }) => {
        presentNotice({ id: messageId, chatId }, getErrorCodeText(errorCode)).catch(reportError)
      })
    },
    async sendReply(chatId, text) {
      await outbox.enqueueMessages(chatId, [{ content: { type: 'text', body: text } }])
      const entry = selectChatEntries(outbox.entries.getState(), chatId).at(-1)
      if (!entry) return

      const timeoutMs = onlineManager.isOnline() ? REPLY_TIMEOUT_MS : 0
      const result = await waitForSendResult(outbox, entry.id, client.signal, timeoutMs)
      if (result === 'sent') return markChatRead(chatId).catch(reportBackgroundError)
      if (client.signal.aborted) throw new Error(`The session ended before a reply was sent: chatId=${chatId}`)
      if (result === 'failed') return
      finishDelayedReply(entry).catch(reportBackgroundError)
      await presentNotice(entry, i18n.t('notifications:notSent.pending')).catch(reportError)
    }
  }
}
