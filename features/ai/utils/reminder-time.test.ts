import { getReminderTime } from './reminder-time'

const FRIDAY_MORNING = new Date('2027-05-14T09:00')

it.each([
  ['keeps a future time', '2027-05-11T15:00', FRIDAY_MORNING],
  ['moves an earlier time today to one hour from now', '2027-05-14T15:00', new Date('2027-05-14T16:00')],
  ['stays on the same day late at night', '2027-05-14T23:30', new Date('2027-05-14T23:59:59.999')],
  ['returns null for a past day', '2027-05-15T08:00', null]
])('%s', (_description, now, expected) => {
  expect(getReminderTime(FRIDAY_MORNING, new Date(now))).toEqual(expected)
})
