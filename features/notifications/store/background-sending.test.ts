import { setAppState } from '@/test/helpers/app-state'
import { getDisplayedBodies } from '@/test/helpers/pushes'
import { startServices } from '@/test/helpers/services'
import { waitUntil } from '@/test/helpers/wait-until'

const EXPIRY_TEXT = 'Your message is saved but not sent yet. Open Shopbell to finish sending it.'

function queueText(app, chatId = 'chat-1') {
  return app.getSession().outbox.enqueueMessages(chatId, [{ content: { type: 'text', body: 'Ready at five' } }])
}

function waitUntilSuspendable({ adapters }) {
  return waitUntil(() => expect(adapters.backgroundTasks.isSuspensionDelayed()).toBe(false))
}

async function startWithExpiredReplies() {
  const app = await startServices()
  app.adapters.connectivity.setOnline(false)
  await queueText(app)
  await queueText(app)
  setAppState('background')
  app.adapters.backgroundTasks.expireBackgroundTime()
  await waitUntil(() => expect(getDisplayedBodies(app.adapters)).toContain(EXPIRY_TEXT))
  return app
}

it('keeps the app running until an attachment is uploaded and sent', async () => {
  const app = await startServices()
  const { files, outbox } = app.getSession()
  const file = app.adapters.media.fileStorage.createTemporaryFile()
  const attachment = await files.storeTemporaryFile({ ...file, fileName: 'quote.pdf', mime: 'application/pdf' })

  await outbox.enqueueMessages('chat-1', [{ content: { type: 'file', body: 'Your quote' }, attachment }])
  setAppState('background')
  await waitUntilSuspendable(app)
  app.getServices().dispose()

  expect((await app.site.getMessages('chat-1')).at(-1)).toMatchObject({ type: 'file', body: 'Your quote' })
})

it('keeps the app running until the notification about a refused reply is displayed', async () => {
  const app = await startServices()

  await queueText(app, 'chat-5')
  setAppState('background')
  await waitUntilSuspendable(app)

  expect(getDisplayedBodies(app.adapters)).toEqual(['The 24-hour reply window has ended.'])
})

it('raises one notification per chat when the background time runs out', async () => {
  const app = await startWithExpiredReplies()

  expect(app.adapters.notifier.state.displayed).toMatchObject([{ chatId: 'chat-1', isSilent: false }])
})

it('dismisses the "not sent yet" notification once the replies are sent, also after a restart', async () => {
  const app = await startWithExpiredReplies()
  await app.restartServices()

  app.adapters.connectivity.setOnline(true)
  await waitUntilSuspendable(app)

  expect(getDisplayedBodies(app.adapters)).toEqual([])
})

it('lets the app be suspended when an account with a pending reply is removed', async () => {
  const app = await startServices()
  app.adapters.connectivity.setOnline(false)
  await queueText(app)

  await app.getServices().accountActions.removeAccount(app.getAccounts()[0].id)

  expect(app.adapters.backgroundTasks.isSuspensionDelayed()).toBe(false)
})
