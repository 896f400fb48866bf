import type { AccountClient } from '@/lib/network/account-client'
import { createPageSchema, type Page } from '@/lib/schemas'

import { type ActivityEvent, activityEventSchema } from '../schemas/activity-event.schema'

const PAGE_SIZE = 40
const activityPageSchema = createPageSchema(activityEventSchema)

/** A null `actorId` selects the whole team. */
export function fetchActivityPage(
  client: AccountClient,
  params: { actorId: string | null; cursor: string | null },
  signal: AbortSignal
): Promise<Page<ActivityEvent>> {
  return client.request({
    path: '/activity',
    params: { ...params, limit: PAGE_SIZE },
    schema: activityPageSchema,
    signal
  })
}
