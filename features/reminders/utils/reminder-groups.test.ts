import { groupReminders } from './reminder-groups'

const NOW_MS = new Date('2026-03-10T12:00:00').getTime()

function createReminder(localTime, done = false) {
  return { id: localTime, dueAt: new Date(localTime).toISOString(), done }
}

function getIds(group) {
  return group.reminders.map((reminder) => reminder.id)
}

describe('groupReminders', () => {
  it.each([
    ['2026-03-09T15:00:00', 'overdue'],
    ['2026-03-10T12:00:00', 'overdue'],
    ['2026-03-10T12:01:00', 'today'],
    ['2026-03-10T23:59:00', 'today'],
    ['2026-03-11T00:00:00', 'upcoming']
  ])('puts a reminder due %s in %s', (localTime, expectedName) => {
    expect(groupReminders([createReminder(localTime)], NOW_MS)).toMatchObject([{ name: expectedName }])
  })

  it('orders the groups as overdue, today, upcoming, done', () => {
    const reminders = [
      createReminder('2026-03-01T09:00:00', true),
      createReminder('2026-03-12T09:00:00'),
      createReminder('2026-03-10T15:00:00'),
      createReminder('2026-03-10T09:00:00')
    ]

    const groups = groupReminders(reminders, NOW_MS)

    expect(groups.map((group) => group.name)).toEqual(['overdue', 'today', 'upcoming', 'done'])
  })

  it('lists open reminders earliest first', () => {
    const reminders = [createReminder('2026-03-13T09:00:00'), createReminder('2026-03-12T09:00:00')]

    expect(getIds(groupReminders(reminders, NOW_MS)[0])).toEqual(['2026-03-12T09:00:00', '2026-03-13T09:00:00'])
  })

  it('orders reminders with one due time regardless of the input order', () => {
    const reminders = [...'caebd'].map((id) => ({ ...createReminder('2026-03-12T09:00:00'), id }))

    expect(groupReminders([...reminders].reverse(), NOW_MS)).toEqual(groupReminders(reminders, NOW_MS))
  })

  it('lists done reminders latest first', () => {
    const reminders = [createReminder('2026-03-01T09:00:00', true), createReminder('2026-03-02T09:00:00', true)]

    expect(getIds(groupReminders(reminders, NOW_MS)[0])).toEqual(['2026-03-02T09:00:00', '2026-03-01T09:00:00'])
  })
})
