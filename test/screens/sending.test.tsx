import { act, screen } from '@testing-library/react-native'

import { CUSTOMER_QUESTION, renderChatScreen, sendTextMessage } from '../helpers/chat-screen'
import { createPush } from '../helpers/pushes'
import { pressButton, renderApp } from '../helpers/render-app'

it('says why a reply waits, and sends it on "Send now"', async () => {
  const { site } = await renderChatScreen()
  await site.addFault({
    method: 'POST',
    pathSubstring: '/messages',
    statusCode: 429,
    headers: { 'Retry-After': '600' }
  })
  await sendTextMessage('Refund sent')
  await screen.findByText('Your site asked Shopbell to wait')

  await pressButton('Send now')

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen()
})

it('shows "Not sent" on a row whose failed reply is not its last message', async () => {
  const { site, adapters, getAccounts } = await renderApp({ siteData: { chatCount: 1 } })
  const reply = { chatId: 'chat-1', direction: 'out', authorId: 'admin' }
  const { message } = await site.addInboundMessage({ ...reply, body: 'Pay to account A' })
  await site.addInboundMessage({ ...reply, body: 'Thank you!' })
  await screen.findByText('Thank you!')
  const push = createPush(getAccounts()[0], { kind: 'send_failed', messageId: message.id, body: 'Pay to account A' })

  await act(() => adapters.pushGateway.emitPush(push))

  expect(screen.getByText(/^Not sent:?$/)).toBeOnTheScreen()
  expect(screen.getByText('Pay to account A')).toBeOnTheScreen()
})

it('offers Support no way to send a teammate’s failed template', async () => {
  const failedTemplate = { direction: 'out', authorId: 'admin', type: 'template', body: 'Hello', status: 'failed' }
  await renderChatScreen({ role: 'support', messages: [{ body: CUSTOMER_QUESTION }, failedTemplate] })

  await screen.findByText('The message couldn’t be sent.')

  expect(screen.queryByRole('button', { name: /Retry|template/ })).not.toBeOnTheScreen()
})
