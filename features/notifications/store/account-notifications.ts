import pLimit from 'p-limit'
import type { StoreApi } from 'zustand/vanilla'

import type { PushGateway, PushSource, PushStatus } from '@/adapters/push-gateway'
import type { PushPayload } from '@/adapters/push.schema'
import { i18n } from '@/i18n/i18n'
import { reportError } from '@/lib/error-reporter'
import { stripFormatting } from '@/lib/text/text-formatting'
import { truncateText } from '@/lib/text/truncate-text'

import { requestTestPush } from '../api/push.api'
import { createLocalNotification } from '../utils/local-notification'
import { collapsePushBacklog } from '../utils/push-backlog'
import { isWithinQuietHours } from '../utils/quiet-hours'
import {
  createChatNotifications,
  type ChatNotificationDependencies,
  type ChatNotifications
} from './chat-notifications'
import { createNotificationReplies, type NotificationReplies, type ReplyDependencies } from './notification-replies'
import { MAX_MESSAGE_THREAD_COUNT } from './presenter'
import { createPushHistory } from './push-history'
import { createPushRegistration } from './push-registration'
import { createSettingsStore, type SettingsStore } from './settings-store'

const MAX_BODY_LENGTH = 500

/** One account's notifications. They run whether or not the account is active. */
export interface AccountNotifications
  extends Pick<ChatNotifications, 'markChatOnScreen'>, Omit<NotificationReplies, 'start'> {
  settings: SettingsStore
  pushStatus: StoreApi<PushStatus>
  lastReceivedAt: StoreApi<string | null>
  /** Reads the settings and starts receiving pushes. It awaits no request. */
  restore(): Promise<void>
  /** Shows the missed pushes and dismisses the notifications of chats that have been read. */
  poll(): Promise<void>
  requestTestPush(): Promise<void>
}

interface AccountNotificationDependencies extends ChatNotificationDependencies, ReplyDependencies {
  pushGateway: PushGateway
}

export function createAccountNotifications(dependencies: AccountNotificationDependencies): AccountNotifications {
  const { client, accountStore, pushGateway, notifier } = dependencies
  const { accountId } = client
  const settings = createSettingsStore(client.storage)
  const history = createPushHistory(client.storage)
  const registration = createPushRegistration({ ...dependencies, settings })
  const chatNotifications = createChatNotifications(dependencies)
  const replies = createNotificationReplies(dependencies, chatNotifications, getAccountLabel)
  // The socket and a poll can deliver the same push at the same time.
  const enqueueTask = pLimit(1)

  function getAccountLabel(): string {
    return accountStore.getAccount(accountId)?.label ?? ''
  }

  /** A test push checks the system's banner and sound, so it skips the in-app card and quiet hours. */
  function showTestPush({ id }: PushPayload): Promise<void> {
    const source = { accountId, accountLabel: getAccountLabel(), chatId: null, sourceId: id }
    const text = { title: i18n.t('notifications:test.title'), body: i18n.t('notifications:test.body') }
    return notifier.display(createLocalNotification({ ...source, ...text, kind: 'notice' }))
  }

  function showMessagePush({ id, chatId, title, body }: PushPayload, shouldAlert: boolean): Promise<void> {
    const source = { accountId, accountLabel: getAccountLabel(), chatId, sourceId: id }
    const { isTextHidden, quietHours } = settings.state.getState()
    const previewText = isTextHidden ? '' : truncateText(stripFormatting(body).trim(), MAX_BODY_LENGTH)
    return chatNotifications.present(
      createLocalNotification({
        ...source,
        kind: 'message',
        title: title.trim() || source.accountLabel,
        body: previewText || i18n.t('notifications:newMessage'),
        isSilent: !shouldAlert || isWithinQuietHours(quietHours, new Date())
      })
    )
  }

  async function receivePushes(pushes: PushPayload[], source: PushSource): Promise<void> {
    const newPushes = pushes.filter((push) => !history.hasPush(push.id))
    if (!settings.state.getState().isEnabled || newPushes.length === 0 || client.signal.aborted) return

    for (const push of newPushes) if (push.chatId === null) await showTestPush(push)
    const messagePushes = newPushes.filter(({ chatId }) => chatId !== null)
    const unreadPushes = source === 'missed' ? await chatNotifications.filterUnread(messagePushes) : messagePushes
    const shownPushes = collapsePushBacklog(unreadPushes, MAX_MESSAGE_THREAD_COUNT)
    for (const push of shownPushes) await showMessagePush(push, push === shownPushes.at(-1))
    await history.recordPushes(newPushes.map(({ id }) => id))
  }

  return {
    settings,
    pushStatus: registration.status,
    lastReceivedAt: history.lastReceivedAt,
    markChatOnScreen: chatNotifications.markChatOnScreen,
    sendReply: replies.sendReply,
    presentInterruption: replies.presentInterruption,
    handleSendResult: replies.handleSendResult,
    async restore() {
      replies.start()
      await Promise.all([settings.restore(), history.restore()])
      chatNotifications.start().catch(reportError)
      const unsubscribe = pushGateway.onReceive(async (pushes, source) => {
        const ownPushes = pushes.filter((push) => push.accountId === accountId)
        if (ownPushes.length > 0) await enqueueTask(() => receivePushes(ownPushes, source))
      })
      client.signal.addEventListener('abort', unsubscribe)
      registration.start()
    },
    async poll() {
      if (!settings.state.getState().isEnabled) return
      await registration.refresh()
      await chatNotifications.syncReadStates()
    },
    async requestTestPush() {
      await registration.refresh()
      await requestTestPush(client)
    }
  }
}
