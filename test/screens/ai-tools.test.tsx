import { screen, waitFor } from '@testing-library/react-native'

import { AiError } from '@/features/ai/utils/ai-error'

import { CANNED_TEXT } from '../fakes/local-ai'
import { openChatWithAi } from '../helpers/ai'
import { pressMessageAction, typeDraft } from '../helpers/chat-screen'
import { pressButton, pressText } from '../helpers/render-app'

it('shows an order-number chip when the customer answers with only the number', async () => {
  const { site, chatId } = await openChatWithAi()

  await site.addInboundMessage({ chatId, direction: 'out', authorId: 'agent', body: 'What is your order number?' })
  await site.addInboundMessage({ chatId, body: '88213407' })

  expect(await screen.findByRole('button', { name: 'Order number: 88213407' })).toBeOnTheScreen()
})

it('saves a name typed in lower case with capitals', async () => {
  const { site, chatId } = await openChatWithAi({ body: 'my name is elena petrova' })

  await pressButton('Name: Elena Petrova')
  await pressText('Save name')

  await waitFor(async () => expect((await site.getChat(chatId)).contact.name).toBe('Elena Petrova'))
})

it('applies a saved name to the chat while neither events nor polling arrive', async () => {
  const { site, chatId, getSession, waitForRequests } = await openChatWithAi({ body: 'my name is elena petrova' })
  const { sync, chatCache } = getSession()
  await pressButton('Name: Elena Petrova')
  await waitForRequests()
  await site.addFault({ pathSubstring: '/chats/changes', delayMs: 60_000, requestCount: 100 })
  await site.setSocketBlocked(true)
  await site.closeSockets()
  await waitFor(() => expect(sync.state.getState().isLive).toBe(false))

  await pressText('Save name')

  await waitFor(() => expect(chatCache.getChat(chatId)?.contact.name).toBe('Elena Petrova'))
})

it('puts the reply in the customer’s language into the draft', async () => {
  await openChatWithAi({
    language: 'es',
    tools: { translate: async ({ text, target }) => `${text} in ${target.language}` }
  })
  await typeDraft('Yes')

  await pressButton('Translate reply')
  await pressButton('Use')

  expect(await screen.findByDisplayValue('Yes in es')).toBeOnTheScreen()
})

it('sends a suggestion with the draft’s quote', async () => {
  const { site, chatId } = await openChatWithAi({ body: 'Do you have roses?' })
  await pressMessageAction('Do you have roses?', 'Reply')
  await pressText(CANNED_TEXT.suggestion)

  await pressButton('Send')

  await screen.findByLabelText('Sent')
  const [question, reply] = await site.getMessages(chatId)
  expect(reply).toMatchObject({ body: CANNED_TEXT.suggestion, replyToId: question.id })
})

it('shows the summary after a failed attempt is retried', async () => {
  const summarize = jest
    .fn()
    .mockRejectedValueOnce(new AiError('timeout'))
    .mockResolvedValue({ points: [CANNED_TEXT.summary], messageCount: 1 })
  await openChatWithAi({ tools: { summarize } })
  await pressButton('Catch me up')
  await screen.findByText('The AI took too long to answer.')

  await pressButton('Retry')

  expect(await screen.findByText(CANNED_TEXT.summary)).toBeOnTheScreen()
})

it('keeps a chat’s topic label after a restart without running the model again', async () => {
  const classify = jest.fn().mockResolvedValueOnce('complaint').mockResolvedValue('other')
  const app = await openChatWithAi({ tools: { classify } })
  await pressButton('Back')
  await screen.findByText('Complaint')

  await app.restartApp()

  expect(await screen.findByText('Complaint')).toBeOnTheScreen()
})

it('prefers the site’s topic to the model’s', async () => {
  const { site, chatId } = await openChatWithAi()
  await pressButton('Back')
  await screen.findByText('Booking')

  await site.updateChat(chatId, { topic: 'order' })

  expect(await screen.findByText('Order')).toBeOnTheScreen()
})
