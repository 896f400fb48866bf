import * as z from 'zod'

import { chatSchema } from '@/features/chats/schemas/chat.schema'
import { MAX_LOG_ENTRY_COUNT } from '@/lib/diagnostics/problem-log'
import { reportRenderError } from '@/lib/render-errors'
import { createPageSchema } from '@/lib/schemas'
import { FIREWALL_FAULT } from '@/test/helpers/host-faults'
import { createChat } from '@/test/helpers/records'
import { startServices } from '@/test/helpers/services'
import { waitUntil } from '@/test/helpers/wait-until'

import { createConnectionReport } from './connection-report'

async function startApp() {
  const app = await startServices()

  async function sendRequest(request, fault) {
    await app.site.addFault({ ...fault, pathSubstring: request.path })
    await Promise.allSettled([app.getSession().client.request({ schema: z.unknown(), ...request })])
  }

  const createReport = (account = app.getAccounts()[0]) => createConnectionReport(account, app.getSession(account.id))
  return { ...app, sendRequest, createReport }
}

it('names a failed request, its status and who sent it', async () => {
  const { sendRequest, createReport } = await startApp()

  await sendRequest({ method: 'PATCH', path: '/chats/chat-1' }, FIREWALL_FAULT)

  expect(createReport()).toContain('host_refused: PATCH /chats/:id statusCode=403 source=host')
})

it('names dropped records and their invalid field', async () => {
  const { sendRequest, createReport } = await startApp()
  const items = [createChat(), { ...createChat(), lastMessageAt: 'yesterday' }]

  await sendRequest({ path: '/search', schema: createPageSchema(chatSchema) }, { body: { items } })

  expect(createReport()).toContain('GET /search droppedCount=1 field=lastMessageAt')
})

it('names a malformed event and its invalid field', async () => {
  const { site, createReport } = await startApp()

  await waitUntil(async () => {
    await site.emitEvent('chat.updated', { chat: { ...createChat(), lastMessageAt: 'yesterday' } })
    expect(createReport()).toContain('event chat.updated field=chat.lastMessageAt')
  })
})

it('names a render error by its type and stack, without its message', async () => {
  const { createReport } = await startApp()

  reportRenderError(new TypeError('Cannot format "Maya, meet me\n    at 10:30"'))

  expect(createReport()).toMatch(/app: render TypeError\n\s+at /)
  expect(createReport()).not.toMatch(/Maya|at 10:30/)
})

it('holds no token, message text, name or phone number', async () => {
  const { sendRequest, createReport, adapters, getAccounts } = await startApp()
  const deviceToken = adapters.secureStorage.values.get(`device-token.${getAccounts()[0].id}`)
  const request = {
    method: 'POST',
    path: '/chats/14155550142/messages',
    params: { query: 'Maya' },
    body: { body: 'Refund' }
  }

  await sendRequest(request, { statusCode: 422, body: { code: 'Maya +14155550142', message: 'Refund' } })

  expect(createReport()).toContain('POST /chats/:id/messages statusCode=422')
  expect(createReport()).not.toMatch(new RegExp(`${deviceToken}|Refund|Maya|Nora|Fern|5550142`))
})

it('counts a repeated problem in one line', async () => {
  const { sendRequest, createReport } = await startApp()

  await sendRequest({ path: '/team' }, { statusCode: 500 })
  await sendRequest({ path: '/team' }, { statusCode: 500 })

  expect(createReport().match(/.*GET \/team/g)).toEqual([expect.stringContaining('server (2 times since')])
})

it('keeps only the newest problems', async () => {
  const { getSession, createReport } = await startApp()

  for (let index = 0; index <= MAX_LOG_ENTRY_COUNT; index += 1) {
    getSession().client.problemLog.addProblem({ cause: 'app', description: `problem ${index};` })
  }

  expect(createReport()).toContain('problem 1;')
  expect(createReport()).not.toContain('problem 0;')
})

it('keeps its problems after a restart', async () => {
  const { sendRequest, createReport, flushCaches, restartServices } = await startApp()
  await sendRequest({ path: '/team' }, { statusCode: 500 })
  await flushCaches()

  await restartServices()

  expect(createReport()).toContain('GET /team statusCode=500')
})

it('lists no problem of another account', async () => {
  const { sendRequest, createReport, pairAccount, secondSite } = await startApp()
  await sendRequest({ path: '/team' }, { statusCode: 500 })

  const secondAccount = await pairAccount(secondSite, 'admin')

  expect(createReport(secondAccount)).not.toContain('GET /team')
})
