import type { NotificationReference } from '@/adapters/notifier'
import { getContactName } from '@/features/contacts/utils/contact-name'
import type { ChatMessageEdit } from '@/features/messages/store/history-cache'
import { mayPrecedeEdit } from '@/features/messages/utils/message-edits'
import { i18n } from '@/i18n/i18n'

import { createLocalNotification } from '../utils/local-notification'
import type { ChatNotificationDependencies, ChatNotifications } from './chat-notifications'

/**
 * Removes the earlier text of an edited or deleted message from the notifications. Android shows a chat's messages as
 * one notification, so all of them are dismissed. A silent notification replaces them, because the chat may hold other
 * unread messages.
 */
export async function removeEarlierText(
  { client, accountStore, chatCache, notifier, presenter }: ChatNotificationDependencies,
  chatNotifications: ChatNotifications,
  edit: ChatMessageEdit
): Promise<void> {
  const { accountId } = client
  const { id: sourceId, chatId } = edit

  function isChatMessage(notification: NotificationReference): boolean {
    return notification.kind === 'message' && notification.accountId === accountId && notification.chatId === chatId
  }

  const notifications = (await notifier.getDisplayed()).filter(isChatMessage)
  if (!notifications.some(({ timestampMs }) => mayPrecedeEdit(timestampMs, edit, client.getSiteTimeMs()))) return

  const contact = chatCache.getChat(chatId)?.contact
  const accountLabel = accountStore.getAccount(accountId)?.label ?? ''
  const text = {
    title: contact ? getContactName(contact) : accountLabel,
    body: i18n.t(edit.deletedAt === null ? 'notifications:editedMessage' : 'notifications:pushKinds.deletion')
  }
  await presenter.dismiss(isChatMessage)
  await chatNotifications.present(
    createLocalNotification({ ...text, kind: 'message', accountId, accountLabel, chatId, sourceId, isSilent: true })
  )
}
