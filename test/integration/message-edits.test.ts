import { aiKeys } from '@/features/ai/queries/keys'
import { messageSchema, quotedMessageSchema } from '@/features/messages/schemas/message.schema'
import { getSiteSearchOptions } from '@/features/search/queries/options'

import { setAppState } from '../helpers/app-state'
import { createPush, getDisplayedBodies } from '../helpers/pushes'
import { getIds } from '../helpers/records'
import { startServices } from '../helpers/services'
import { waitUntil } from '../helpers/wait-until'
import {
  CHAT_ID,
  findStoredKeys,
  loadChat,
  SEND_REQUEST,
  startWithOpenChat,
  waitForBubble,
  waitForSocket
} from './helpers'

const ADDRESS = '14 Oak Road'

/** Starts with an open chat whose last message is `ADDRESS`, from the customer. */
async function startWithMessage(fields = {}) {
  const context = await startWithOpenChat()
  const { app, site, chat } = context
  await waitForSocket(app)
  const { message } = await site.addInboundMessage({ chatId: CHAT_ID, body: ADDRESS, ...fields })
  await waitForBubble(chat, ADDRESS)

  async function deleteMessage() {
    await site.deleteMessage(message)
    await waitUntil(() => expect(chat.findBubbles(ADDRESS)).toEqual([]))
  }

  return { ...context, message, deleteMessage, session: app.getSession() }
}

describe('an edit', () => {
  it('changes the bubble of an open chat', async () => {
    const { site, chat, message } = await startWithMessage()

    await site.editMessage(message, '41 Oak Road')

    await waitForBubble(chat, '41 Oak Road', { id: message.id, editedAt: expect.any(String) })
  })

  it('removes the earlier text from the notification', async () => {
    const { app, site, pushGateway, message } = await startWithMessage()
    await pushGateway.emitPush(createPush(app.getAccounts()[0], { chatId: CHAT_ID, body: ADDRESS }))

    await site.editMessage(message, '41 Oak Road')

    await waitUntil(() => expect(getDisplayedBodies(app.adapters)).toEqual(['Edited a message']))
  })

  it('changes the quote of a draft', async () => {
    const { site, session, message } = await startWithMessage()
    const { drafts } = session.outbox
    drafts.updateDraft(CHAT_ID, 'reply', { replyTo: quotedMessageSchema.parse(message) })

    await site.editMessage(message, '41 Oak Road')

    await waitUntil(() => expect(drafts.getDraft(CHAT_ID, 'reply').replyTo).toMatchObject({ body: '41 Oak Road' }))
  })
})

describe('a deletion', () => {
  it('leaves the text in no stored chat, message, quote, draft or queued reply', async () => {
    const { app, site, session, message, deleteMessage } = await startWithMessage()
    const replyTo = quotedMessageSchema.parse(message)
    await site.addFault({ ...SEND_REQUEST, statusCode: 503, requestCount: 100 })
    await session.outbox.enqueueMessages(CHAT_ID, [
      { content: { type: 'text', body: 'Noted', replyToId: message.id }, preview: { replyTo } }
    ])
    session.outbox.drafts.updateDraft(CHAT_ID, 'reply', { text: 'Which floor?', replyTo })
    expect(await findStoredKeys(app, ADDRESS)).toHaveLength(4)

    await deleteMessage()

    await waitUntil(async () => expect(await findStoredKeys(app, ADDRESS)).toEqual([]))
  })

  it('stays after a restart and a replay of the original event', async () => {
    const { app, site, message, deleteMessage } = await startWithMessage()
    await deleteMessage()
    await app.flushCaches()
    await app.restartServices()
    const chat = await loadChat(app)

    await app.getSession().messageStore.receiveMessage(message, await site.getChat(CHAT_ID))

    expect(chat.findBubbles(ADDRESS)).toEqual([])
  })

  it('removes the message from the search results', async () => {
    const { session, deleteMessage } = await startWithMessage()
    const { client } = session
    const countMatches = async () =>
      (await client.queryClient.infiniteQuery(getSiteSearchOptions(client, 'oak', 'all'))).pages[0].messages.totalCount
    expect(await countMatches()).toBe(1)

    await deleteMessage()

    expect(await countMatches()).toBe(0)
  })

  it('discards the AI results of its chat', async () => {
    const { session, deleteMessage } = await startWithMessage()
    const queryKey = aiKeys.chatResult(CHAT_ID, 'summarize', [])
    session.client.queryClient.setQueryData(queryKey, { points: [ADDRESS] })

    await deleteMessage()

    expect(session.client.queryClient.getQueryData(queryKey)).toBeUndefined()
  })

  it('deletes the downloaded file', async () => {
    const { session, media, message, deleteMessage } = await startWithMessage({ type: 'file', mediaId: 'price-list' })
    await session.files.getFileUri(messageSchema.parse(message).media)

    await deleteMessage()

    await waitUntil(() => expect(media.fileStorage.listPaths()).toEqual([]))
  })

  it('replaces the notification when only a push reports it', async () => {
    const { app, pushGateway, message } = await startWithMessage()
    const [account] = app.getAccounts()
    const fields = { chatId: CHAT_ID, messageId: message.id }
    await pushGateway.emitPush(createPush(account, { ...fields, body: ADDRESS }))

    await pushGateway.emitPush(createPush(account, { ...fields, kind: 'deletion' }))

    await waitUntil(() => expect(getDisplayedBodies(app.adapters)).toEqual(['Deleted a message']))
  })
})

