import { chatKeys } from '@/features/chats/queries/keys'
import { isWaiting } from '@/features/chats/utils/chat-filters'

import { createPush } from '../helpers/pushes'
import { waitUntil } from '../helpers/wait-until'
import { CHAT_ID, findStoredKeys, SEND_REQUEST, startWithOpenChat, waitForBubble, waitForSocket } from './helpers'

const RATE_LIMIT_CODE = 131056
const EXPECTED_NOTIFICATION = {
  title: 'Not sent to José Álvarez',
  body: 'Messages are going out too fast. Retry in a moment.'
}

async function startWithTwoReplies(options) {
  const context = await startWithOpenChat(options)
  const { app, site, chat, pushGateway } = context
  await waitForSocket(app)
  await chat.sendText('one')
  await chat.sendText('two')
  const { id: messageId } = await waitForBubble(chat, 'one', { status: 'sent' })
  await waitForBubble(chat, 'two', { status: 'sent' })
  const push = { kind: 'send_failed', chatId: CHAT_ID, title: 'José Álvarez', messageId, errorCode: RATE_LIMIT_CODE }

  return {
    ...context,
    messageId,
    emitFailurePush: () => pushGateway.emitPush(createPush(app.getAccounts()[0], push)),
    async failFirstReply() {
      await site.setMessageStatus(messageId, 'failed', RATE_LIMIT_CODE)
      await waitForSocket(app)
    }
  }
}

function waitForUndeliveredBodies(app, expectedBodies) {
  const { state } = app.getSession().outbox.undeliveredReplies
  return waitUntil(() => expect([...state.getState().values()].map(({ body }) => body)).toEqual(expectedBodies))
}

describe('the author of an undelivered reply', () => {
  it.each([
    [['failFirstReply']],
    [['emitFailurePush']],
    [['failFirstReply', 'emitFailurePush']],
    [['emitFailurePush', 'failFirstReply', 'failFirstReply']]
  ])('is notified once after %j', async (stepNames) => {
    const context = await startWithTwoReplies()
    const display = jest.spyOn(context.notifier, 'display')

    for (const stepName of stepNames) await context[stepName]()

    expect(display.mock.calls).toMatchObject([[EXPECTED_NOTIFICATION]])
  })

  it('is not notified by a late push about a reply that they have sent again', async () => {
    const { app, chat, notifier, failFirstReply, emitFailurePush } = await startWithTwoReplies()
    await failFirstReply()
    await app.getSession().outbox.retryMessage(await waitForBubble(chat, 'one', { status: 'failed' }))
    await waitForBubble(chat, 'one', { status: 'sent' })
    const display = jest.spyOn(notifier, 'display')

    await emitFailurePush()

    expect(display).not.toHaveBeenCalled()
  })
})

describe('a failure whose status event was missed', () => {
  it.each([
    ['in another account', (app) => app.getSession().sync.synchronize()],
    ['with the app closed', (app) => app.restartServices()]
  ])('is reported after the next pull if it occurred %s', async (_state, pullChats) => {
    const { app, site, chat, notifier, messageId } = await startWithTwoReplies()
    chat.closeChat()
    app.getSession().sync.stop()
    await app.flushCaches()
    await site.setMessageStatus(messageId, 'failed', RATE_LIMIT_CODE)

    await pullChats(app)

    await waitUntil(() => expect(notifier.state.displayed).toMatchObject([EXPECTED_NOTIFICATION]))
  })
})

it('stops checking a reply once it is delivered', async () => {
  const { app, site, messageId } = await startWithTwoReplies()
  const findRecordKeys = () => findStoredKeys(app, `sent-replies:${messageId}`)
  expect(await findRecordKeys()).toHaveLength(1)
  await site.setMessageStatus(messageId, 'delivered')
  await waitForSocket(app)

  await app.getSession().sync.synchronize()

  await waitUntil(async () => expect(await findRecordKeys()).toEqual([]))
})

