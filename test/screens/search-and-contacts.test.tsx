import { fireEvent, screen } from '@testing-library/react-native'

import { typeInField } from '../helpers/directory'
import { openTab, pressButton, pressText, renderApp } from '../helpers/render-app'

const SEARCH_LABEL = 'Search chats and contacts'
const SLOW_RESPONSE = { delayMs: 60_000, requestCount: 10 }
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

  it('narrows the results before the site answers the next letter', async () => {
    const { site } = await renderTab('Search')
    await site.addInboundMessage({ contact: { name: 'Ivy', phone: '+12025550100' }, body: 'See you on Tuesday' })
    await submitSearch('tu')
    await screen.findByText('See you on Tuesday')
    await site.addFault({ pathSubstring: '/search', ...SLOW_RESPONSE })

    await typeInField(SEARCH_LABEL, 'tul')

    expect(await screen.findByText('tul')).toBeOnTheScreen()
    expect(screen.queryByText('See you on Tuesday')).not.toBeOnTheScreen()
  })

  it('opens a stored message while offline', async () => {
    const { adapters, restartApp } = await renderTab('Chats')
    await pressText(JOSE.name)
    await screen.findByTestId('message-list')
    adapters.connectivity.setOnline(false)
    await restartApp()
    await openTab('Search')
    await submitSearch('tulips')

    await pressText('Do you have tulips?')

    expect(await screen.findByTestId('message-highlight')).toBeOnTheScreen()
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
  it('narrows the loaded contacts before the site answers', async () => {
    const { site } = await renderApp()
    await openTab('Contacts')
    await screen.findByText('Ana Ribeiro')
    await site.addFault({ pathSubstring: '/contacts', ...SLOW_RESPONSE })

    await typeInField('Search contacts', 'arjun')

    expect(await screen.findByText('Arjun')).toBeOnTheScreen()
    expect(screen.queryByText('Ana Ribeiro')).not.toBeOnTheScreen()
  })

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
