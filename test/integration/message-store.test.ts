import { createGap } from '@/features/messages/utils/message-gaps'

import { loadChatList, observeChat } from '../helpers/chat-observer'
import { startServices } from '../helpers/services'
import { CHAT_ID, findStoredKeys, loadChat, startWithOpenChat, waitForBubble, waitForSocket } from './helpers'

/** Clara Dubois: 156 messages. */
const LONG_CHAT_ID = 'chat-11'

async function loadOlderPage(messageStore, chatId) {
  await messageStore.loadPage(chatId, createGap(await messageStore.readHistory(chatId), 0).olderPage)
}

/** Runs `callback` between the site's answer to a message page and the store's use of that answer. */
function interceptMessagePage(client, callback) {
  const { request } = client
  jest.spyOn(client, 'request').mockImplementation(async (options) => {
    const response = await request(options)
    if (options.path.endsWith('/messages')) await callback()
    return response
  })
}

it('shows a live message of a never-opened chat after an offline restart', async () => {
  const app = await startServices()
  await loadChatList(app.getSession())
  await waitForSocket(app)
  await app.site.addInboundMessage({ chatId: CHAT_ID, body: 'Cancel my order' })
  await waitForSocket(app)
  await app.flushCaches()
  app.adapters.connectivity.setOnline(false)

  await app.restartServices()

  await waitForBubble(observeChat(app.getSession(), CHAT_ID), 'Cancel my order')
})

it('refreshes a chat with several loaded pages in one request', async () => {
  const app = await startServices({ prepare: ({ site }) => site.setSocketBlocked(true) })
  const { client, messageStore, sync } = app.getSession()
  const chat = await loadChat(app, LONG_CHAT_ID)
  await loadOlderPage(messageStore, LONG_CHAT_ID)
  const requestSpy = jest.spyOn(client, 'request')
  await app.site.addInboundMessage({ chatId: LONG_CHAT_ID, body: 'Any news?' })

  await sync.synchronize()
  await waitForBubble(chat, 'Any news?')

  expect(requestSpy.mock.calls.filter(([{ path }]) => path === `/chats/${LONG_CHAT_ID}/messages`)).toHaveLength(1)
  expect(chat.getBubbles()).toHaveLength(101)
})

it('keeps only the stored messages of a closed chat', async () => {
  const app = await startServices()
  const { messageStore } = app.getSession()
  const chat = await loadChat(app, LONG_CHAT_ID)
  await loadOlderPage(messageStore, LONG_CHAT_ID)

  chat.closeChat()

  expect(await messageStore.readMessages(LONG_CHAT_ID)).toHaveLength(50)
})

it('keeps a reaction that arrives while the page with its message is in flight', async () => {
  const app = await startServices()
  const { client, messageStore } = app.getSession()
  await loadChat(app, LONG_CHAT_ID)
  await waitForSocket(app)
  await messageStore.refreshChat(LONG_CHAT_ID)
  const replyToId = 'message-11-100'
  interceptMessagePage(client, async () => {
    await app.site.addInboundMessage({ chatId: LONG_CHAT_ID, type: 'reaction', replyToId, reactionEmoji: '👍' })
    await waitForSocket(app)
  })

  await loadOlderPage(messageStore, LONG_CHAT_ID)

  const messages = await messageStore.readMessages(LONG_CHAT_ID)
  expect(messages.find(({ id }) => id === replyToId).reactions).toEqual([{ direction: 'in', emoji: '👍' }])
})

it('stores nothing of a chat that an Agent loses while its messages are in flight', async () => {
  const { app, site } = await startWithOpenChat({ role: 'agent' })
  const { client, messageStore } = app.getSession()
  await waitForSocket(app)
  interceptMessagePage(client, async () => {
    await site.updateChat(LONG_CHAT_ID, { assigneeId: 'manager' })
    await waitForSocket(app)
  })

  await expect(messageStore.refreshChat(LONG_CHAT_ID)).rejects.toMatchObject({ kind: 'cancelled' })

  expect(await findStoredKeys(app, 'message-11-')).toEqual([])
})

it('fails a gap whose page leaves it unchanged', async () => {
  const app = await startServices({ prepare: ({ site }) => site.setSocketBlocked(true) })
  const { messageStore } = app.getSession()
  const chat = await loadChat(app, LONG_CHAT_ID)
  const body = { items: chat.getBubbles().slice(-1), nextCursor: 'another' }
  await app.site.addFault({ pathSubstring: `${LONG_CHAT_ID}/messages`, body })

  await expect(loadOlderPage(messageStore, LONG_CHAT_ID)).rejects.toMatchObject({ kind: 'invalid_response' })
})
