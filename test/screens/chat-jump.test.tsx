import { screen } from '@testing-library/react-native'

import { openChatWithAi } from '../helpers/ai'
import { createMessage } from '../helpers/records'
import { pressText } from '../helpers/render-app'

const DELETED_QUOTE = { id: 'deleted', direction: 'out', type: 'text', body: 'Deleted offer', status: 'read' }
const QUESTION = { id: 'question', direction: 'out', type: 'text', body: 'What is your order number?', status: 'read' }
const ANSWER = { id: 'answer', direction: 'in', body: '88213407', replyToId: DELETED_QUOTE.id, replyTo: DELETED_QUOTE }

/** Opens a chat and follows a quote to a page that holds only `QUESTION` and `ANSWER`. */
async function jumpToOldPage() {
  const app = await openChatWithAi()
  const items = [ANSWER, QUESTION].map((fields) =>
    createMessage({ ...fields, chatId: app.chatId, createdAt: '2020-01-01T09:00:00.000Z' })
  )
  await app.site.addFault({ pathSubstring: 'aroundMessageId', body: { items } })
  await app.addMessage({ body: 'You asked this before', replyToId: QUESTION.id, replyTo: QUESTION })
  await pressText(QUESTION.body)
  await screen.findByText(DELETED_QUOTE.body)
  return app
}

it('reads an answer on an old page together with the team’s question', async () => {
  await jumpToOldPage()

  expect(await screen.findByRole('button', { name: 'Order number: 88213407' })).toBeOnTheScreen()
})

it('stays on an old page when a message that it quotes no longer exists', async () => {
  await jumpToOldPage()

  await pressText(DELETED_QUOTE.body)

  await screen.findByText('That message is no longer available')
  expect(screen.getByText(DELETED_QUOTE.body)).toBeOnTheScreen()
})
