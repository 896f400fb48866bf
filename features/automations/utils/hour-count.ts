import type { TFunction } from 'i18next'

const HOURS_IN_DAY = 24

/** Returns "4 hours", or "3 days" for a whole number of days. */
export function formatHourCount(hourCount: number, t: TFunction<'automations'>): string {
  return hourCount % HOURS_IN_DAY === 0
    ? t('days', { count: hourCount / HOURS_IN_DAY })
    : t('hours', { count: hourCount })
}
