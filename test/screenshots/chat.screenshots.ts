import type { Page } from '@playwright/test'

import type { AppDriver, TestLogin } from '../browser/helpers/app-driver'
import { expect, test } from './helpers/fixtures'

const TEAMMATE_REPLY = {
  chatId: 'chat-1',
  direction: 'out',
  authorId: 'agent',
  body: 'Added to your order, Maya. See you on Friday!'
}

async function openChat(app: AppDriver, contactName: string | RegExp, login: TestLogin = 'Admin') {
  await app.signIn(login)
  await app.openChat(contactName)
}

function locateComposer(page: Page) {
  return page.getByRole('textbox').last()
}

test('bubbles, actions and menus @arabic', async ({ app, page, captureScreen }) => {
  await openChat(app, 'Maya Collins')
  await captureScreen('chat')
  await app.longPress(app.locateText(/Add it to order/))
  await captureScreen('long-press')
  await app.pressButton(app.getText('conversation:actions.reply'))
  await locateComposer(page).fill('Lovely, adding it now.')
  await captureScreen('quoted-draft')
  await app.pressButton(app.getText('common:actions.send'))
  await app.pressButton(app.getText('composer:openAttachments'))
  await captureScreen('attachment-panel')
  await app.pressButton(app.getText('common:actions.moreOptions'))
  await captureScreen('menu')
})

test('teamwork', async ({ app, page, site, captureScreen }) => {
  await openChat(app, 'Maya Collins')
  await locateComposer(page).fill('Lovely, adding it now.')
  await site.emitEvent('chat.typing', { chatId: 'chat-1', userId: 'agent' })
  await captureScreen('teammate-typing')
  await site.addInboundMessage(TEAMMATE_REPLY)
  await expect(app.locateText(TEAMMATE_REPLY.body)).toBeVisible()
  await app.pressButton('Send')
  await captureScreen('collision')
  await app.pressButton('Cancel')
  await app.pressButton('Attach')
  await app.pressButton('Note')
  await locateComposer(page).fill('She is a regular. Add a card for free.')
  await app.pressButton('Add note')
  await locateComposer(page).fill('Peonies are in the back fridge')
  await captureScreen('private-note')
  await app.pressButton('Status: Open')
  await captureScreen('status')
  await app.pressText('Closed')
  await app.pressButton('Assignee: You')
  await captureScreen('assign')
})

test('unsent messages', async ({ app, page, site, context, captureScreen }) => {
  await openChat(app, 'Daniel Rosen')
  await captureScreen('failed')
  await app.pressButton('Delete')
  await captureScreen('delete-unsent')
  await app.pressButton('Cancel')
  await locateComposer(page).fill('We are so sorry about the roses. '.repeat(125))
  await captureScreen('too-long')
  await context.setOffline(true)
  await locateComposer(page).fill('A fresh dozen is on its way.')
  await app.pressButton('Send')
  await captureScreen('offline')
  await app.pressText('A fresh dozen is on its way.')
  await captureScreen('pending-actions')
  await app.dismissSheet()
  await site.updateChat('chat-2', { lastInboundAt: new Date(0).toISOString() })
  await context.setOffline(false)
  await expect(app.locateText('The 24-hour reply window has ended.')).toBeVisible()
  await captureScreen('window-closed-before-sending')
})

test('message types', async ({ app, page, site, captureScreen }) => {
  await site.addInboundMessage({ chatId: 'chat-10', type: 'poll' })
  await site.addInboundMessage({ chatId: 'chat-10', body: 'شكراً جزيلاً،\tوصلت الزهور في الموعد وكانت رائعة جداً.' })
  await openChat(app, 'Ben Hartley')
  await captureScreen('types-1')
  await page.getByTestId('message-list').hover()
  await page.mouse.wheel(0, -550)
  await captureScreen('types-2')
  await page.mouse.wheel(0, -2000)
  await site.addInboundMessage({ chatId: 'chat-10', body: 'One more question' })
  await captureScreen('types-3')
})

