import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { addDays } from 'date-fns/addDays'

import { pickDate } from '../fakes/date-picker'
import { pressMessageAction } from '../helpers/chat-screen'
import { openTab, pressButton, pressText, renderApp, typeInField } from '../helpers/render-app'

const CUSTOMER_MESSAGE = { contact: { name: 'Maya Collins', phone: '+12025550123' }, body: 'Call me back' }

function renderWithOneChat() {
  return renderApp({ siteData: { chatCount: 0 }, prepare: ({ site }) => site.addInboundMessage(CUSTOMER_MESSAGE) })
}

async function renderReminders({ dueInDays }: { dueInDays?: number } = {}) {
  const app = await renderWithOneChat()
  await screen.findByText('Maya Collins')
  const { reminders, chatCache } = app.getSession()
  if (dueInDays !== undefined) {
    const dueAt = addDays(Date.now(), dueInDays).toISOString()
    await reminders.createReminder({ chatId: chatCache.getChats()[0].id, text: 'Send the quote', dueAt })
  }
  await openTab('More')
  await pressText('Reminders')
  return app
}

describe('Reminders', () => {
  it('schedules a notification for a new reminder', async () => {
    const app = await renderReminders()
    await pressButton('Set a reminder')
    await typeInField('Remind me to', 'Order ribbon')
    await pressButton('Chat')
    fireEvent.press(await screen.findByRole('radio', { name: /Maya Collins/ }))

    await pressButton('Save')

    await waitFor(() =>
      expect(app.adapters.notifier.state.scheduled).toMatchObject([
        { title: 'Reminder: Maya Collins', body: 'Order ribbon' }
      ])
    )
  })

  it('takes the text and chat from a long-pressed message', async () => {
    const app = await renderWithOneChat()
    await pressText('Maya Collins')
    await screen.findByRole('button', { name: 'Attach' })
    await pressMessageAction('Call me back', 'Remind')

    await pressButton('Save')

    await screen.findByText(/^Reminder set/)
    expect(app.getSession().reminders.getReminders()).toMatchObject([
      { text: 'Call me back', chatName: 'Maya Collins' }
    ])
  })

  it('refuses a time in the past', async () => {
    await renderReminders({ dueInDays: 2 })
    await pressButton(/^Edit reminder/)
    await pressButton('Date')
    pickDate(addDays(Date.now(), -2))

    await pressButton('Save')

    expect(await screen.findByRole('alert', { name: 'Choose a time in the future' })).toBeOnTheScreen()
  })

  it('lists an edited reminder after a restart', async () => {
    const app = await renderReminders({ dueInDays: -1 })
    await pressButton(/^Edit reminder/)
    await typeInField('Remind me to', 'Send the invoice')
    await pressButton('Save')
    await screen.findByText('Reminder saved')

    await app.restartApp()
    await openTab('More')
    await pressText('Reminders')

    expect(await screen.findByText('Send the invoice')).toBeOnTheScreen()
  })

  it('moves a checked reminder to Done', async () => {
    await renderReminders({ dueInDays: 2 })

    fireEvent.press(await screen.findByRole('checkbox', { checked: false }))

    expect(await screen.findByRole('heading', { name: 'Done' })).toBeOnTheScreen()
  })

  it('restores a deleted reminder with Undo', async () => {
    await renderReminders({ dueInDays: 2 })
    fireEvent(await screen.findByText('Send the quote'), 'longPress')
    await pressButton('Delete reminder')
    await screen.findByText('No reminders yet')

    await pressButton('Undo')

    expect(await screen.findByText('Send the quote')).toBeOnTheScreen()
  })

  it('opens the reminder’s chat', async () => {
    await renderReminders({ dueInDays: 2 })

    await pressText('Send the quote')

    expect(await screen.findByRole('button', { name: 'Attach' })).toBeOnTheScreen()
  })
})
