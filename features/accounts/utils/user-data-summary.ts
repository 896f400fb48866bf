import type { TFunction } from 'i18next'

import type { UserDataCounts } from '../schemas/account.schema'

const USER_DATA_KINDS = ['unsentMessages', 'drafts', 'reminders'] as const

/** Returns user text such as "2 unsent messages, 1 reminder"; an empty string if nothing was counted. */
export function formatUserDataCounts(counts: UserDataCounts | undefined, t: TFunction<'accounts'>): string {
  if (!counts) return ''
  return USER_DATA_KINDS.filter((kind) => counts[kind] > 0)
    .map((kind) => t(`userData.${kind}`, { count: counts[kind] }))
    .join(t('userData.separator'))
}
