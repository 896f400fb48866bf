import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { openTab, pressButton, pressText, renderApp } from '../helpers/render-app'

async function renderSettings(options = {}) {
  const app = await renderApp({ siteData: { chatCount: 0 }, ...options })
  await openTab('More')
  await pressText('Settings')
  return app
}

describe('notification settings', () => {
  it('unregisters an account whose switch is turned off', async () => {
    const app = await renderSettings()

    fireEvent.press(await screen.findByRole('switch', { name: 'Notifications for Fern & Field Florist' }))

    await waitFor(() => expect(app.adapters.pushGateway.registeredAccounts.size).toBe(0))
  })

  it('offers an Agent no scope beyond the chats that the role sees', async () => {
    await renderSettings({ role: 'agent' })

    await pressText('Working')

    expect(await screen.findByRole('radio', { name: 'My chats and unassigned chats' })).toBeChecked()
    expect(screen.queryByText('All chats')).toBeNull()
  })

  it('shows a denied permission until the user allows notifications', async () => {
    await renderSettings({ prepare: ({ adapters }) => (adapters.notifier.state.isPermitted = false) })
    await screen.findByText('Blocked in your phone’s settings')

    await pressButton('Allow notifications')

    expect(await screen.findByText('Working')).toBeOnTheScreen()
  })

  it('warns about battery optimisation', async () => {
    await renderSettings({ prepare: ({ adapters }) => (adapters.backgroundTasks.state.isBatteryOptimized = true) })

    expect(await screen.findByText('Notifications may arrive late')).toBeOnTheScreen()
  })

  it('states the limit of a platform without a connection service', async () => {
    await renderSettings({ prepare: ({ adapters }) => (adapters.backgroundTasks.hasConnectionService = false) })

    expect(await screen.findByText(/instant only while Shopbell is open/)).toBeOnTheScreen()
  })
})
