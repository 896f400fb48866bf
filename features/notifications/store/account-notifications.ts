import type { StoreApi } from 'zustand/vanilla'

import type { PushGateway, PushStatus } from '@/adapters/push-gateway'
import type { PushPayload } from '@/adapters/push.schema'
import type { AccountStore } from '@/features/accounts/store/account-store'
import { i18n } from '@/i18n/i18n'
import { createTaskQueue } from '@/lib/async/task-queue'
import { reportError } from '@/lib/error-reporter'
import { stripFormatting } from '@/lib/text/text-formatting'
import { truncateText } from '@/lib/text/truncate-text'

import { requestTestPush } from '../api/push.api'
import { createLocalNotification } from '../utils/local-notification'
import { isWithinQuietHours } from '../utils/quiet-hours'
import {
  createChatNotifications,
  type ChatNotificationDependencies,
  type ChatNotifications
} from './chat-notifications'
import { createNotificationReplies, type NotificationReplies, type ReplyDependencies } from './notification-replies'
import { createPushHistory } from './push-history'
import { createPushRegistration } from './push-registration'
import { createSettingsStore, type SettingsStore } from './settings-store'

const MAX_BODY_LENGTH = 500

/** One account's notifications. They run whether or not the account is active. */
export interface AccountNotifications
  extends Pick<ChatNotifications, 'markChatOnScreen'>, Pick<NotificationReplies, 'sendReply'> {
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
  accountStore: AccountStore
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
  const enqueueTask = createTaskQueue()

  function getAccountLabel(): string {
    return accountStore.getAccount(accountId)?.label ?? ''
  }

  function showPush({ id, chatId, title, body }: PushPayload): Promise<void> {
    const source = { accountId, accountLabel: getAccountLabel(), chatId, sourceId: id }
    if (chatId === null) {
      // A test push checks the system's banner and sound, so it skips the in-app card and quiet hours.
      const text = { title: i18n.t('notifications:test.title'), body: i18n.t('notifications:test.body') }
      return notifier.display(createLocalNotification({ ...source, ...text, kind: 'notice' }))
    }
    const { isTextHidden, quietHours } = settings.state.getState()
    const previewText = isTextHidden ? '' : truncateText(stripFormatting(body).trim(), MAX_BODY_LENGTH)
    return chatNotifications.present(
      createLocalNotification({
        ...source,
        kind: 'message',
        title: title.trim() || source.accountLabel,
        body: previewText || i18n.t('notifications:newMessage'),
        isSilent: isWithinQuietHours(quietHours, new Date())
      })
    )
  }

  async function receivePush(push: PushPayload): Promise<void> {
    if (!settings.state.getState().isEnabled || history.hasPush(push.id) || client.signal.aborted) return
    await showPush(push)
    await history.recordPush(push.id)
  }

  return {
    settings,
    pushStatus: registration.status,
    lastReceivedAt: history.lastReceivedAt,
    markChatOnScreen: chatNotifications.markChatOnScreen,
    sendReply: replies.sendReply,
    async restore() {
      replies.start()
      await Promise.all([settings.restore(), history.restore()])
      chatNotifications.start().catch(reportError)
      const unsubscribe = pushGateway.onReceive(async (push) => {
        if (push.accountId === accountId) await enqueueTask(() => receivePush(push))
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
