import { screen } from '@testing-library/react-native'
import { openBrowserAsync } from 'expo-web-browser'

import { applyLanguage } from '@/i18n/i18n'
import type { Role } from '@/lib/permissions'

import { scanQrCode } from '../fakes/qr-scanner'
import { openTab, pressButton, pressText, renderApp, typeInField } from '../helpers/render-app'

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }))

async function openMore(role: Role = 'admin') {
  const app = await renderApp({ role, siteData: { chatCount: 0 } })
  await openTab('More')
  return app
}

beforeEach(() => applyLanguage('en'))

describe('More', () => {
  it('omits the items that the role may not open', async () => {
    await openMore('support')

    await screen.findByText('Reminders')

    expect(screen.queryByText('Insights')).toBeNull()
  })
})

describe('Accounts', () => {
  async function renameAccount(label: string) {
    await openMore()
    await pressText('Accounts')
    await pressButton('Options for Fern & Field Florist')
    await pressButton('Rename')
    await typeInField('Account name', label)
    await pressButton('Save')
  }

  it('renames an account', async () => {
    await renameAccount(' High Street ')

    expect(await screen.findByRole('button', { name: 'Options for High Street' })).toBeOnTheScreen()
  })

  it('refuses a blank name', async () => {
    await renameAccount('  ')

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen()
  })

  it('reconnects a revoked account with a new code', async () => {
    const { site, getAccounts } = await openMore()
    await screen.findByText('Nora Bennett')
    await site.revokeUser('admin')

    await pressButton('Scan code')
    await scanQrCode(JSON.stringify(await site.createPairingCode('admin')))

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen()
    expect(getAccounts()).toMatchObject([{ status: 'connected' }])
  })
})

describe('Settings', () => {
  it('switches the language at once', async () => {
    await openMore()
    await pressText('Settings')

    await pressText('Language')
    await pressText('Español')

    expect(await screen.findByText('Apariencia')).toBeOnTheScreen()
  })

  it('clears the cache after a confirmation', async () => {
    await openMore()
    await pressText('Settings')

    await pressButton('Clear cache')
    await pressButton('Clear')

    expect(await screen.findByText('Cache cleared')).toBeOnTheScreen()
  })
})

describe('Privacy', () => {
  it('opens the configured privacy policy', async () => {
    const privacyPolicyUrl = 'https://publisher.example/privacy'
    await renderApp({ siteData: { chatCount: 0 }, config: { privacyPolicyUrl } })
    await openTab('More')
    await pressText('Settings')
    await pressText('Privacy')

    await pressText('Privacy policy')

    expect(openBrowserAsync).toHaveBeenCalledWith(privacyPolicyUrl)
  })
})
