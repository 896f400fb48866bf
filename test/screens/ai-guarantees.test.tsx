import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Socket } from 'node:net'

import { aiKeys } from '@/features/ai/queries/keys'

import { CANNED_TEXT, createFakeLocalAI } from '../fakes/local-ai'
import { openChatWithAi } from '../helpers/ai'
import { typeDraft } from '../helpers/chat-screen'
import { registerCleanup } from '../helpers/cleanup'
import { pressButton, pressText } from '../helpers/render-app'

/** Starts a rewrite of the draft "first" that stays pending until `finishRewrite` is called. */
async function startPendingRewrite() {
  let resolveRewrite
  const result = new Promise((resolve) => (resolveRewrite = resolve))
  const app = await openChatWithAi({ tools: { rewrite: () => result } })
  await typeDraft('first')
  await pressButton('Rewrite')
  await pressText('Shorter')
  await screen.findByText('Rewriting')

  return {
    getDraftText: () => app.getSession().outbox.drafts.getDraft(app.chatId, 'reply').text,
    async finishRewrite() {
      resolveRewrite(CANNED_TEXT.rewrite)
      await waitFor(() => expect(screen.queryByText('Rewriting')).not.toBeOnTheScreen())
    }
  }
}

it('sends a suggested reply only when the user taps Send', async () => {
  const { site, chatId } = await openChatWithAi({ tools: { suggest: async () => ['Discarded reply', 'Chosen reply'] } })
  await pressText('Discarded reply')
  await pressButton('Discard')

  await pressText('Chosen reply')
  await pressButton('Send')

  await waitFor(async () => {
    const sentMessages = (await site.getMessages(chatId)).filter((message) => message.direction === 'out')
    expect(sentMessages.map((message) => message.body)).toEqual(['Chosen reply'])
  })
})

it('makes no request that carries a tool’s output', async () => {
  const writeSpy = jest.spyOn(Socket.prototype, 'write')
  registerCleanup(() => writeSpy.mockRestore())
  const { site, chatId } = await openChatWithAi()
  await site.addInboundMessage({ chatId, type: 'image', mediaId: 'bouquet-blush', body: null })

  await pressButton('Describe')
  await screen.findByText(CANNED_TEXT.description)
  await pressButton('Translate')
  await screen.findByText(CANNED_TEXT.translation)
  await pressText(CANNED_TEXT.suggestion)
  await pressButton('Edit')
  await pressButton('Rewrite')
  await pressText('More polite')
  await pressButton('Use')
  await pressButton('Catch me up')
  await screen.findByText(CANNED_TEXT.summary)

  expect((await site.getChat(chatId)).topic).toBeNull()
  const traffic = writeSpy.mock.calls.map(([chunk]) => String(chunk)).join('')
  expect(traffic).toContain('"pairingCode"')
  expect(traffic).not.toContain('Canned')
})

it('ignores a rewrite that arrives after the draft was edited', async () => {
  const { finishRewrite, getDraftText } = await startPendingRewrite()

  await typeDraft('second')
  await finishRewrite()

  expect(screen.queryByText(CANNED_TEXT.rewrite)).toBeNull()
  expect(getDraftText()).toBe('second')
})

it('ignores a rewrite that arrives after the user left the chat', async () => {
  const { finishRewrite, getDraftText } = await startPendingRewrite()

  await pressButton('Back')
  await finishRewrite()

  expect(getDraftText()).toBe('first')
})

it('keeps a template value that was typed while Fill from chat was running', async () => {
  let resolveFill
  await openChatWithAi({
    tools: {
      fill: (input, signal) =>
        new Promise((resolve) => (resolveFill = () => resolve(createFakeLocalAI().fill(input, signal))))
    }
  })
  await pressButton('Choose a template')
  await pressText('Delivery update')
  await pressButton('Fill from chat')
  await screen.findByText('Reading the chat')

  fireEvent.changeText(screen.getAllByPlaceholderText('Enter text')[0], 'Typed value')
  resolveFill()

  expect(await screen.findByDisplayValue(CANNED_TEXT.fieldValue)).toBeOnTheScreen()
  expect(screen.getByDisplayValue('Typed value')).toBeOnTheScreen()
})

it('deletes the results of a chat that the user can no longer see', async () => {
  const { site, chatId, getSession } = await openChatWithAi({ role: 'agent' })
  const { aiStore, client } = getSession()
  await screen.findByText(CANNED_TEXT.suggestion)
  await waitFor(() => expect(aiStore.classifications.getState()).toHaveProperty([chatId]))

  await site.updateChat(chatId, { assigneeId: 'manager' })

  await waitFor(() => expect(aiStore.classifications.getState()).toEqual({}))
  expect(JSON.stringify(client.queryClient.getQueriesData({ queryKey: aiKeys.chat(chatId) }))).not.toContain('roses')
})