it('notifies of a reply that the site’s response already shows as failed', async () => {
  const { site, chat, notifier } = await startWithOpenChat()
  const reply = { id: 'reply-1', chatId: CHAT_ID, direction: 'out', type: 'text', authorId: 'admin' }
  const failure = { status: 'failed', errorCode: RATE_LIMIT_CODE, createdAt: new Date().toISOString() }
  await site.addFault({ ...SEND_REQUEST, body: { ...reply, ...failure } })

  await chat.sendText('one')

  await waitUntil(() => expect(notifier.state.displayed).toMatchObject([EXPECTED_NOTIFICATION]))
})

it('does not notify of a teammate’s undelivered reply', async () => {
  const { app, site, notifier } = await startWithTwoReplies()
  const { message } = await site.addInboundMessage({ chatId: CHAT_ID, direction: 'out', authorId: 'agent' })

  await site.setMessageStatus(message.id, 'failed', RATE_LIMIT_CODE)
  await waitForSocket(app)

  expect(notifier.state.displayed).toEqual([])
})

describe('an undelivered reply', () => {
  async function startWithUndeliveredReply(options) {
    const context = await startWithTwoReplies(options)
    await context.failFirstReply()
    await waitForUndeliveredBodies(context.app, ['one'])
    return context
  }

  it('survives a restart', async () => {
    const { app } = await startWithUndeliveredReply()

    await app.restartServices()

    await waitForUndeliveredBodies(app, ['one'])
  })

  it.each(['retryMessage', 'discardMessage'])('is resolved by %s', async (actionName) => {
    const { app, chat } = await startWithUndeliveredReply()

    await app.getSession().outbox[actionName](await waitForBubble(chat, 'one'))

    await waitForUndeliveredBodies(app, [])
  })

  it('is resolved by a late delivery', async () => {
    const { app, site, messageId } = await startWithUndeliveredReply()

    await site.setMessageStatus(messageId, 'delivered')

    await waitForUndeliveredBodies(app, [])
  })

  it('is deleted when the user loses its chat', async () => {
    const { app, site } = await startWithUndeliveredReply({ role: 'agent' })

    await site.updateChat(CHAT_ID, { assigneeId: 'admin' })

    await waitUntil(async () => expect(await findStoredKeys(app, 'undelivered-replies')).toEqual([]))
  })
})

describe('a chat whose only reply failed on a site with the base contract', () => {
  async function startWithFailedOnlyReply() {
    const { app, site, chat } = await startWithOpenChat({ prepare: (context) => context.site.limitToBaseContract() })
    await waitForSocket(app)
    await chat.sendText('one')
    const { id } = await waitForBubble(chat, 'one', { status: 'sent' })
    await site.setMessageStatus(id, 'failed', RATE_LIMIT_CODE)
    await waitForSocket(app)
    return { site, ...app.getSession() }
  }

  it('returns to Needs reply', async () => {
    const { chatCache } = await startWithFailedOnlyReply()

    expect(isWaiting(chatCache.getChat(CHAT_ID))).toBe(true)
  })

  it('is added to the site’s count', async () => {
    const { site, client } = await startWithFailedOnlyReply()
    const siteCounts = await site.requestAsAdmin('GET', '/chats/counts')

    await client.queryClient.refetchQueries({ queryKey: chatKeys.counts })

    expect(client.queryClient.getQueryData(chatKeys.counts).needs_reply).toBe(siteCounts.needs_reply + 1)
  })
})

describe('the site', () => {
  it('returns a closed chat to Needs reply when its reply fails', async () => {
    const { app, site, failFirstReply } = await startWithTwoReplies()
    await site.updateChat(CHAT_ID, { status: 'closed' })

    await failFirstReply()

    expect(app.getSession().chatCache.getChat(CHAT_ID)).toMatchObject({ needsReply: true, status: 'open' })
  })

  it('sends the author one push, also for a chat outside their scope', async () => {
    const { site, messageId, failFirstReply } = await startWithTwoReplies()
    await site.requestAsAdmin('PUT', '/me/push', { accountId: 'tablet', accountLabel: 'Florist', scope: 'mine' })
    const { cursor } = await site.requestAsAdmin('GET', '/me/pushes')

    await failFirstReply()
    await failFirstReply()

    const { items } = await site.requestAsAdmin('GET', `/me/pushes?cursor=${cursor}`)
    expect(items).toMatchObject([{ kind: 'send_failed', messageId, errorCode: RATE_LIMIT_CODE, body: 'one' }])
  })
})
