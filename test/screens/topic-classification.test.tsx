import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createFakeLocalAI } from '../fakes/local-ai'
import { pressButton, pressText, renderApp } from '../helpers/render-app'

/** Shows one chat without a topic, on a site that answers no request for messages. */
async function renderUnlabelledChat() {
  const classify = jest.fn(async () => 'booking')
  const app = await renderApp({
    siteData: { chatCount: 0 },
    async prepare({ site, adapters }) {
      adapters.localAI = { ...createFakeLocalAI('available'), classify }
      await site.addInboundMessage({ contact: { name: 'Ida Berg', phone: '+12025550190' }, body: 'Are you open?' })
      await site.addFault({ method: 'GET', pathSubstring: '/messages', statusCode: 500, requestCount: 100 })
    }
  })

  function waitForTranscript(expectedTexts) {
    return waitFor(() => expect(classify.mock.lastCall[0].map(({ text }) => text)).toEqual(expectedTexts))
  }
  return { ...app, waitForTranscript }
}

it('labels a chat that has no stored messages from its row', async () => {
  const { waitForTranscript } = await renderUnlabelledChat()

  await waitForTranscript(['Are you open?'])
})

it('labels a chat from the messages that have reached the phone', async () => {
  const { site, getSession, waitForTranscript } = await renderUnlabelledChat()
  await waitFor(() => expect(getSession().sync.state.getState().isLive).toBe(true))

  await site.addInboundMessage({ chatId: 'chat-1', body: 'I need a table' })
  await site.addInboundMessage({ chatId: 'chat-1', body: 'For six' })

  await waitForTranscript(['I need a table', 'For six'])
})

it('keeps the label removed after "No topic", a restart and a new message', async () => {
  const { site, restartApp, waitForTranscript } = await renderUnlabelledChat()
  fireEvent(await screen.findByText('Booking'), 'longPress')
  await pressButton('Set topic')

  await pressText('No topic')
  await restartApp()
  await site.addInboundMessage({ chatId: 'chat-1', body: 'I need a table' })
  await screen.findByText('I need a table')
  // Chats are classified serially, so the second chat's transcript shows that the first has been processed.
  await site.addInboundMessage({ contact: { name: 'Leo Park', phone: '+12025550191' }, body: 'Hello' })
  await waitForTranscript(['Hello'])

  expect(screen.getByRole('button', { name: /Ida Berg/ })).not.toHaveTextContent(/Booking/)
})
