import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { millisecondsInMinute } from 'date-fns/constants'
import { subHours } from 'date-fns/subHours'

import * as answerNextButton from '@/features/queue/components/answer-next-button'
import * as queueOrder from '@/features/queue/utils/queue-order'
import { tickClock } from '@/lib/time/clock'

import { openChat, sendTextMessage } from '../helpers/chat-screen'
import { createPush } from '../helpers/pushes'
import { pressButton, renderApp } from '../helpers/render-app'
import { waitUntil } from '../helpers/wait-until'

/** Unassigned, by the hours since each wrote. Ana's chat is `chat-1`. */
const CUSTOMERS = { Ana: 14, Ben: 5, Cleo: 2 }

async function renderQueue({ customers = CUSTOMERS, role } = {}) {
  const app = await renderApp({
    role,
    siteData: { chatCount: 0 },
    async prepare({ site }) {
      for (const [name, hourCount] of Object.entries(customers)) {
        const createdAt = subHours(Date.now(), hourCount + 0.5).toISOString()
        await site.addInboundMessage({ contact: { name, username: name }, body: `Question from ${name}`, createdAt })
      }
    }
  })
  await screen.findAllByTestId('chat-row')
  const waitForStatus = (status) =>
    waitUntil(async () => expect(await app.site.getChat('chat-1')).toMatchObject({ status }))
  return { ...app, waitForStatus }
}

function waitForChat(name) {
  return waitFor(() => within(screen.getByTestId('message-list')).getByText(`Question from ${name}`, { exact: false }))
}

async function replyToFirstChat(options) {
  const app = await renderQueue(options)
  await pressButton(/^Answer next/)
  await waitForChat('Ana')
  await sendTextMessage('Yes, we do')
  await screen.findByLabelText('Sent')
  return app
}

describe('Chats', () => {
  it('shows how long a customer has waited', async () => {
    await renderQueue()

    expect(await screen.findByText('Waiting 14h')).toBeOnTheScreen()
  })

  it('excludes from the queue a chat in which a teammate is typing', async () => {
    const { site } = await renderQueue()

    await waitUntil(async () => {
      await site.emitEvent('chat.typing', { chatId: 'chat-1', userId: 'agent' })
      screen.getByLabelText('Answer next, 2 waiting')
    })
    await pressButton(/^Answer next/)

    expect(await waitForChat('Ben')).toBeOnTheScreen()
  })

  it('has no queue for Support if every window has expired', async () => {
    await renderQueue({ role: 'support', customers: { Ana: 30 } })

    expect(screen.queryByText('Answer next')).toBeNull()
  })

  it('hides Answer next during a selection', async () => {
    await renderQueue()

    fireEvent(screen.getByText('Ana'), 'longPress')
    await pressButton('Select')

    await waitFor(() => expect(screen.queryByText('Answer next')).toBeNull())
  })

  it('keeps the chosen filter after a restart', async () => {
    const { restartApp } = await renderQueue()
    await pressButton(/^Mine/)

    await restartApp()

    expect(await screen.findByRole('button', { name: /^Mine/, selected: true })).toBeOnTheScreen()
  })
})

describe('Close and next', () => {
  it('closes the answered chat and opens the next one', async () => {
    const { waitForStatus } = await replyToFirstChat()

    await pressButton('Close and next')

    await waitForChat('Ben')
    await waitForStatus('closed')
  })

  it('reopens the chat and returns to it on Undo', async () => {
    const { waitForStatus } = await replyToFirstChat()
    await pressButton('Close and next')
    await waitForStatus('closed')

    await pressButton('Undo')

    await waitForChat('Ana')
    await waitForStatus('open')
  })

  it('says that the chat is open when its reply fails', async () => {
    const { site, waitForStatus } = await replyToFirstChat()
    await pressButton('Close and next')
    await waitForStatus('closed')
    const reply = (await site.getMessages('chat-1')).find(({ body }) => body === 'Yes, we do')

    await site.setMessageStatus(reply.id, 'failed')

    expect(await screen.findByText('The reply to Ana wasn’t sent, so the chat is open')).toBeOnTheScreen()
  })

  it('moves on without closing while the device is offline', async () => {
    const { adapters, getSession } = await replyToFirstChat()
    adapters.connectivity.setOnline(false)

    await pressButton('Close and next')

    await waitForChat('Ben')
    expect(getSession().queue.closes.state.getState().size).toBe(0)
  })

  it('is Close chat with nobody else waiting, which returns to Chats', async () => {
    await replyToFirstChat({ customers: { Ana: 1 } })

    await pressButton('Close chat')

    expect(await within(await screen.findByTestId('chat-row')).findByText('Closed')).toBeOnTheScreen()
  })
})

describe('inside a chat', () => {
  it('returns to Chats on Back after several skips', async () => {
    await renderQueue()
    await pressButton(/^Answer next/)
    await pressButton(/^Skip/)
    await waitForChat('Ben')
    await pressButton(/^Skip/)
    await waitForChat('Cleo')

    await pressButton('Back')

    expect(await screen.findByRole('button', { name: 'Answer next, 3 waiting' })).toBeOnTheScreen()
  })

  it('takes the chat out of the queue with one tap on a follow-up preset', async () => {
    await renderQueue()
    await openChat('Ana')
    await pressButton('More options')
    await pressButton('Follow up')

    await pressButton('Tomorrow')
    await screen.findByText(/^Follow up: Tomorrow/)
    await pressButton('Back')

    expect(await screen.findByRole('button', { name: 'Answer next, 2 waiting' })).toBeOnTheScreen()
  })

  it('counts another chat’s message on Back instead of showing a card', async () => {
    const { site, adapters, getAccounts } = await renderQueue({ customers: { Ana: 1 } })
    await openChat('Ana')

    const { chat } = await site.addInboundMessage({ contact: { name: 'Dora', username: 'dora' }, body: 'Hello' })
    await adapters.pushGateway.emitPush(createPush(getAccounts()[0], { chatId: chat.id, title: 'Card title' }))

    expect(await within(screen.getByRole('button', { name: 'Back' })).findByText('1')).toBeOnTheScreen()
    expect(screen.queryByText('Card title')).toBeNull()
  })
})

describe('rendering', () => {
  afterEach(() => jest.restoreAllMocks())

  it('derives the queue once for Answer next and the open chat', async () => {
    const { getSession } = await renderQueue()
    await openChat('Ana')
    await screen.findByRole('button', { name: /^Skip/ })
    const selectSpy = jest.spyOn(queueOrder, 'selectQueuedChats')

    act(() => getSession().queue.skipChat('chat-2'))

    expect(selectSpy).toHaveBeenCalledTimes(1)
  })

  it('does not render Answer next for a minute tick that leaves the queue unchanged', async () => {
    const renderSpy = jest.spyOn(answerNextButton, 'AnswerNextButton')
    await renderQueue()
    await screen.findByLabelText('Answer next, 3 waiting')
    const initialRenderCount = renderSpy.mock.calls.length

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + millisecondsInMinute)
    act(() => tickClock())

    expect(initialRenderCount).not.toBe(0)
    expect(renderSpy).toHaveBeenCalledTimes(initialRenderCount)
  })
})
