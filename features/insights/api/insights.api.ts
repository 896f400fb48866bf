import type { AccountClient } from '@/lib/network/account-client'

import { type Insights, insightsSchema } from '../schemas/insights.schema'

/** Requests the last `dayCount` days, which the site splits at midnight in the device's time zone. */
export function fetchInsights(client: AccountClient, dayCount: number, signal: AbortSignal): Promise<Insights> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions()
  return client.request({ path: '/insights', params: { dayCount, timeZone }, schema: insightsSchema, signal })
}
