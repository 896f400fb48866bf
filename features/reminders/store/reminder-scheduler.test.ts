import { addMinutes } from 'date-fns/addMinutes'

import { createFakeNotifier } from '@/dev/fakes/notifier'

import { MAX_SCHEDULED_COUNT, scheduleReminders } from './reminder-scheduler'

const NOW = new Date('2026-03-10T12:00:00Z')

function createReminder(minutesFromNow, fields) {
  const dueAt = addMinutes(NOW, minutesFromNow).toISOString()
  const chat = { accountId: 'account-1', chatId: 'chat-1', chatName: 'Maya' }
  return { ...chat, id: `in-${minutesFromNow}`, text: 'Send the quote', dueAt, done: false, ...fields }
}

function createAccount(reminders, fields) {
  return { accountLabel: 'Shop', isTextHidden: false, reminders, ...fields }
}

describe('scheduleReminders', () => {
  let notifier

  beforeEach(() => {
    jest.useFakeTimers({ now: NOW })
    notifier = createFakeNotifier()
  })
  afterEach(() => jest.useRealTimers())

  it('schedules a notification that names the chat and the account', async () => {
    await scheduleReminders(notifier, [createAccount([createReminder(5)])])

    expect(notifier.state.scheduled).toMatchObject([
      {
        title: 'Reminder: Maya',
        body: 'Send the quote',
        accountLabel: 'Shop',
        timestampMs: addMinutes(NOW, 5).getTime()
      }
    ])
  })

  it('leaves out the text when the account hides message text', async () => {
    await scheduleReminders(notifier, [createAccount([createReminder(5)], { isTextHidden: true })])

    expect(notifier.state.scheduled).toMatchObject([{ body: 'Open Shopbell to read it.' }])
  })

  it('schedules only the nearest reminders across accounts', async () => {
    const laterReminders = Array.from({ length: MAX_SCHEDULED_COUNT }, (_, index) => createReminder(10 + index))
    await scheduleReminders(notifier, [createAccount(laterReminders)])

    await scheduleReminders(notifier, [createAccount(laterReminders), createAccount([createReminder(5)])])

    const expectedIds = ['in-5', ...laterReminders.slice(0, -1).map(({ id }) => id)]
    expect(new Set(notifier.state.scheduled.map(({ sourceId }) => sourceId))).toEqual(new Set(expectedIds))
  })

  it('does not schedule an overdue reminder', async () => {
    await scheduleReminders(notifier, [createAccount([createReminder(-5)])])

    expect(notifier.state.scheduled).toEqual([])
  })

  it.each([
    ['done', [createReminder(5, { done: true })]],
    ['deleted', []]
  ])('cancels the notification of a %s reminder', async (_name, reminders) => {
    await scheduleReminders(notifier, [createAccount([createReminder(5)])])

    await scheduleReminders(notifier, [createAccount(reminders)])

    expect(notifier.state.scheduled).toEqual([])
  })

  it('keeps a trigger that is due but has not fired yet', async () => {
    const accounts = [createAccount([createReminder(5)])]
    await scheduleReminders(notifier, accounts)
    jest.setSystemTime(addMinutes(NOW, 6))

    await scheduleReminders(notifier, accounts)

    expect(notifier.state.scheduled).toHaveLength(1)
  })

  it('dismisses the displayed notification of a postponed reminder', async () => {
    await notifier.display({ kind: 'reminder', sourceId: 'postponed' })

    await scheduleReminders(notifier, [createAccount([createReminder(60, { id: 'postponed' })])])

    expect(notifier.state.displayed).toEqual([])
  })
})
