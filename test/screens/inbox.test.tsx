import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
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

it("says that Undo has left a teammate's newer assignment", async () => {
  const { site } = await renderApp()
  await openRowMenu('Priya Nair')
  await pressButton('Assign')
  await pressText('Sam Ortiz')
  await screen.findByText('1 chat reassigned')
  await site.updateChat('chat-3', { assigneeId: 'support' })

  await pressButton('Undo')

  expect(await screen.findByText('1 chat has changed since, so it wasn’t undone')).toBeOnTheScreen()
})

it('deselects a chat that leaves the list', async () => {
  const { site } = await renderApp()
  await pressText('Open')
  await selectChats('Maya Collins', 'Priya Nair')
  await screen.findByText('2 selected')

  await site.updateChat('chat-3', { status: 'closed' })

  expect(await screen.findByText('1 selected')).toBeOnTheScreen()
})

it('reopens a selection of closed chats', async () => {
  await renderApp({
    prepare: ({ site }) => Promise.all(['chat-1', 'chat-3'].map((id) => site.updateChat(id, { status: 'closed' })))
  })
  await selectChats('Maya Collins', 'Priya Nair')

  await pressButton('Reopen')

  expect(await screen.findByText('2 chats reopened')).toBeOnTheScreen()
})

it('sets the topic of a selection', async () => {
  const { site } = await renderApp()
  await selectChats('Maya Collins', 'Priya Nair')
  await pressButton('More options')
  await pressText('Set topic')

  await pressText('Other')

  await screen.findByText('Topic changed for 2 chats')
  expect((await site.getChat('chat-3')).topic).toBe('other')
})

it('shows that a chat under Due today is closed and unread', async () => {
  await renderApp({ prepare: ({ site }) => site.updateChat('chat-6', { status: 'closed', unreadCount: 2 }) })

  const [row] = await screen.findAllByTestId('due-today-row')

  expect(within(row).getByText('Closed')).toBeOnTheScreen()
  expect(within(row).getByLabelText('2 unread messages')).toBeOnTheScreen()
})

it('selects a chat from its Due today row', async () => {
  await renderApp()
  await openRowMenu('Maya Collins')
  await pressButton('Select')
  const [row] = await screen.findAllByTestId('due-today-row')

  fireEvent.press(within(row).getByRole('checkbox'))

  expect(await screen.findByText('2 selected')).toBeOnTheScreen()
})
