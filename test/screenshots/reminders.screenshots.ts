import { addDays } from 'date-fns/addDays'
import { set } from 'date-fns/set'

import { test } from './helpers/fixtures'

function getTime(dayOffset: number, hours: number, minutes = 0) {
  return set(addDays(Date.now(), dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 })
}

const REMINDERS = [
  { chatId: 'chat-6', chatName: 'Omar Haddad', text: 'Send the lobby quote', dueAt: getTime(0, 9) },
  { chatId: 'chat-2', chatName: 'Daniel Rosen', text: 'Check the roses arrived', dueAt: getTime(0, 13) },
  { chatId: 'chat-7', chatName: 'Grace Liu', text: 'Confirm ribbon colours', dueAt: getTime(0, 14, 30) },
  { chatId: 'chat-1', chatName: 'Maya Collins', text: 'Prepare order 4512', dueAt: getTime(3, 9) },
  {
    chatId: 'chat-3',
    chatName: 'Priya Nair',
    text: 'Book the venue visit and ask about the arch',
    dueAt: getTime(1, 11)
  },
  { chatId: 'chat-5', chatName: 'Tom Becker', text: 'Say the bouquet is ready', dueAt: getTime(0, 9, 30), done: true }
]

test('list and form @tablet @arabic', async ({ app, page, captureScreen }) => {
  const getText = (key: string) => app.getText(`reminders:${key}`)
  const openReminders = () => app.openMoreItem(getText('title'))

  await page.clock.setSystemTime(getTime(0, 9, 41))
  await app.signIn('Admin')
  await openReminders()
  await captureScreen('empty')

  await app.pressButton(getText('add'))
  await app.pressButton(app.getText('actions.save'))
  await captureScreen('form-invalid')

  await app.pressButton(getText('form.chat'))
  await captureScreen('chat-chooser')

  await page.getByRole('searchbox').fill('zzz')
  await captureScreen('chat-chooser-no-results')

  await page.evaluate((reminders) => {
    const accountId = JSON.parse(localStorage.getItem('selection:account'))
    for (const reminder of reminders) {
      const record = { id: reminder.chatId, accountId, done: false, ...reminder }
      localStorage.setItem(`data:${accountId}:reminders:${record.id}`, JSON.stringify(record))
    }
  }, REMINDERS)
  await page.reload()
  await app.openTab('More')
  await captureScreen('more-overdue')
  await openReminders()
  await captureScreen('list')

  await app.longPress(app.locateText('Check the roses arrived'))
  await captureScreen('menu')

  await app.pressButton(getText('edit'))
  await captureScreen('form')

  await app.pressButton(getText('delete'))
  await captureScreen('deleted')

  await page.goto(`${page.url()}&notifications=inexactAlarms`)
  await openReminders()
  await captureScreen('inexact-alarms')
})

test('no chats', async ({ app, site, captureScreen }) => {
  await site.resetData({ chatCount: 0 })
  await app.signIn()
  await app.openMoreItem('Reminders')
  await app.pressButton('New reminder')
  await app.pressButton('Chat')
  await captureScreen('chat-chooser-empty')
})
