import type { LocalNotification, NotificationReference } from '@/adapters/notifier'
import type { Account } from '@/features/accounts/schemas/account.schema'
import { formatUserDataCounts } from '@/features/accounts/utils/user-data-summary'
import { i18n } from '@/i18n/i18n'

import { DEFAULT_NOTIFICATION_SETTINGS, type NotificationSettings } from '../schemas/notification-settings.schema'
import { isWithinQuietHours } from './quiet-hours'

function getThreadId(accountId: string): string {
  return `revocation/${accountId}`
}

export function isRevocationNotice({ threadId }: NotificationReference, accountId: string): boolean {
  return threadId === getThreadId(accountId)
}

/** `settings` can silence the notice but not suppress it, because it reports deleted data. */
export function createRevocationNotice(
  { id, label, deletedCounts }: Account,
  settings: NotificationSettings = DEFAULT_NOTIFICATION_SETTINGS
): LocalNotification {
  const t = i18n.getFixedT(null, 'accounts')
  const summary = formatUserDataCounts(deletedCounts, t)
  return {
    kind: 'notice',
    threadId: getThreadId(id),
    accountId: id,
    accountLabel: label,
    chatId: null,
    sourceId: id,
    timestampMs: Date.now(),
    title: t('reconnect.noticeTitle'),
    body: summary === '' ? t('reconnect.noticeBody') : t('reconnect.noticeBodyWithDeleted', { summary }),
    isSilent: !settings.isEnabled || isWithinQuietHours(settings.quietHours, new Date())
  }
}
