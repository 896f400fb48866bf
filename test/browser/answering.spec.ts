import { expect, test } from './helpers/fixtures'

test('pairs, receives a customer’s message, answers it and sees the answer become read', async ({
  app,
  page,
  site
}) => {
  await site.resetData({ chatCount: 0 })
  await app.signIn('Agent')
  await expect(app.locateText('No chats yet')).toBeVisible()

  const contact = { name: 'Maya Collins', phone: '+12025550142' }
  const { chat } = await site.addInboundMessage({ contact, body: 'Where is my order?' })
  await app.pressText('Where is my order?')
  await page.getByRole('textbox', { name: 'Message' }).fill('It arrives by noon')
  await app.pressButton('Send')
  await expect(page.getByTestId('message-list').getByLabel('Sent', { exact: true })).toBeVisible()

  const [, answer] = await site.getMessages(chat.id)
  await site.setMessageStatus(answer.id, 'read')

  expect(answer.body).toBe('It arrives by noon')
  await expect(page.getByTestId('message-list').getByLabel('Read', { exact: true })).toBeVisible()
})
