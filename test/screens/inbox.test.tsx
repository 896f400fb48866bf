import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import { pressButton, pressText, renderApp } from '../helpers/render-app'

async function openRowMenu(name: string) {
  fireEvent(await screen.findByText(name), 'longPress')
}

async function selectChats(firstName: string, secondName: string) {
  await openRowMenu(firstName)
  await pressButton('Select')
  await pressText(secondName)
}

it('shows "No chats yet" for an empty inbox', async () => {
  await renderApp({ siteData: { chatCount: 0 } })

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen()
})

it('fetches a missed message on pull to refresh', async () => {
  const { site, getSession } = await renderApp()
  await screen.findByText('Maya Collins')
  // Without the socket and polling, only the refresh can fetch the message.
  getSession().sync.stop()
  await getSession().sync.synchronize()
  await site.addInboundMessage({ chatId: 'chat-3', body: 'Are you there?' })

  fireEvent(screen.getByTestId('chat-list').findByType(RefreshControl), 'refresh')

  expect(await screen.findByText('Are you there?')).toBeOnTheScreen()
})

it('keeps a chat under Needs reply after it is read without an answer', async () => {
  const { site } = await renderApp({ siteData: { chatCount: 0 } })
  const { chat } = await site.addInboundMessage({
    contact: { name: 'Ida Berg', phone: '+12025550190' },
    body: 'Where is my order?'
  })
  await pressText('Ida Berg')
  await waitFor(async () => expect((await site.getChat(chat.id)).unreadCount).toBe(0))
  await pressButton('Back')

  await pressText('Needs reply')

  expect(await screen.findByTestId('chat-row')).toHaveTextContent(/Where is my order\?/)
})

it('marks a chat unread from its menu', async () => {
  const { site } = await renderApp()

  await openRowMenu('Priya Nair')
  await pressButton('Mark unread')
  await screen.findByText('1 chat marked unread')

  expect((await site.getChat('chat-3')).unreadCount).toBe(1)
})

it('offers no Assign action to an Agent', async () => {
  await renderApp({ role: 'agent' })

  await openRowMenu('Tom Becker')
  await screen.findByRole('button', { name: 'Select' })

  expect(screen.queryByRole('button', { name: 'Assign' })).toBeNull()
})

it('restores each previous assignee when a multi-select assignment is undone', async () => {
  const { site } = await renderApp()
  await selectChats('Maya Collins', 'Priya Nair')
  await pressButton('Assign')
  await pressText('Sam Ortiz')
  await screen.findByText('2 chats reassigned')

  await pressButton('Undo')

  await waitFor(async () => {
    const chats = await Promise.all([site.getChat('chat-1'), site.getChat('chat-3')])
    expect(chats.map((chat) => chat.assigneeId)).toEqual(['admin', 'manager'])
  })
})

it('reports the chat that a multi-select action could not change', async () => {
  const { site } = await renderApp()
  await site.addFault({ method: 'PATCH', pathSubstring: '/chats/chat-3', statusCode: 500 })
  await selectChats('Maya Collins', 'Priya Nair')

  await pressButton('Close chats')

  expect(await screen.findByText('1 chat wasn’t changed')).toBeOnTheScreen()
  expect(await screen.findByText('Priya Nair')).toBeOnTheScreen()
})

it('clears a follow-up from its Due today row', async () => {
  const { site } = await renderApp()

  await pressText(/^Overdue · /)
  await pressButton('Clear follow-up')
  await screen.findByText('Follow-up cleared')

  expect((await site.getChat('chat-6')).followUpAt).toBeNull()
})
