import { SEND_REQUEST, startWithOpenChat, waitForBubble } from './helpers'

async function cancelPendingMessage({ app, chat }) {
  const { outbox } = app.getSession()
  const onLateCancellation = jest.fn()
  outbox.onLateCancellation(onLateCancellation)
  await chat.sendText('Wrong chat')
  await outbox.discardMessage(await waitForBubble(chat, 'Wrong chat'))
  return onLateCancellation
}

it('warns when the cancelled message had a request in flight', async () => {
  const context = await startWithOpenChat()
  await context.site.addFault({ ...SEND_REQUEST, delayMs: 60_000 })

  expect(await cancelPendingMessage(context)).toHaveBeenCalledTimes(1)
})

it('does not warn when the cancelled message never left the device', async () => {
  const context = await startWithOpenChat()
  context.connectivity.setOnline(false)

  expect(await cancelPendingMessage(context)).not.toHaveBeenCalled()
})
