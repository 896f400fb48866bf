import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import * as messageRow from '@/features/conversation/components/message-list/message-row'
import * as messageBubble from '@/features/messages/components/message-bubble'

import {
  CUSTOMER,
  CUSTOMER_QUESTION,
  openChat,
  pressMessageAction,
  renderChatScreen,
  sendTextMessage,
  typeDraft
} from '../helpers/chat-screen'
import { pressButton, pressText } from '../helpers/render-app'

const TEAMMATE_REPLY = { direction: 'out', authorId: 'agent', body: 'It arrives at noon' }
const FAILED_REPLY = { direction: 'out', authorId: 'admin', body: 'Refund sent', status: 'failed' }

afterEach(() => jest.restoreAllMocks())

async function typeNote(text: string) {
  await pressButton('More options')
  await pressText('Add private note')
  fireEvent.changeText(await screen.findByLabelText('Private note'), text)
}

describe('drafts', () => {
  it('keeps a draft and its quote in their own chat', async () => {
    const { site } = await renderChatScreen()
    await site.addInboundMessage({ contact: { name: 'Tom Becker', phone: '+12025550128' }, body: 'Hello' })
    await pressMessageAction(CUSTOMER_QUESTION, 'Reply')
    await typeDraft('It left this morning')

    await pressButton('Back')
    await openChat('Tom Becker')
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('')

    await pressButton('Back')
    await openChat(CUSTOMER.name)
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('It left this morning')
    expect(screen.getByLabelText('Remove quote')).toBeOnTheScreen()
  })

  it('sends the draft with its quote', async () => {
    const { site, chatId } = await renderChatScreen()
    await pressMessageAction(CUSTOMER_QUESTION, 'Reply')

    await sendTextMessage(' It left this morning\n')

    await screen.findByLabelText('Sent')
    const [question, reply] = await site.getMessages(chatId)
    expect(reply).toMatchObject({ type: 'text', body: 'It left this morning', replyToId: question.id })
  })

  it('refuses a draft of more than 4,096 characters and keeps it', async () => {
    const longText = '💐'.repeat(4097)
    await renderChatScreen()

    await typeDraft(longText)

    expect(screen.getByText('4,097/4,096')).toBeOnTheScreen()
    expect(screen.getByLabelText('Send')).toBeDisabled()
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(longText)
  })

  it('renders no bubble again for a keystroke', async () => {
    const renderSpies = [jest.spyOn(messageRow, 'MessageRow'), jest.spyOn(messageBubble, 'MessageBubble')]
    const getRenderCounts = () => renderSpies.map((spy) => spy.mock.calls.length)
    await renderChatScreen()
    await typeDraft('H')
    const initialRenderCounts = getRenderCounts()

    fireEvent.changeText(screen.getByLabelText('Message'), 'Hi')

    expect(initialRenderCounts).not.toContain(0)
    expect(getRenderCounts()).toEqual(initialRenderCounts)
  })
})

it('keeps the composer hidden offline after a lower role has lost the open chat', async () => {
  const { site, chatId, adapters, getSession } = await renderChatScreen({ role: 'manager' })
  await site.updateChat(chatId, { assigneeId: 'admin' })
  await site.setRole('manager', 'agent')
  await screen.findByText('You no longer have access to this chat')

  act(() => adapters.connectivity.setOnline(false))
  await getSession().client.queryClient.refetchQueries({ type: 'active' })

  await screen.findByRole('button', { name: 'Retry' })
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen()
})

describe('unsent messages', () => {
  it('sends a failed message on Retry', async () => {
    const { site } = await renderChatScreen()
    await site.addFault({ method: 'POST', pathSubstring: '/messages', statusCode: 422 })
    await sendTextMessage('Refund sent')

    await pressButton('Retry')

    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen()
  })

  it.each([
    [131026, 'Retry won’t help. Only the customer can change this.'],
    [999999, 'Retry may work. If it keeps failing, tell an Admin.']
  ])('offers Retry after delivery error %i, with its code and the advice %j', async (errorCode, expectedAdvice) => {
    await renderChatScreen({ messages: [{ body: CUSTOMER_QUESTION }, { ...FAILED_REPLY, errorCode }] })

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
    expect(screen.getByText(expectedAdvice)).toBeOnTheScreen()
    expect(screen.getByText(`Error code ${errorCode}`)).toBeOnTheScreen()
  })

  it('shows the code of a refusal in the response', async () => {
    const { site } = await renderChatScreen()
    await site.addFault({ method: 'POST', pathSubstring: '/messages', statusCode: 422, body: { code: 190 } })

    await sendTextMessage('Refund sent')

    expect(await screen.findByText('Error code 190')).toBeOnTheScreen()
  })

  it('opens the template picker from a paused template', async () => {
    const pausedTemplate = { ...FAILED_REPLY, type: 'template', errorCode: 132015 }
    await renderChatScreen({ messages: [{ body: CUSTOMER_QUESTION }, pausedTemplate] })

    await pressButton('Send template')

    expect(await screen.findByLabelText('Search templates')).toBeOnTheScreen()
  })

  it('deletes a failed message after confirmation', async () => {
    const { site } = await renderChatScreen()
    await site.addFault({ method: 'POST', pathSubstring: '/messages', statusCode: 422 })
    await sendTextMessage('Refund sent')

    await pressButton('Delete')
    await screen.findByText('Delete this unsent message?')
    await pressButton('Delete')

    await waitFor(() => expect(screen.queryByText('Refund sent')).not.toBeOnTheScreen())
  })

  it('offers a template when the window closed before a queued message was sent', async () => {
    const { site, chatId, adapters } = await renderChatScreen()
    act(() => adapters.connectivity.setOnline(false))
    await sendTextMessage('Refund sent')
    await site.updateChat(chatId, { lastInboundAt: new Date(0).toISOString() })

    act(() => adapters.connectivity.setOnline(true))

    expect(await screen.findByText('The 24-hour reply window has ended.')).toBeOnTheScreen()
    await waitFor(() => expect(screen.getAllByText('Send template').length).toBe(2))
  })

  it('never sends a cancelled message', async () => {
    const { site, chatId, adapters } = await renderChatScreen()
    act(() => adapters.connectivity.setOnline(false))
    await sendTextMessage('Wrong chat')

    await pressMessageAction('Wrong chat', 'Cancel sending')
    await sendTextMessage('Refund sent')
    act(() => adapters.connectivity.setOnline(true))

    await screen.findByLabelText('Sent')
    expect((await site.getMessages(chatId)).map(({ body }) => body)).toEqual([CUSTOMER_QUESTION, 'Refund sent'])
  })
})

