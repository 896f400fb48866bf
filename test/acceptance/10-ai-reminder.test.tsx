import { screen } from '@testing-library/react-native'
import { isSameDay } from 'date-fns/isSameDay'
import { nextFriday } from 'date-fns/nextFriday'
import { subDays } from 'date-fns/subDays'

import { openChatWithAi } from '../helpers/ai'
import { openTab, pressButton, pressText } from '../helpers/render-app'

const BODY = 'order 4512 on Friday'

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
  expect(isSameDay(dueAt, nextFriday(subDays(new Date(), 1)))).toBe(true)
})
