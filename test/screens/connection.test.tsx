import { screen, waitFor } from '@testing-library/react-native'

import { FIREWALL_FAULT } from '../helpers/host-faults'
import { openTab, pressButton, pressText, renderApp } from '../helpers/render-app'

async function openConnection(options?) {
  const app = await renderApp(options)
  await openTab('More')
  await pressText('Settings')
  await pressText(/^Your site is (answering|slow)$/)
  await screen.findByText(/^Answered in/)
  return app
}

it('says that messages are polled where the host blocks sockets', async () => {
  await openConnection({ prepare: ({ site }) => site.setSocketBlocked(true) })

  expect(screen.getByText('Checking every 15 seconds')).toBeOnTheScreen()
})

it('says what to ask the host about a firewall', async () => {
  const { site } = await openConnection()
  await site.addFault(FIREWALL_FAULT)

  await pressButton('Check again')

  expect(await screen.findByText('Your site has a problem')).toBeOnTheScreen()
  expect(screen.getByText(/^Ask your hosting provider to allow/)).toBeOnTheScreen()
})

it('shares the report only on a tap', async () => {
  const { exports } = (await openConnection()).adapters.media.fileExporter
  expect(exports).toEqual([])

  await pressButton(/Share report/)

  await waitFor(() =>
    expect(exports).toMatchObject([{ content: expect.stringContaining('Shopbell connection report') }])
  )
})

it('leads from the inbox to the field of a dropped chat', async () => {
  await renderApp({ prepare: ({ site }) => site.updateChat('chat-1', { followUpAt: '2027-01-09 10:30:00' }) })

  await pressButton(/Some chats or messages can’t be shown/)

  expect(await screen.findByText(/followUpAt/)).toBeOnTheScreen()
})
