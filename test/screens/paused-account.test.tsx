import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { MEMBERS_ONLY_FAULT } from '../helpers/host-faults'
import { openTab, pressButton, pressText, renderApp } from '../helpers/render-app'

const PAUSED_TITLE = 'Fern & Field Florist is paused'

async function pauseAccount({ site }) {
  await site.addFault(MEMBERS_ONLY_FAULT)
  await site.closeSockets()
  await screen.findByText(PAUSED_TITLE)
}

async function resumeAccount({ site }) {
  await site.removeFaults()
  await waitFor(() => expect(screen.queryByText(PAUSED_TITLE)).toBeNull())
}

it('hides the chats and names the cause', async () => {
  const app = await renderApp()
  await screen.findByText('Maya Collins')

  await pauseAccount(app)

  expect(screen.getByText(/members-only plugin/)).toBeOnTheScreen()
  expect(screen.queryByText('Maya Collins')).toBeNull()
})

it('says that messages are not updating although the socket is connected', async () => {
  const app = await renderApp()
  await screen.findByText('Maya Collins')
  await pauseAccount(app)
  await waitFor(() => expect(app.getSession().sync.state.getState().isLive).toBe(true))

  await pressButton('Connection details')

  expect(await screen.findByText('Not updating')).toBeOnTheScreen()
})

it('returns to a form with its typed text', async () => {
  const app = await renderApp()
  await openTab('More')
  await pressText('Business profile')
  fireEvent.changeText(await screen.findByLabelText('About'), 'Open on Sundays')
  await pauseAccount(app)

  await resumeAccount(app)

  expect(screen.getByDisplayValue('Open on Sundays')).toBeOnTheScreen()
})

it('opens the chats when a pause that outlasted a restart ends', async () => {
  const app = await renderApp()
  await screen.findByText('Maya Collins')
  await pauseAccount(app)
  await app.restartApp()
  await pressButton('Check again')

  await resumeAccount(app)

  expect(await screen.findByText('Maya Collins')).toBeOnTheScreen()
})
