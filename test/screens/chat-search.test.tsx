import { screen, waitFor } from '@testing-library/react-native'

import { renderChatScreen, typeDraft } from '../helpers/chat-screen'
import { pressButton, pressText, typeInField } from '../helpers/render-app'

const MESSAGES = [
  { body: '18 Alder Street' },
  { type: 'file', mediaId: 'price-list' },
  { type: 'image', mediaId: 'bouquet-blush' },
  { body: 'See https://example.com/map' },
  { body: 'Or Birch street' }
]

async function searchChat(text) {
  await pressButton('Search this chat')
  await screen.findByRole('button', { name: 'Close search' })
  await typeInField('Search this chat', text)
}

async function openContentTab(tabName) {
  await pressButton('More options')
  await pressButton('Photos, files and links')
  await pressText(tabName)
}

describe('search in a chat', () => {
  it('counts and highlights the matches', async () => {
    await renderChatScreen({ messages: MESSAGES })

    await searchChat('street')

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen()
    expect(screen.getAllByText(/^street$/i)).toHaveLength(2)
  })

  it('stops at the oldest match', async () => {
    await renderChatScreen({ messages: MESSAGES })
    await searchChat('street')

    await pressButton('Earlier match')

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Earlier match' })).toBeDisabled()
  })

  it('covers the stored messages while offline and says so', async () => {
    const { adapters } = await renderChatScreen({ messages: MESSAGES })
    await screen.findByText(/Alder/)
    adapters.connectivity.setOnline(false)

    await searchChat('price list')

    expect(await screen.findByText('1 of 1')).toBeOnTheScreen()
    expect(screen.getByText(/only the messages saved on this phone/)).toBeOnTheScreen()
  })

  it('repeats a failed search', async () => {
    const { site } = await renderChatScreen({ messages: MESSAGES })
    await site.addFault({ pathSubstring: '/search', statusCode: 422 })
    await searchChat('street')

    await pressButton('Retry')

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen()
  })

  it('preserves the draft', async () => {
    await renderChatScreen({ messages: MESSAGES })
    await typeDraft('One moment')
    await searchChat('zzz')
    await screen.findByText('No results')

    await pressButton('Close search')

    expect(await screen.findByDisplayValue('One moment')).toBeOnTheScreen()
  })

  it('is absent without the capability', async () => {
    await renderChatScreen({ prepare: ({ site }) => site.setCapabilities([]) })

    await pressButton('More options')
    await screen.findByText('View contact')

    expect(screen.queryByRole('button', { name: /Search this chat|Photos, files/ })).toBeNull()
  })
})

describe('Photos, files and links', () => {
  it('opens a PDF with the fourth tap from the chat', async () => {
    const { adapters } = await renderChatScreen({ messages: MESSAGES })
    await openContentTab('Files')

    await pressButton(/^File.*Price list/)

    await waitFor(() =>
      expect(adapters.media.fileExporter.exports).toMatchObject([{ action: 'open', fileName: 'Price list.pdf' }])
    )
  })

  it.each([
    ['Photos', [/^Photo.*blush/]],
    ['Files', ['Options for Price list.pdf']],
    ['Links', []]
  ])('shows an item of %s in the chat, also to Support', async (tabName, buttonNames) => {
    await renderChatScreen({ role: 'support', messages: MESSAGES })
    await openContentTab(tabName)

    for (const name of [...buttonNames, 'Show in chat']) await pressButton(name)

    expect(await screen.findByTestId('message-highlight')).toBeOnTheScreen()
  })

  it('lists what is stored while offline and says so', async () => {
    const { adapters } = await renderChatScreen({ messages: MESSAGES })
    await screen.findByText(/Alder/)
    adapters.connectivity.setOnline(false)

    await openContentTab('Links')

    expect(await screen.findByText('example.com/map')).toBeOnTheScreen()
    expect(screen.getByText(/only what is saved on this phone/)).toBeOnTheScreen()
  })

  it('hides the files of a chat that the user has lost', async () => {
    const { site, chatId } = await renderChatScreen({ role: 'agent', messages: MESSAGES })
    await openContentTab('Files')
    await screen.findByText('Price list.pdf')

    await site.updateChat(chatId, { assigneeId: 'manager' })

    await waitFor(() => expect(screen.queryByText('Price list.pdf')).toBeNull())
  })
})