it('marks a chat that was opened offline as read once the connection returns', async () => {
  const { site, chatId, adapters, addMessage, getSession } = await renderChatScreen()
  await pressButton('Back')
  await addMessage({ body: 'Any news?' })
  await screen.findByText('Any news?')
  act(() => adapters.connectivity.setOnline(false))
  await openChat(CUSTOMER.name)
  await waitFor(() => expect(getSession().chatCache.getChat(chatId)?.unreadCount).toBe(0))
  await pressButton('Back')

  act(() => adapters.connectivity.setOnline(true))

  await waitFor(async () => expect((await site.getChat(chatId)).unreadCount).toBe(0))
})

describe('collisions', () => {
  it('keeps the draft when the user cancels after a teammate’s reply', async () => {
    const { addMessage } = await renderChatScreen()
    await typeDraft('Let me check')
    await addMessage(TEAMMATE_REPLY)
    await screen.findByText(TEAMMATE_REPLY.body)

    await pressButton('Send')
    await pressButton('Cancel')

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Let me check')
  })

  it('keeps a voice note whose confirmation is closed by the end of the window', async () => {
    const { site, chatId, addMessage } = await renderChatScreen()
    fireEvent(screen.getByLabelText('Record voice note'), 'accessibilityAction')
    await addMessage(TEAMMATE_REPLY)
    await screen.findByText(TEAMMATE_REPLY.body)
    await pressButton('Send voice note')
    await screen.findByText('Sam Ortiz has already replied')

    await site.updateChat(chatId, { lastInboundAt: new Date(0).toISOString() })
    await screen.findByText('The 24-hour reply window has ended')
    await addMessage({ body: 'Any news?' })

    expect(await screen.findByLabelText('Send voice note')).toBeOnTheScreen()
  })

  it('warns about a reply that arrived while the template form was open', async () => {
    const { addMessage } = await renderChatScreen()
    await pressButton('Choose a template')
    fireEvent.changeText(await screen.findByLabelText('Search templates'), 'check')
    await pressText('Check in')
    await screen.findByText('This template has nothing to fill in.')
    await addMessage(TEAMMATE_REPLY)
    const messageList = within(screen.getByTestId('message-list', { includeHiddenElements: true }))
    await messageList.findByText(TEAMMATE_REPLY.body, { includeHiddenElements: true })

    await pressButton('Send')

    expect(await screen.findByText('Sam Ortiz has already replied')).toBeOnTheScreen()
  })

  it('warns about a reply that arrived while the chat with the draft was closed', async () => {
    const { addMessage } = await renderChatScreen()
    await typeDraft('Let me check')
    await pressButton('Back')
    await addMessage(TEAMMATE_REPLY)
    await openChat(CUSTOMER.name)
    await screen.findByText(TEAMMATE_REPLY.body)

    await pressButton('Send')

    expect(await screen.findByText('Sam Ortiz has already replied')).toBeOnTheScreen()
  })
})

describe('private notes', () => {
  it('stores a note as a note', async () => {
    const { site, chatId } = await renderChatScreen()
    await typeNote('Second late delivery')

    await pressButton('Add note')

    await waitFor(async () =>
      expect((await site.getMessages(chatId)).at(-1)).toMatchObject({ type: 'note', body: 'Second late delivery' })
    )
  })

  it('keeps a note draft out of the reply field after a restart', async () => {
    const { restartApp } = await renderChatScreen()
    await typeNote('Second late delivery')

    await restartApp()
    await openChat(CUSTOMER.name)
    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Second late delivery')

    await pressButton('Close note')
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('')
  })
})
