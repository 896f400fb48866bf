import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'

import { setAppState } from '../helpers/app-state'
import { CUSTOMER_QUESTION, pressMessageAction, renderChatScreen } from '../helpers/chat-screen'
import { installFakeClock } from '../helpers/fake-clock'
import { pressButton, pressText } from '../helpers/render-app'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }))

const RETRY_INTERVAL_MS = 15_000

describe('bubbles', () => {
  it('shows a bubble for text, an unknown type, a location and text', async () => {
    const location = { latitude: 38.9072, longitude: -77.0369, name: 'Hartley Studio' }

    await renderChatScreen({
      messages: [{ body: 'First' }, { type: 'poll' }, { type: 'location', location }, { body: 'Last' }]
    })

    await waitFor(() =>
      expect(screen.getAllByText(/^(First|This message can’t be shown\.|Hartley Studio|Last)$/)).toHaveLength(4)
    )
  })

  it('replaces and then removes the pill as the customer changes their reaction', async () => {
    const { addMessage } = await renderChatScreen()
    const { message } = await addMessage({ direction: 'out', authorId: 'agent', body: 'On its way' })
    const addReaction = (reactionEmoji: string) =>
      addMessage({ type: 'reaction', replyToId: message.id, reactionEmoji })

    await addReaction('❤️')
    await screen.findByLabelText('Customer reacted with ❤️')
    await addReaction('👍')
    await screen.findByLabelText('Customer reacted with 👍')
    await waitFor(() => expect(screen.getAllByText(/❤️|👍/).length).toBe(1))

    await addReaction('')
    await waitFor(() => expect(screen.queryAllByText(/❤️|👍|can’t be shown/).length).toBe(0))
  })

  it('copies the original text with its formatting markers', async () => {
    await renderChatScreen({ messages: [{ body: '*Sale* https://shop.example/a_b_c' }] })

    await pressMessageAction('Sale', 'Copy')

    await screen.findByText('Copied')
    expect(setStringAsync).toHaveBeenCalledWith('*Sale* https://shop.example/a_b_c')
  })

  it('sends a reaction to a customer’s message', async () => {
    const { site, chatId } = await renderChatScreen()

    await pressMessageAction(CUSTOMER_QUESTION, 'React with 👍')

    await screen.findByLabelText('Your team reacted with 👍')
    await waitFor(async () =>
      expect((await site.getMessages(chatId))[0].reactions).toEqual([{ direction: 'out', emoji: '👍' }])
    )
  })

  it('says so when a quoted message no longer exists', async () => {
    const replyTo = { id: 'deleted', direction: 'out', type: 'text', body: 'Deleted offer', status: 'read' }
    await renderChatScreen({ messages: [{ body: 'Is this still on?', replyToId: replyTo.id, replyTo }] })

    await pressText('Deleted offer')

    expect(await screen.findByText('That message is no longer available')).toBeOnTheScreen()
  })
})

describe('unread messages', () => {
  it('marks the chat as read and keeps the unread divider', async () => {
    const { site, chatId } = await renderChatScreen({ messages: [{ body: 'Hello' }, { body: 'Are you open?' }] })

    await waitFor(async () => expect((await site.getChat(chatId)).unreadCount).toBe(0))

    expect(await screen.findByText('2 unread messages')).toBeOnTheScreen()
  })

  it('leaves a message unread while the app is inactive', async () => {
    const { site, chatId, addMessage, getSession } = await renderChatScreen()
    await waitFor(async () => expect((await site.getChat(chatId)).unreadCount).toBe(0))
    act(() => setAppState('inactive'))

    await addMessage({ body: 'Hello?' })
    await screen.findByText('Hello?')
    await getSession().sync.synchronize()

    expect((await site.getChat(chatId)).unreadCount).toBe(1)
  })

  it('shows a message that arrived in the background, without a refresh', async () => {
    const { site, addMessage } = await renderChatScreen()
    act(() => setAppState('background'))
    await site.setSocketBlocked(true)
    await site.closeSockets()
    await addMessage({ body: 'Still there?' })

    act(() => setAppState('active'))

    expect(await screen.findByText('Still there?')).toBeOnTheScreen()
  })

  it('shows a missed message without a tap once the site recovers from a server error', async () => {
    installFakeClock()
    const { site, chatId, addMessage } = await renderChatScreen()
    act(() => setAppState('background'))
    await addMessage({ body: 'Still there?' })
    await site.addFault({ pathSubstring: `${chatId}/messages`, statusCode: 503, requestCount: 100 })
    act(() => setAppState('active'))
    await screen.findByText(/Couldn’t load messages/)
    await site.removeFaults()

    act(() => jest.advanceTimersByTime(RETRY_INTERVAL_MS))

    expect(await screen.findByText('Still there?')).toBeOnTheScreen()
  })

  it('returns to Chats and marks the chat as unread from the menu', async () => {
    const { site, chatId } = await renderChatScreen()
    await waitFor(async () => expect((await site.getChat(chatId)).unreadCount).toBe(0))

    await pressButton('More options')
    await pressText('Mark unread')

    await waitFor(async () => expect((await site.getChat(chatId)).unreadCount).toBe(1))
    await waitFor(() => expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen())
  })
})

describe('header', () => {
  it('lets a Manager assign the chat', async () => {
    const { site, chatId } = await renderChatScreen({ role: 'manager' })

    await pressButton('Assignee: Unassigned')
    await pressText('Sam Ortiz')

    await waitFor(async () => expect((await site.getChat(chatId)).assigneeId).toBe('agent'))
  })

  it('shows an Agent the assignee without a menu', async () => {
    await renderChatScreen({ role: 'agent' })

    expect(await screen.findByLabelText('Assignee: Unassigned')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Assignee: Unassigned' })).not.toBeOnTheScreen()
  })

  it('closes the chat', async () => {
    const { site, chatId } = await renderChatScreen({ role: 'agent' })

    await pressButton('Status: Open')
    fireEvent.press(await screen.findByRole('radio', { name: /Closed/ }))

    await waitFor(async () => expect((await site.getChat(chatId)).status).toBe('closed'))
  })

  it('tells an Agent who loses the open chat to a teammate', async () => {
    const { site, chatId } = await renderChatScreen({ role: 'agent' })

    await site.updateChat(chatId, { assigneeId: 'manager' })

    expect(await screen.findByText('You no longer have access to this chat')).toBeOnTheScreen()
    await waitFor(() => expect(screen.queryByText(CUSTOMER_QUESTION)).not.toBeOnTheScreen())
  })
})
