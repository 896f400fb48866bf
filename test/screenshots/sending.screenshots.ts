import type { Page } from '@playwright/test'

import type { AppDriver } from '../browser/helpers/app-driver'
import { expect, test } from './helpers/fixtures'

const REPLIES = ['Please pay to account 4512.', 'Thank you, Maya!']

async function openChat(app: AppDriver) {
  await app.signIn()
  await app.openChat('Maya Collins')
}

async function sendReplies(app: AppDriver, page: Page) {
  for (const reply of REPLIES) {
    await page.getByRole('textbox').last().fill(reply)
    await app.pressButton(app.getText('common:actions.send'))
  }
}

test('replies during an outage @arabic', async ({ app, page, site, captureScreen }) => {
  await openChat(app)
  await site.addFault({ statusCode: 502, body: '<h1>Bad Gateway</h1>', requestCount: 1000 })
  await sendReplies(app, page)
  await expect(app.locateButton(app.getText('outbox:waiting.sendNow'))).toBeVisible()
  await captureScreen('waiting-in-chat')

  await app.pressButton(app.getText('common:actions.back'))
  await captureScreen('waiting-in-chats')
})

test('replies that failed together', async ({ app, page, site, captureScreen }) => {
  await openChat(app)
  await site.addFault({ method: 'POST', pathSubstring: '/messages', statusCode: 500, requestCount: 3 })
  await sendReplies(app, page)
  await expect(app.locateText(app.getText('outbox:failure.earlier_failed'))).toBeVisible({ timeout: 20_000 })
  await captureScreen('failed-together')
})

test('an undelivered reply', async ({ app, page, site, captureScreen }) => {
  await openChat(app)
  await sendReplies(app, page)
  await app.pressButton('Back')
  await expect.poll(async () => (await site.getChat('chat-1')).lastMessage?.body).toBe(REPLIES[1])
  const [firstReply] = (await site.getMessages('chat-1')).slice(-2)
  await site.setMessageStatus(firstReply.id, 'failed', 131056)
  await expect(app.locateText('Not sent to Maya Collins')).toBeVisible()
  await captureScreen('undelivered')
})
