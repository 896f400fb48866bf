import { screen, waitFor } from '@testing-library/react-native'

import { sendTextMessage } from '../helpers/chat-screen'
import { pressButton, renderApp } from '../helpers/render-app'

function addQuestion(site, name) {
  return site.addInboundMessage({ contact: { name, username: name }, body: `Question from ${name}` })
}

async function closeOnlyWaitingChat() {
  const app = await renderApp({ siteData: { chatCount: 0 }, prepare: ({ site }) => addQuestion(site, 'Ana') })
  await pressButton(/^Answer next/)
  await sendTextMessage('Yes, we do')
  await screen.findByLabelText('Sent')
  await pressButton('Close chat')
  return app
}

it('says under All that nobody is waiting after the last chat is closed', async () => {
  await closeOnlyWaitingChat()

  expect(await screen.findByText('All caught up')).toBeOnTheScreen()
})

it('stops saying that nobody is waiting when a customer writes', async () => {
  const { site } = await closeOnlyWaitingChat()
  await screen.findByText('All caught up')

  await addQuestion(site, 'Ben')

  await waitFor(() => expect(screen.queryByText('All caught up')).toBeNull())
})
