import { fireEvent, screen } from '@testing-library/react-native'

import { typeInField } from '../helpers/directory'
import { openTab, pressButton, pressText, renderApp } from '../helpers/render-app'

const SEARCH_LABEL = 'Search chats and contacts'
const JOSE = { name: 'José Álvarez', phone: '+12025550123' }

async function renderTab(tabName) {
  const app = await renderApp({
    siteData: { chatCount: 0 },
    prepare: ({ site }) => site.addInboundMessage({ contact: JOSE, body: 'Do you have tulips?' })
  })
  await screen.findByText(JOSE.name)
  await openTab(tabName)
  return app
}

async function submitSearch(text) {
  await typeInField(SEARCH_LABEL, text)
  fireEvent(await screen.findByDisplayValue(text), 'submitEditing')
}

async function addContact(phone) {
  await pressButton('Add contact')
  await typeInField('Phone number', phone)
  await pressButton('Save')
}

describe('Search', () => {
  it('finds a stored number from a formatted query', async () => {
    await renderTab('Search')

    await submitSearch('+1 202-555-0123')

    expect(await screen.findByRole('heading', { name: 'Contacts' })).toBeOnTheScreen()
  })

  it('searches the cache while offline and says so', async () => {
    const { adapters } = await renderTab('Search')
    adapters.connectivity.setOnline(false)

    await submitSearch('jose')

    expect(await screen.findByText('+1 202 555 0123')).toBeOnTheScreen()
    expect(screen.getByText(/only the chats saved on this phone/)).toBeOnTheScreen()
  })

  it('keeps recent searches after a restart', async () => {
    const { restartApp } = await renderTab('Search')
    await submitSearch('tulips')
    await screen.findByText('Do you have tulips?')

    await restartApp()
    await openTab('Search')

    expect(await screen.findByText('tulips')).toBeOnTheScreen()
  })

  it('shows the current name of a recent person who has no chat', async () => {
    const { site } = await renderTab('Search')
    const { id } = await site.requestAsAdmin('POST', '/contacts', { name: 'Ivy', phone: '+12025550100' })
    await submitSearch('5550100')
    await pressText('Ivy')
    await pressButton('Back')
    await site.requestAsAdmin('PATCH', `/contacts/${id}`, { name: 'Ivy Chen' })

    await pressButton('Clear search')

    expect(await screen.findByText('Ivy Chen')).toBeOnTheScreen()
  })

  it('does not show one account’s recent searches in another', async () => {
    const { secondSite, pairAccount } = await renderTab('Search')
    await submitSearch('tulips')

    await pairAccount(secondSite, 'admin')
    await screen.findAllByText('Henry Adams')
    await openTab('Search')

    expect(await screen.findByText('Find any conversation')).toBeOnTheScreen()
  })
})

describe('Contacts', () => {
  it('shows a field error for an invalid number', async () => {
    await renderTab('Contacts')

    await addContact('555 01')

    expect(await screen.findByText(/isn’t a valid number/)).toBeOnTheScreen()
  })

  it('offers the existing contact for a duplicate number', async () => {
    await renderTab('Contacts')

    await addContact('+1 (202) 555-0123')
    await screen.findByText('This number is already in your contacts')
    await pressText(JOSE.name)

    expect(await screen.findByText('Last chat')).toBeOnTheScreen()
  })
})
