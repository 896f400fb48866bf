import type { AccountClient } from '@/lib/network/account-client'

import { type ComparableInsights, type Insights, insightsSchema } from '../schemas/insights.schema'

/** The longest period that a site must serve. */
export const MAX_DAY_COUNT = 90

/** Requests the last `dayCount` days, which the site splits at midnight in the device's time zone. */
function fetchPeriod(client: AccountClient, dayCount: number, signal: AbortSignal): Promise<Insights> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions()
  return client.request({ path: '/insights', params: { dayCount, timeZone }, schema: insightsSchema, signal })
}

/** `previous` has no daily values, so its last day comes from a period that is one day longer. */
export async function fetchInsights(
  client: AccountClient,
  dayCount: number,
  signal: AbortSignal
): Promise<ComparableInsights> {
  const [insights, longerPeriod] = await Promise.all([
    fetchPeriod(client, dayCount, signal),
    dayCount < MAX_DAY_COUNT ? fetchPeriod(client, dayCount + 1, signal) : null
  ])
  return { ...insights, previousLastDayChatCount: longerPeriod?.days.at(-dayCount - 1)?.chatCount ?? null }
}
