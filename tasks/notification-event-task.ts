import type { NotificationEvent, NotificationReference } from '@/adapters/notifier'
import type { Services } from '@/app/services'
import { createLocalNotification } from '@/features/notifications/utils/local-notification'
import { i18n } from '@/i18n/i18n'
import { reportError } from '@/lib/error-reporter'

/** The outbox has no copy of `text`, so the notification is where the user can still read it. */
function presentLostReply(services: Services, notification: NotificationReference, text: string): Promise<void> {
  const { accountId, chatId, sourceId } = notification
  return services.notifications.presenter.present(
    createLocalNotification({
      kind: 'notice',
      accountId,
      accountLabel: services.accountStore.getAccount(accountId)?.label ?? i18n.t('appName'),
      chatId,
      sourceId,
      title: i18n.t('notifications:notSent.title'),
      body: i18n.t('notifications:notSent.lost', { text })
    })
  )
}

async function sendReply(services: Services, notification: NotificationReference, text: string): Promise<void> {
  if (text === '') return
  const session = services.sessions.getSession(notification.accountId)
  if (!session || notification.chatId === null) return presentLostReply(services, notification, text)
  await session.notifications
    .sendReply(notification.chatId, text)
    .catch(() => presentLostReply(services, notification, text))
}

/** Handles a press or an action on a notification. An action may be the only reason why the runtime was started. */
export async function handleNotificationEvent(services: Services, event: NotificationEvent): Promise<void> {
  const { adapters, notifications, sessions, startup } = services
  const { notification } = event
  if (event.type === 'press') return notifications.pendingPress.setState(notification, true)

  // A suspended app misses connectivity changes.
  adapters.connectivity.refreshState().catch(reportError)
  await startup.waitUntilReady()
  if (event.type === 'reply') await sendReply(services, notification, event.text.trim())
  else
    await sessions.getSession(notification.accountId)?.reminders.updateReminder(notification.sourceId, { done: true })
}
