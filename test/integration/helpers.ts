import { randomUUID } from 'node:crypto'

import { subscribeToReportedErrors } from '@/lib/error-reporter'

import type { FakeFile } from '../fakes/file-storage'
import { registerCleanup } from '../helpers/cleanup'
import { loadChatList, observeChat, type ChatObserver } from '../helpers/chat-observer'
import { createChat } from '../helpers/records'
import { startServices, type RunningServices, type StartOptions } from '../helpers/services'
import type { SiteControl } from '../helpers/site'
import { waitUntil } from '../helpers/wait-until'

/** José Álvarez: unassigned and inside the reply window, so every role can answer. */
export const CHAT_ID = 'chat-8'

/** Matches the requests that send a message, for `site.addFault`. */
export const SEND_REQUEST = { method: 'POST', pathSubstring: '/messages' }

/** Loads the active account's chats, opens one and waits for its messages, a sync and the prefetches after it. */
export async function loadChat(app: RunningServices, chatId = CHAT_ID) {
  await loadChatList(app.getSession())
  await app.getSession().sync.synchronize()
  const chat = observeChat(app.getSession(), chatId)
  await waitUntil(() => expect(chat.isFetched()).toBe(true))
  await app.waitForRequests()
  return chat
}

export async function startWithOpenChat(options?: StartOptions) {
  const app = await startServices(options)
  return { app, site: app.site, chat: await loadChat(app), ...app.adapters }
}

export async function sendFile({ adapters, getSession }: RunningServices, fileName: string, metadata: FakeFile = {}) {
  const { files, outbox } = getSession()
  const pickedFile = { ...adapters.media.fileStorage.createTemporaryFile(metadata), mime: 'application/pdf', fileName }
  await outbox.enqueueMessages(CHAT_ID, [
    { content: { type: 'file' }, attachment: await files.storeTemporaryFile(pickedFile) }
  ])
}

export function waitForBubble(chat: ChatObserver, body: string, fields: object = {}) {
  return waitUntil(() => {
    expect(chat.findBubbles(body)).toMatchObject([fields])
    return chat.findBubbles(body)[0]
  })
}

/** Returns the bodies of the messages that the site has received from the app, oldest first. */
export async function getSentBodies(site: SiteControl, chatId = CHAT_ID) {
  const messages = await site.getMessages(chatId)
  return messages.filter(({ clientMessageId }) => clientMessageId !== null).map(({ body }) => body)
}

/** Returns the keys of the stored rows whose key or value contains `text`; by default, every key. */
export async function findStoredKeys({ adapters, flushCaches }: RunningServices, text = '') {
  await flushCaches()
  return [...adapters.keyValueStorage.values].filter((row) => row.join().includes(text)).map(([key]) => key)
}

/** Returns the list of errors that the app would show in a toast from now on. */
export function recordReportedErrors() {
  const errors: unknown[] = []
  registerCleanup(subscribeToReportedErrors((error) => errors.push(error)))
  return errors
}

/** Resolves once the socket is connected and has delivered every event emitted so far. */
export async function waitForSocket({ site, getSession }: RunningServices) {
  const marker = createChat({ id: randomUUID() })
  await waitUntil(async () => {
    await site.emitEvent('chat.updated', { chat: marker })
    expect(getSession().chatCache.getChat(marker.id)).toBeDefined()
  })
}
