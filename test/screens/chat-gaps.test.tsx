import { act, screen, waitFor } from '@testing-library/react-native'

import type { AccountSession } from '@/app/account-session'

import { setAppState } from '../helpers/app-state'
import { CUSTOMER, openChat, renderChatScreen, sendTextMessage } from '../helpers/chat-screen'
import { pressButton, renderApp } from '../helpers/render-app'

function waitForConnection({ messageStore }: AccountSession) {
  return waitFor(() => expect(messageStore.connectionId.getState()).not.toBeNull())
}

/** Opens a chat offline whose unread messages are "Cancel my order", which the phone has missed, and "thanks". */
async function openChatWithMissedMessage() {
  const app = await renderChatScreen()
  const { site, chatId, addMessage, adapters, getSession } = app
  await waitFor(async () => expect((await site.getChat(chatId)).unreadCount).toBe(0))
  await pressButton('Back')
  act(() => adapters.connectivity.setOnline(false))
  await addMessage({ body: 'Cancel my order' })
  await site.addFault({ pathSubstring: `${chatId}/messages`, shouldDropResponse: true, requestCount: 100 })
  act(() => adapters.connectivity.setOnline(true))
  await waitForConnection(getSession())
  await addMessage({ body: 'thanks' })
  await screen.findByText('thanks')
  act(() => adapters.connectivity.setOnline(false))
  await openChat(CUSTOMER.name)
  return app
}

describe('a missed message', () => {
  it('shows as a gap while offline', async () => {
    await openChatWithMissedMessage()

    expect(await screen.findByText('Some messages aren’t loaded')).toBeOnTheScreen()
    expect(screen.getByText('thanks')).toBeOnTheScreen()
  })

  it('stays unread while it fails to load', async () => {
    const { site, chatId, adapters } = await openChatWithMissedMessage()

    act(() => adapters.connectivity.setOnline(true))
    await screen.findByText('Couldn’t load messages')

    expect((await site.getChat(chatId)).unreadCount).toBe(2)
  })

  it('loads on Retry and then becomes read', async () => {
    const { site, chatId, adapters, getSession } = await openChatWithMissedMessage()
    await site.removeFaults()
    await site.addFault({ pathSubstring: `${chatId}/messages`, statusCode: 400, requestCount: 100 })
    act(() => adapters.connectivity.setOnline(true))
    await waitForConnection(getSession())
    await screen.findByText('Couldn’t load messages')
    await site.removeFaults()

    await pressButton('Retry')

    expect(await screen.findByText('Cancel my order')).toBeOnTheScreen()
    await waitFor(async () => expect((await site.getChat(chatId)).unreadCount).toBe(0))
  })
})

it('shows the live message of a never-opened chat while offline', async () => {
  const { site, adapters, getSession } = await renderApp({ siteData: { chatCount: 0 } })
  await waitForConnection(getSession())
  await site.addFault({ pathSubstring: '/messages', statusCode: 500, requestCount: 100 })
  await site.addInboundMessage({ contact: CUSTOMER, body: 'Are you open?' })
  await screen.findByText('Are you open?')
  act(() => adapters.connectivity.setOnline(false))

  await openChat(CUSTOMER.name)

  expect(screen.getByTestId('message-list')).toHaveTextContent(/Are you open\?/)
})

it('shows no gap above a reply that a site without sockets has just accepted', async () => {
  const { site, chatId } = await renderChatScreen({ prepare: (context) => context.site.setSocketBlocked(true) })
  await site.addFault({ method: 'GET', pathSubstring: `${chatId}/messages`, delayMs: 2000, requestCount: 5 })

  await sendTextMessage('On its way')
  await screen.findByLabelText('Sent')

  expect(screen.queryByTestId('message-gap')).not.toBeOnTheScreen()
})

it('fetches one page on return from another app, with ten pages loaded', async () => {
  const { site, getSession } = await renderApp({ siteData: { chatCount: 1, messagesPerChat: 600 } })
  const { client, messageStore } = getSession()
  await waitForConnection(getSession())
  await openChat((await site.getChat('chat-1')).contact.name)
  await messageStore.refreshChat('chat-1')
  for (let pageCount = 1; pageCount < 10; pageCount += 1) {
    const { ranges } = await messageStore.readHistory('chat-1')
    await messageStore.loadPage('chat-1', { cursor: ranges[0].olderCursor })
  }
  await site.addInboundMessage({ chatId: 'chat-1', body: 'Any news?' })
  await screen.findByText('Any news?')
  const requestSpy = jest.spyOn(client, 'request')

  act(() => setAppState('background'))
  act(() => setAppState('active'))
  await waitForConnection(getSession())
  await messageStore.refreshChat('chat-1')

  expect(requestSpy.mock.calls.filter(([{ path }]) => path === '/chats/chat-1/messages')).toHaveLength(1)
})

it('leaves the messages below the viewport unread', async () => {
  const messages = Array.from({ length: 40 }, (_, index) => ({ body: `Item ${index}` }))
  const { site, chatId } = await renderChatScreen({ messages })
  await screen.findByRole('button', { name: 'Go to 10 new messages' })

  await pressButton('Back')

  await waitFor(async () => expect((await site.getChat(chatId)).unreadCount).toBe(10))
})