describe('a change that the phone has missed', () => {
  /** Clara Dubois: 156 messages. */
  const LONG_CHAT_ID = 'chat-11'

  async function startWithoutSocket() {
    const app = await startServices({ prepare: ({ site }) => site.setSocketBlocked(true) })
    setAppState('background')
    return { app, site: app.site, ...app.getSession() }
  }

  /** Stores the chat's newest 50 messages. The site then edits the oldest of them, and five more displace it. */
  async function editDisplacedMessage({ app, site, sync }) {
    const chat = await loadChat(app, LONG_CHAT_ID)
    const message = chat.getBubbles().find(({ type, direction }) => type === 'text' && direction === 'in')
    chat.closeChat()
    await site.editMessage(message, '41 Oak Road')
    for (let index = 0; index < 5; index += 1) await site.addInboundMessage({ chatId: LONG_CHAT_ID, body: 'Hello' })
    await sync.synchronize()
    return message
  }

  it('removes a deleted last message from storage with the next pull', async () => {
    const { app, site, sync } = await startWithoutSocket()
    const { message } = await site.addInboundMessage({ chatId: CHAT_ID, body: ADDRESS })
    const chat = await loadChat(app)
    chat.closeChat()
    await site.deleteMessage(message)

    await sync.synchronize()

    await waitUntil(async () => expect(await findStoredKeys(app, ADDRESS)).toEqual([]))
  })

  it('corrects a stored message that is no longer in the newest page when its chat opens', async () => {
    const context = await startWithoutSocket()
    const { id } = await editDisplacedMessage(context)

    const chat = await loadChat(context.app, LONG_CHAT_ID)

    expect(chat.findBubbles('41 Oak Road')).toMatchObject([{ id }])
  })

  it('drops such a message when its chat is prefetched', async () => {
    const context = await startWithoutSocket()
    const { id } = await editDisplacedMessage(context)

    await context.messageStore.prefetchChat(LONG_CHAT_ID)

    expect(getIds(await context.messageStore.readMessages(LONG_CHAT_ID))).not.toContain(id)
  })

  it('corrects a loaded message from a search result', async () => {
    const { app, site, messageStore } = await startWithoutSocket()
    const { message } = await site.addInboundMessage({ chatId: CHAT_ID, body: ADDRESS })
    const chat = await loadChat(app)

    await messageStore.addMessage({ ...message, body: '41 Oak Road', editedAt: new Date().toISOString() })

    expect(chat.findBubbles('41 Oak Road')).toHaveLength(1)
  })
})

it('removes and reports a reaction that the messaging platform fails', async () => {
  const { site, session, chat, message } = await startWithMessage()
  const [onFailure, onAccepted] = [jest.fn(), jest.fn()]
  session.outbox.onReactionUndelivered(onFailure)
  session.outbox.onMessageAccepted(onAccepted)
  await session.outbox.enqueueMessages(CHAT_ID, [
    { content: { type: 'reaction', replyToId: message.id, reactionEmoji: '👍' } }
  ])
  await waitUntil(() => expect(onAccepted).toHaveBeenCalled())

  const messageId = onAccepted.mock.calls[0][0].id
  await site.emitEvent('message.status', { chatId: CHAT_ID, messageId, status: 'failed', errorCode: 131009 })

  await waitForBubble(chat, ADDRESS, { reactions: [] })
  expect(onFailure.mock.calls).toEqual([[131009]])
})
