import type { LocalNotification, Notifier } from '@/adapters/notifier'
import { i18n } from '@/i18n/i18n'

import type { Reminder } from '../schemas/reminder.schema'

/** Android keeps 50 scheduled notifications per app and iOS 64. */
export const MAX_SCHEDULED_COUNT = 40

interface AccountReminders {
  accountLabel: string
  /** A reminder's text may quote a customer's message, so it follows the "Hide message text" setting. */
  isTextHidden: boolean
  reminders: Reminder[]
}

function createNotifications({ accountLabel, isTextHidden, reminders }: AccountReminders): LocalNotification[] {
  return reminders
    .filter((reminder) => !reminder.done)
    .map(({ id, accountId, chatId, chatName, text, dueAt }) => ({
      threadId: `reminder/${id}`,
      kind: 'reminder',
      accountId,
      accountLabel,
      chatId,
      sourceId: id,
      timestampMs: Date.parse(dueAt),
      title: i18n.t('reminders:notification.title', { name: chatName }),
      body: isTextHidden ? i18n.t('reminders:notification.hiddenText') : text,
      isSilent: false
    }))
}

/** Makes the system's reminder notifications match `accounts`, which must list every connected account. */
export async function scheduleReminders(notifier: Notifier, accounts: AccountReminders[]): Promise<void> {
  const nowMs = Date.now()
  const notifications = accounts
    .flatMap(createNotifications)
    .sort((first, second) => first.timestampMs - second.timestampMs)
  const overdue = notifications.filter(({ timestampMs }) => timestampMs <= nowMs)
  const upcoming = notifications.slice(overdue.length, overdue.length + MAX_SCHEDULED_COUNT)
  const overdueIds = new Set(overdue.map(({ sourceId }) => sourceId))
  const upcomingIds = new Set(upcoming.map(({ sourceId }) => sourceId))

  await notifier.dismiss(({ kind, sourceId }) => kind === 'reminder' && !overdueIds.has(sourceId))
  // An overdue reminder keeps its trigger, because Android may fire an inexact alarm late.
  await notifier.cancelScheduled(({ sourceId }) => !upcomingIds.has(sourceId) && !overdueIds.has(sourceId))
  for (const notification of upcoming) {
    // The notifier rejects a time that has passed during this loop.
    if (notification.timestampMs > Date.now()) await notifier.schedule(notification)
  }
}
