import { screen } from '@testing-library/react-native'
import { isSameDay } from 'date-fns/isSameDay'

import { openChatWithAi } from '../helpers/ai'
import { installFakeClock } from '../helpers/fake-clock'
import { openTab, pressButton, pressText } from '../helpers/render-app'

const BODY = 'order 4512 on Friday'
const MONDAY_NOON = new Date(2026, 4, 4, 12)
const COMING_FRIDAY = new Date(2026, 4, 8)

beforeEach(() => {
  installFakeClock()
  jest.setSystemTime(MONDAY_NOON)
})

async function setReminderFromDateChip() {
  const app = await openChatWithAi({ body: BODY })
  await pressButton(/^Date: /)
  await pressText('Remind')
  await screen.findByText(/^Reminder set/)
  return app
}

it('lists the reminder from a date chip in Reminders', async () => {
  await setReminderFromDateChip()

  await pressButton('Back')
  await openTab('More')
  await pressText('Reminders')

  expect(await screen.findByText(BODY)).toBeOnTheScreen()
})

it('makes the reminder due on the coming Friday', async () => {
  const app = await setReminderFromDateChip()

  const [{ dueAt }] = app.getSession().reminders.getReminders()
  expect(isSameDay(dueAt, COMING_FRIDAY)).toBe(true)
})