test('jump to a quoted message', async ({ app, site, captureScreen }) => {
  await site.addInboundMessage({ chatId: 'chat-11', body: 'The same again?', replyToId: 'message-11-58' })
  await openChat(app, 'Clara Dubois')
  await app.pressText(/^Week 20 for the café/)
  await captureScreen('highlight')
})

test('expired window', async ({ app, captureScreen }) => {
  await openChat(app, 'Omar Haddad')
  await captureScreen('expired')
})

test('Support', async ({ app, site, captureScreen }) => {
  const contact = { name: 'Maximiliana Featherstonehaugh-Cholmondeley', phone: '+12025550190' }
  const { chat } = await site.addInboundMessage({ contact, body: `Tracking code ${'0123456789'.repeat(7)}` })
  await site.updateChat(chat.id, { lastInboundAt: new Date(0).toISOString() })
  await openChat(app, contact.name, 'Support')
  await captureScreen('expired-for-support')
  await site.updateChat(chat.id, { assigneeId: 'manager' })
  await expect(app.locateButton('Back to Chats')).toBeVisible()
  await captureScreen('access-lost')
})

test('loading and error', async ({ app, site, captureScreen }) => {
  await site.addFault({ pathSubstring: '/chat-1/messages', delayMs: 2500, statusCode: 500, requestCount: 100 })
  await openChat(app, 'Maya Collins')
  await captureScreen('loading')
  await expect(app.locateButton('Retry')).toBeVisible()
  await captureScreen('error')
})

test('long press on a photo', async ({ app, captureScreen }) => {
  await openChat(app, 'Maya Collins')
  await app.longPress(app.locateButton('Photo'))
  await captureScreen('long-press-photo')
})

test('empty chat', async ({ app, site, captureScreen }) => {
  await site.requestAsAdmin('POST', '/chats', { contactId: 'contact-25' })
  await openChat(app, 'Arjun Kapoor')
  await captureScreen('empty')
})

test('many unread messages', async ({ app, site, captureScreen }) => {
  await site.addInboundMessage({ chatId: 'chat-11', body: 'Are you there?' })
  await site.updateChat('chat-11', { unreadCount: 40 })
  await site.addFault({ pathSubstring: 'aroundMessageId', statusCode: 500, requestCount: 99 })
  await openChat(app, 'Clara Dubois')
  await app.locateButton(/Couldn’t load messages/).waitFor()
  await captureScreen('page-failed')
  await site.removeFaults()
  await app.pressButton(/Couldn’t load messages/)
  await app.locateText('40 unread messages').waitFor()
  await captureScreen('first-unread')
})

test('gaps @arabic', async ({ app, page, site, context, captureScreen }) => {
  await app.signIn()
  await app.openTab('Search')
  await page.getByRole('searchbox').fill('4108')
  await site.addFault({ pathSubstring: 'aroundMessageId', delayMs: 4000, statusCode: 500, requestCount: 2 })
  await app.pressText(/^Booked as order 4108/)
  await app.locateText(app.getText('conversation:gap.loading')).waitFor()
  await captureScreen('gap-loading')
  await app.locateText(app.getText('conversation:gap.failedTitle')).waitFor()
  await captureScreen('gap-failed')
  await context.setOffline(true)
  await app.pressButton(app.getText('actions.retry'))
  await app.locateText(app.getText('conversation:gap.offlineTitle')).waitFor()
  await captureScreen('gap-offline')
  await context.setOffline(false)
  await expect(app.locateText(/^Week 2 for the café/)).toBeInViewport()
  await captureScreen('gap-filled')
})

test('a draft in a chat that is reassigned', async ({ app, page, site, captureScreen }) => {
  await openChat(app, 'José Álvarez', 'Agent')
  await locateComposer(page).fill('Yes, we can deliver on Saturday.')
  await site.updateChat('chat-8', { assigneeId: 'manager' })
  await app.locateButton('Copy text').waitFor()
  await captureScreen('unsent-text')
})
