import { i18n } from '@/i18n/i18n'

import { activityEventSchema } from '../schemas/activity-event.schema'
import { createActivityRows } from './activity-rows'
import { describeActivity } from './activity-text'

function createEvent(fields: object) {
  return activityEventSchema.parse({
    id: '1',
    actorName: 'Sam',
    action: 'chat_closed',
    at: '2026-05-04T09:00:00Z',
    ...fields
  })
}

it("starts a new heading at midnight in the device's time zone", () => {
  const dates = [new Date(2026, 4, 5, 9, 0), new Date(2026, 4, 5, 0, 0), new Date(2026, 4, 4, 23, 59)]

  const rows = createActivityRows(dates.map((date) => createEvent({ at: date.toISOString() })))

  expect(rows.map(({ type }) => type)).toEqual(['heading', 'event', 'event', 'heading', 'event'])
})

it.each([
  [{ action: 'chat_assigned', targetName: 'Maya', detail: 'Leah' }, 'assigned the chat with Maya to Leah'],
  [{ action: 'template_sent', targetName: 'Tom', detail: 'order_ready' }, 'sent the template “Order ready” to Tom'],
  [{ action: 'reply_sent', targetName: '<b>A & B</b> $t(title)' }, 'replied to <b>A & B</b> $t(title)'],
  [{ action: 'media_deleted', targetId: '17' }, 'deleted the file 17'],
  [{ action: 'report_exported', targetName: 'May' }, '· Report exported: May']
])('describes %j as "%s"', (fields, expectedText) => {
  expect(describeActivity(createEvent(fields), i18n.getFixedT('en', 'activity-log'))).toBe(expectedText)
})
