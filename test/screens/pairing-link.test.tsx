import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createPairingLink } from '../helpers/pairing-link'
import { openTab, pressButton, pressText, renderApp, typeInField } from '../helpers/render-app'
import type { StartOptions } from '../helpers/services'

const TITLE = 'Connect to this site?'
const EMPTY_SITE = { siteData: { chatCount: 0 } }

async function launchWithLink(options: StartOptions = {}) {
  let request
  const app = await renderApp({
    ...EMPTY_SITE,
    ...options,
    role: null,
    async prepare({ site, adapters }) {
      request = await site.createPairingCode('admin')
      adapters.appLinks.openUrl(createPairingLink(request))
    }
  })
  return { ...app, request }
}

describe('a link that launches the app', () => {
  it('names its host', async () => {
    const { site } = await launchWithLink()

    expect(await screen.findByText(new URL(site.siteUrl).host)).toBeOnTheScreen()
  })

  it('pairs once it is confirmed', async () => {
    await launchWithLink()

    await pressButton('Connect')

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen()
    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen()
  })

  it('leaves its code unused when it is cancelled', async () => {
    const { getServices, request } = await launchWithLink()

    await pressButton('Cancel')

    expect(await getServices().accountActions.pairAccount(request)).toMatchObject({ status: 'connected' })
  })

  it('adds no account when it is cancelled while connecting', async () => {
    const { getServices, getAccounts } = await launchWithLink()
    await screen.findByText(TITLE)
    fireEvent.press(screen.getByRole('button', { name: 'Connect' }))

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))
    await getServices().accountActions.waitUntilIdle()

    expect(getAccounts()).toEqual([])
  })

  it.each([
    ['Connect', /switch account/, 'Add account'],
    ['Cancel', 'Enter code manually', 'Site address']
  ])('is not shown again by a restart after %s', async (buttonLabel, nextButton, expectedText) => {
    const app = await launchWithLink()
    await pressButton(buttonLabel)
    await waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen())
    await app.getServices().accountActions.waitUntilIdle()

    await app.restartApp()
    await pressButton(nextButton)

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
    expect(screen.queryByText(TITLE, { includeHiddenElements: true })).not.toBeOnTheScreen()
  })

  it('is still shown after a restart that precedes the answer', async () => {
    const app = await launchWithLink()
    await screen.findByText(TITLE)

    await app.restartApp()

    expect(await screen.findByText(TITLE)).toBeOnTheScreen()
  })

  it('refuses an HTTP site with the production configuration', async () => {
    await launchWithLink({ config: { isHttpAllowed: false } })

    expect(await screen.findByText('This site doesn’t use HTTPS')).toBeOnTheScreen()
  })
})

describe('a link that is opened while the app runs', () => {
  it('switches to the new account', async () => {
    const { adapters, secondSite } = await renderApp(EMPTY_SITE)
    adapters.appLinks.openUrl(createPairingLink(await secondSite.createPairingCode('admin')))

    await pressButton('Connect')

    expect(await screen.findByText('Henry Adams')).toBeOnTheScreen()
  })

  it('reports an expired code', async () => {
    const { adapters, site } = await renderApp(EMPTY_SITE)
    adapters.appLinks.openUrl(createPairingLink({ siteUrl: site.siteUrl, pairingCode: 'USED' }))

    await pressButton('Connect')

    expect(await screen.findByText('Code expired, create a new one')).toBeOnTheScreen()
  })

  it.each([
    ['another site', 'secondSite'],
    ['the active account', 'site']
  ])('lets a changed form ask before a link for %s replaces it', async (_name, siteKey) => {
    const app = await renderApp(EMPTY_SITE)
    await openTab('More')
    await pressText('Reminders')
    await pressButton('New reminder')
    await typeInField('Remind me to', 'Call')
    await screen.findByText('4/500')
    app.adapters.appLinks.openUrl(createPairingLink(await app[siteKey].createPairingCode('admin')))

    await pressButton('Connect')
    await pressButton('Keep editing')
    await app.getServices().accountActions.waitUntilIdle()

    expect(await screen.findByText('4/500', { includeHiddenElements: true })).toBeOnTheScreen()
  })
})
