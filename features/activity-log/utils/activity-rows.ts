import { isSameDay } from 'date-fns/isSameDay'

import type { ActivityEvent } from '../schemas/activity-event.schema'

/** A `heading` row holds the first event of its day. */
export interface ActivityListRow {
  type: 'heading' | 'event'
  event: ActivityEvent
}

/** Inserts a heading before each day's events. Days are those of the device's time zone. */
export function createActivityRows(events: ActivityEvent[]): ActivityListRow[] {
  return events.flatMap((event, index): ActivityListRow[] => {
    const previousEvent = events[index - 1]
    const eventRow: ActivityListRow = { type: 'event', event }
    return previousEvent && isSameDay(previousEvent.at, event.at) ? [eventRow] : [{ type: 'heading', event }, eventRow]
  })
}
