import { applyTriage, undoTriage } from '@/features/chats/utils/triage'

import { startServices } from '../helpers/services'
import { CHAT_ID } from './helpers'

/** Applies `action` with sync stopped, so that no later change on the site reaches the cache. */
async function applyAction(action, initialFields = {}) {
  const { site, getSession } = await startServices()
  const { chatActions, chatCache, sync } = getSession()
  sync.stop()
  await site.updateChat(CHAT_ID, initialFields)
  const { changedChats } = await applyTriage(chatActions, [await chatCache.loadChat(CHAT_ID)], action)
  return { site, changedChats, undoAction: () => undoTriage(chatActions, chatCache, changedChats, action) }
}

it('does not count a closed chat as closed again', async () => {
  const { changedChats } = await applyAction({ type: 'close' }, { status: 'closed' })

  expect(changedChats).toEqual([])
})

it.each([
  [{ type: 'assign', assigneeId: 'agent' }, { assigneeId: 'manager' }],
  [{ type: 'setTopic', topic: 'order' }, { topic: 'booking' }],
  [{ type: 'setFollowUp', followUpAt: '2030-01-01T09:00:00.000Z' }, { followUpAt: null }],
  [{ type: 'close' }, { status: 'open' }],
  [{ type: 'reopen' }, { status: 'closed' }],
  [{ type: 'markRead' }, { unreadCount: 1 }],
  [{ type: 'markUnread' }, { unreadCount: 0 }]
])('undoes %j by restoring %j', async (action, initialFields) => {
  const { site, changedChats, undoAction } = await applyAction(action, initialFields)

  await undoAction()

  expect(changedChats).toHaveLength(1)
  expect(await site.getChat(CHAT_ID)).toMatchObject(initialFields)
})

it.each([
  [{ type: 'assign', assigneeId: 'agent' }, { assigneeId: 'support' }],
  [{ type: 'setTopic', topic: 'order' }, { topic: 'complaint' }],
  [{ type: 'setFollowUp', followUpAt: '2030-01-01T09:00:00.000Z' }, { followUpAt: '2030-01-02T09:00:00.000Z' }]
])("does not undo %j over a teammate's %j", async (action, newerFields) => {
  const { site, undoAction } = await applyAction(action, { topic: null })
  await site.updateChat(CHAT_ID, newerFields)

  const { skippedChats } = await undoAction()

  expect(skippedChats).toHaveLength(1)
  expect(await site.getChat(CHAT_ID)).toMatchObject(newerFields)
})

it('undoes an assignment after a teammate has changed another field', async () => {
  const { site, undoAction } = await applyAction({ type: 'assign', assigneeId: 'agent' })
  await site.updateChat(CHAT_ID, { topic: 'complaint' })

  await undoAction()

  expect(await site.getChat(CHAT_ID)).toMatchObject({ assigneeId: null, topic: 'complaint' })
})

it('does not close a reopened chat again after its customer has written', async () => {
  const { site, undoAction } = await applyAction({ type: 'reopen' }, { status: 'closed' })
  await site.addInboundMessage({ chatId: CHAT_ID, body: 'One more question' })

  await undoAction()

  expect((await site.getChat(CHAT_ID)).status).toBe('open')
})

it('sends the requests of a bulk action four at a time', async () => {
  const { getSession } = await startServices()
  const { client, chatActions, chatCache, sync } = getSession()
  sync.stop()
  const chats = await Promise.all(Array.from({ length: 10 }, (_, index) => chatCache.loadChat(`chat-${index + 1}`)))
  const { request: sendRequest } = client
  const concurrentCounts = []
  let pendingCount = 0
  jest.spyOn(client, 'request').mockImplementation((...parameters) => {
    pendingCount += 1
    concurrentCounts.push(pendingCount)
    return sendRequest(...parameters).finally(() => (pendingCount -= 1))
  })

  await applyTriage(chatActions, chats, { type: 'close' })

  expect(Math.max(...concurrentCounts)).toBe(4)
})
