import type { Page } from '@playwright/test'

import type { AppDriver } from '../browser/helpers/app-driver'
import { expect, test } from './helpers/fixtures'

async function sendReply(app: AppDriver, page: Page) {
  await page.getByRole('textbox').last().fill('Done, see you Friday!')
  await app.pressButton(app.getText('common:actions.send'))
}

test('answering the queue @arabic', async ({ app, page, site, captureScreen }) => {
  await app.signIn()
  await expect(app.locateText(app.getText('queue:answerNext'))).toBeVisible()
  await captureScreen('chats')

  await app.openChat('Maya Collins')
  await expect(app.locateText(app.getText('queue:skip'))).toBeVisible()
  await captureScreen('unanswered')

  await sendReply(app, page)
  await captureScreen('answered')

  await app.pressButton(app.getText('queue:closeAndNext'))
  await captureScreen('next-chat')

  const reply = (await site.getMessages('chat-1')).findLast(({ clientMessageId }) => clientMessageId !== null)
  await site.setMessageStatus(String(reply?.id), 'failed', 131056)
  await expect(app.locateButton(app.getText('queue:view'))).toBeVisible()
  await captureScreen('reopened')
})

test('follow-up lines @arabic', async ({ app, captureScreen }) => {
  await app.signIn()
  await app.openChat('Priya Nair')
  await captureScreen('follow-up')

  await app.pressButton(app.getText('common:actions.back'))
  await app.pressText('Omar Haddad')
  await captureScreen('follow-up-overdue')
})

test('the last waiting chat @arabic', async ({ app, page, site, captureScreen }) => {
  await site.resetData({ chatCount: 0 })
  const contact = { name: 'Maya Collins', phone: '+12025550142' }
  const { chat } = await site.addInboundMessage({ contact, body: 'Can I collect it on Friday?' })
  const note = 'No lilies, her sister is allergic. Delivers to 18 Alder Street.'
  await site.requestAsAdmin('PATCH', `/contacts/${chat.contactId}`, { note })
  await app.signIn()
  await app.pressText(app.getText('queue:answerNext'))
  await sendReply(app, page)
  await captureScreen('last-chat')

  await app.pressButton(app.getText('queue:closeChat'))
  await captureScreen('nobody-waiting')
})

test('waiting chats that fail to load', async ({ app, site, captureScreen }) => {
  await site.resetData({ chatCount: 600, seed: 1 })
  await site.addFault({ pathSubstring: 'filter=needs_reply', statusCode: 500, requestCount: 1000 })
  await app.signIn()
  await expect(app.locateText(app.getText('inbox:incomplete.queue'))).toBeVisible()
  await captureScreen('incomplete')
})
