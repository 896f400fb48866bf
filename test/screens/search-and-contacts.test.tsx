import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { openTab, pressButton, pressText, renderApp, typeInField } from '../helpers/render-app'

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

/** Enters one character after another with no pause, so the debounce delay does not elapse. */
async function typeQuickly(label, text) {
  const field = await screen.findByLabelText(label)
  for (let length = 1; length <= text.length; length += 1) fireEvent.changeText(field, text.slice(0, length))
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

  it('keeps “No results” until the site answers the next letter', async () => {
    const { site } = await renderTab('Search')
    await submitSearch('zz')
    await screen.findByText('No results')
    await site.addFault({ pathSubstring: '/search', ...SLOW_RESPONSE })

    await typeInField(SEARCH_LABEL, 'zzz')

    expect(screen.getByText('No results')).toBeOnTheScreen()
  })

  it('removes “No results” as soon as a letter is deleted', async () => {
    const { site } = await renderTab('Search')
    await submitSearch('tulipz')
    await screen.findByText('No results')
    await site.addFault({ pathSubstring: '/search', ...SLOW_RESPONSE })

    await typeInField(SEARCH_LABEL, 'tulip')

    expect(screen.queryByText('No results')).not.toBeOnTheScreen()
  })

  it('follows every keystroke while offline', async () => {
    const { adapters } = await renderTab('Search')
    adapters.connectivity.setOnline(false)
    await submitSearch('zz')
    await screen.findByText('No results')

    await typeQuickly(SEARCH_LABEL, 'joz')

    expect(screen.getByText(/Nothing matches “joz”/)).toBeOnTheScreen()
  })

  it('shows a message result in its chat before the history has loaded', async () => {
    const { site } = await renderTab('Search')
    await submitSearch('tulips')
    await site.addFault({ pathSubstring: '/messages', ...SLOW_RESPONSE })

    await pressText('Do you have tulips?')

    await waitFor(() => expect(screen.getByTestId('message-list')).toHaveTextContent(/Do you have tulips\?/))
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
    expect(await screen.findByText(/only the chats saved on this phone/)).toBeOnTheScreen()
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

  it('keeps “No results” until the site answers the next letter', async () => {
    const { site } = await renderTab('Contacts')
    await typeInField('Search contacts', 'zz')
    await screen.findByText('No results')
    await site.addFault({ pathSubstring: '/contacts', ...SLOW_RESPONSE })

    await typeInField('Search contacts', 'zzz')

    expect(screen.getByText('No results')).toBeOnTheScreen()
  })

  it('finds a loaded contact who has no chat while offline', async () => {
    const { adapters } = await renderApp()
    await openTab('Contacts')
    await screen.findByText('Arjun Kapoor')
    adapters.connectivity.setOnline(false)

    await typeQuickly('Search contacts', 'arjun')

    expect(await screen.findByText(/only the contacts loaded so far/)).toBeOnTheScreen()
    expect(await screen.findByText('Arjun')).toBeOnTheScreen()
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
