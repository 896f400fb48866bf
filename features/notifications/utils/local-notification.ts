import type { LocalNotification } from '@/adapters/notifier'

type NotificationFields = Omit<LocalNotification, 'threadId' | 'timestampMs' | 'isSilent'> & { isSilent?: boolean }

/** Creates a notification to display now, in the thread of its kind and chat. Chat IDs repeat across accounts. */
export function createLocalNotification(fields: NotificationFields): LocalNotification {
  const threadId = [fields.kind, fields.accountId, fields.chatId].join('/')
  return { threadId, timestampMs: Date.now(), isSilent: false, ...fields }
}
