import { aiKeys } from '@/features/ai/queries/keys'
import { getAccountDirectories } from '@/features/media/utils/storage-paths'
import { messageSchema } from '@/features/messages/schemas/message.schema'

import { setAppState } from '../helpers/app-state'
import { loadChatList } from '../helpers/chat-observer'
import { createPush } from '../helpers/pushes'
import { startServices } from '../helpers/services'
import { waitUntil } from '../helpers/wait-until'
import { CHAT_ID, sendFile, startWithOpenChat } from './helpers'

/** Also unassigned. */
const OTHER_CHAT_ID = 'chat-4'

function listDownloads({ adapters, getSession }) {
  return adapters.media.fileStorage.listPaths(getAccountDirectories(getSession().client.accountId).cache)
}

function storeFormat1Download({ adapters, getSession }, { id, fileName }) {
  const { fileStorage } = adapters.media
  const path = `${getAccountDirectories(getSession().client.accountId).cache}/downloads/${id}/original/${fileName}`
  return fileStorage.moveTemporaryFile(fileStorage.createTemporaryFile({ content: 'Format 1' }).uri, path)
}

/** Starts an Agent's phone in the background, so that only the test starts a sync and no message is loaded. */
async function startAgent() {
  const app = await startServices({ role: 'agent' })
  setAppState('background')
  await loadChatList(app.getSession())
  const { site } = app
  const { files, sync } = app.getSession()

  async function addFile(chatId) {
    const { message } = await site.addInboundMessage({ chatId, type: 'file', mediaId: 'price-list' })
    return messageSchema.parse(message).media
  }

  async function loseChat({ isCursorExpired = false } = {}) {
    await site.updateChat(CHAT_ID, { assigneeId: 'manager' })
    if (isCursorExpired) await site.sendControl('cursor-expirations')
    await sync.synchronize()
  }

  return { app, files, addFile, loseChat }
}

it.each([
  ['a reassignment', 'agent', (site) => site.updateChat(CHAT_ID, { assigneeId: 'admin' })],
  ['a role change', 'manager', (site) => site.setRole('manager', 'agent')]
])('deletes the copy of a sent file after %s', async (_change, role, changeSite) => {
  const { app, site } = await startWithOpenChat({ role })
  await sendFile(app, 'invoice.pdf')
  await waitUntil(() => expect(app.getSession().outbox.entries.getState().size).toBe(0))
  expect(listDownloads(app)).toHaveLength(1)

  await changeSite(site)

  await waitUntil(() => expect(listDownloads(app)).toEqual([]))
})

describe.each([
  ['a removal', { isCursorExpired: false }],
  ['a reload', { isCursorExpired: true }]
])('a chat that is lost through %s', (_cause, options) => {
  it('loses the download of a message that is not stored, unlike another chat', async () => {
    const { app, files, addFile, loseChat } = await startAgent()
    await files.getFileUri(await addFile(OTHER_CHAT_ID))
    const expectedPaths = listDownloads(app)
    await files.getFileUri(await addFile(CHAT_ID))
    expect(listDownloads(app)).toHaveLength(2)

    await loseChat(options)

    await waitUntil(() => expect(listDownloads(app)).toEqual(expectedPaths))
  })

  it('loses a download of storage format 1', async () => {
    const { app, addFile, loseChat } = await startAgent()
    await storeFormat1Download(app, await addFile(CHAT_ID))

    await loseChat(options)

    await waitUntil(() => expect(listDownloads(app)).toEqual([]))
  })

  it('loses its notification', async () => {
    const { app, addFile, loseChat } = await startAgent()
    await addFile(CHAT_ID)
    await app.adapters.pushGateway.emitPush(createPush(app.getAccounts()[0], { chatId: CHAT_ID }))
    expect(app.adapters.notifier.state.displayed).toHaveLength(1)

    await loseChat(options)

    await waitUntil(() => expect(app.adapters.notifier.state.displayed).toEqual([]))
  })

  it('loses its AI results', async () => {
    const { app, loseChat } = await startAgent()
    const { queryClient } = app.getSession().client
    const queryKey = aiKeys.chatResult(CHAT_ID, 'summarize', [])
    queryClient.setQueryData(queryKey, { points: ['14 Oak Road'] })

    await loseChat(options)

    expect(queryClient.getQueryData(queryKey)).toBeUndefined()
  })
})

it('opens a download of storage format 1 offline', async () => {
  const { app, files, addFile } = await startAgent()
  const media = await addFile(CHAT_ID)
  await storeFormat1Download(app, media)
  app.adapters.connectivity.setOnline(false)

  const uri = await files.getFileUri(media)

  expect(app.adapters.media.fileStorage.readText(uri)).toBe('Format 1')
})
