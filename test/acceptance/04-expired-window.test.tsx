import { screen } from '@testing-library/react-native'
import { millisecondsInHour } from 'date-fns/constants'
import { subHours } from 'date-fns/subHours'

import { renderChatScreen, typeDraft } from '../helpers/chat-screen'

const expiredMessages = [{ body: 'Is it ready?', createdAt: subHours(new Date(), 25).toISOString() }]

it('shows only "Send template" when the last inbound message is 25 hours old', async () => {
  await renderChatScreen({ role: 'agent', messages: expiredMessages })

  expect(await screen.findByRole('button', { name: 'Send template' })).toBeOnTheScreen()
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Attach' })).not.toBeOnTheScreen()
})

it('shows Support only the explanation', async () => {
  await renderChatScreen({ role: 'support', messages: expiredMessages })

  expect(await screen.findByText('The 24-hour reply window has ended')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Send template' })).not.toBeOnTheScreen()
})

it('keeps the draft when the window expires while the chat is open', async () => {
  const { site, getSession, addMessage } = await renderChatScreen()
  await typeDraft('It left this morning')

  await site.sendControl('clock-offsets', { offsetMs: 25 * millisecondsInHour })
  await getSession().sync.synchronize()
  await screen.findByRole('button', { name: 'Send template' })
  await addMessage({ body: 'Any news?' })

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('It left this morning')
})
