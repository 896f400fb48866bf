import pLimit from 'p-limit'
import type { StoreApi } from 'zustand/vanilla'

import type { PushGateway, PushSource, PushStatus } from '@/adapters/push-gateway'
import type { PushPayload } from '@/adapters/push.schema'
import type { MessageStore } from '@/features/messages/store/message-store'
import { i18n } from '@/i18n/i18n'
import { reportError } from '@/lib/error-reporter'

import { requestTestPush } from '../api/push.api'
import { createLocalNotification } from '../utils/local-notification'
import { getPushContent } from '../utils/notification-text'
import { collapsePushBacklog } from '../utils/push-backlog'
import { isWithinQuietHours } from '../utils/quiet-hours'
import {
  createChatNotifications,
  type ChatNotificationDependencies,
  type ChatNotifications
} from './chat-notifications'
import { removeEarlierText } from './edited-messages'
import { createNotificationReplies, type NotificationReplies, type ReplyDependencies } from './notification-replies'
import { MAX_MESSAGE_THREAD_COUNT } from './presenter'
import { createPushHistory } from './push-history'
import { createPushRegistration } from './push-registration'
import { createSettingsStore, type SettingsStore } from './settings-store'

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
  messageStore: MessageStore
  pushGateway: PushGateway
}

export function createAccountNotifications(dependencies: AccountNotificationDependencies): AccountNotifications {
  const { client, accountStore, messageStore, outbox, pushGateway, notifier } = dependencies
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

  function showChatPush(push: PushPayload, shouldAlert: boolean): Promise<void> {
    const source = { accountId, accountLabel: getAccountLabel(), chatId: push.chatId, sourceId: push.id }
    const { isTextHidden, quietHours } = settings.state.getState()
    const content = getPushContent(push, source.accountLabel, isTextHidden)
    const isSilent = !shouldAlert || isWithinQuietHours(quietHours, new Date())
    return chatNotifications.present(createLocalNotification({ ...source, ...content, isSilent }))
  }

  /** Records a `send_failed` push in the outbox. Resolves with true if the user already knows of that failure. */
  async function recordFailurePush({ kind, chatId, messageId, errorCode, body }: PushPayload): Promise<boolean> {
    if (kind !== 'send_failed' || chatId === null || messageId === null) return false
    return !(await outbox.undeliveredReplies.receivePush({ chatId, messageId, errorCode }, body))
  }

  /** Messages come first, so that a backlog of them displaces no push of another kind. */
  async function selectShownPushes(chatPushes: PushPayload[], source: PushSource): Promise<PushPayload[]> {
    const messagePushes = chatPushes.filter(({ kind }) => kind === 'message')
    const pushes = source === 'missed' ? await chatNotifications.filterUnread(messagePushes) : messagePushes
    for (const push of chatPushes.filter(({ kind }) => kind !== 'message' && kind !== 'deletion')) {
      const isKnownFailure = await recordFailurePush(push)
      if (!isKnownFailure) pushes.push(push)
    }
    return collapsePushBacklog(pushes, MAX_MESSAGE_THREAD_COUNT)
  }

  async function receivePushes(pushes: PushPayload[], source: PushSource): Promise<void> {
    const newPushes = pushes.filter((push) => !history.hasPush(push.id))
    if (!settings.state.getState().isEnabled || newPushes.length === 0 || client.signal.aborted) return

    for (const push of newPushes) if (push.chatId === null) await showTestPush(push)
    const chatPushes = newPushes.filter(({ chatId }) => chatId !== null)
    const shownPushes = await selectShownPushes(chatPushes, source)
    for (const push of shownPushes) await showChatPush(push, push === shownPushes.at(-1))
    for (const { kind, chatId, messageId } of newPushes) {
      if (kind === 'deletion' && chatId && messageId) await messageStore.receiveDeletion(chatId, messageId)
    }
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
      messageStore.onMessageEdited((edit) => {
        enqueueTask(() => removeEarlierText(dependencies, chatNotifications, edit)).catch(reportError)
      })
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
