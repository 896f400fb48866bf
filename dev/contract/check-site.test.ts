import { execFile } from 'node:child_process'

import { ROLES } from '@/lib/permissions'
import { registerCleanup } from '@/test/helpers/cleanup'
import { type SiteControl, startSites } from '@/test/helpers/site'

import { checkSite } from './check-site'

const OPEN_CHAT_ID = 'chat-8'
const EXPIRED_CHAT_ID = 'chat-5'
const EVERY_REQUEST = { requestCount: 999 }

let site: SiteControl

beforeEach(async () => {
  const sites = await startSites()
  registerCleanup(sites.server.close)
  site = sites.site
})

async function runChecks({ role = 'admin', chatId = undefined, status = 'fail' } = {}) {
  const results = await checkSite({ ...(await site.createPairingCode(role)), chatId })
  return results.filter((result) => result.status === status).map(({ title, detail }) => `${title} | ${detail}`)
}

async function runCommand(...options: string[]) {
  const { siteUrl, pairingCode } = await site.createPairingCode('admin')
  const commandArguments = ['--import', 'tsx', 'dev/scripts/check-site.ts', `${siteUrl}/`, pairingCode, ...options]
  return new Promise((resolve) => {
    execFile(process.execPath, commandArguments, (error, output) => resolve({ exitCode: error?.code ?? 0, output }))
  })
}

function readPaths(paths: string[]) {
  return Promise.all(paths.map((path) => site.requestAsAdmin('GET', path)))
}

describe('the stand-in', () => {
  it.each(ROLES)('passes for the role %s', async (role) => {
    expect(await runChecks({ role })).toEqual([])
  })

  it('passes the checks of sending in a chat whose window has expired', async () => {
    expect(await runChecks({ role: 'agent', chatId: EXPIRED_CHAT_ID })).toEqual([])
  })

  it('passes without any chat', async () => {
    await site.resetData({ chatCount: 0 })

    expect(await runChecks()).toEqual([])
  })

  it('passes with only the base contract, and sees no unknown request', async () => {
    await site.limitToBaseContract()

    expect(await runChecks()).toEqual([])
    expect(await site.getUnknownRequests()).toEqual([])
  })

  it('gets a warning for each header that the base contract lacks', async () => {
    await site.limitToBaseContract()

    expect(await runChecks({ status: 'warn' })).toEqual([
      expect.stringContaining('Shopbell-Api'),
      expect.stringContaining('Cache-Control')
    ])
  })

  it('keeps its data without a chat ID', async () => {
    const paths = ['/chats', '/contacts', '/media', '/team', '/saved-replies', '/automations', '/business-profile']
    const expectedData = await readPaths(paths)

    await runChecks()

    expect(await readPaths(paths)).toEqual(expectedData)
  })
})

describe('a faulty site', () => {
  it.each([
    ['a timestamp without an offset', { lastMessageAt: '2026-05-04 09:00:00' }, 'items[0].lastMessageAt'],
    ['a missing field', { revision: undefined }, 'items[0].revision: received nothing'],
    ['a value that the app would replace', { status: 'resolved' }, 'items[0].status: received "resolved"'],
    ['a record that the app would ignore', { lastMessage: { id: 'a' } }, 'items[0].lastMessage.direction'],
    ['a chat outside the filter', { unreadCount: 0 }, 'match the filter unread']
  ])('fails for %s', async (_description, fields, expectedText) => {
    const chat = { ...(await site.getChat('chat-4')), ...fields }
    await site.addFault({ pathSubstring: 'filter=unread', body: { items: [chat] } })

    expect(await runChecks()).toEqual([expect.stringContaining(expectedText)])
  })

  it.each([
    ['a PHP warning', { pathSubstring: '/team', body: 'Warning: x {"items":[]}' }, /GET \/team body.*Send only JSON/],
    ['a redirect', { pathSubstring: '/team', statusCode: 301, headers: { Location: '/team/' } }, /Do not redirect/],
    [
      'a cacheable response',
      { pathSubstring: '/counts', body: {}, headers: { 'Cache-Control': 'max-age=60' } },
      /counts \(200\) Cache-Control/
    ],
    ['a public file', { pathSubstring: '/content', body: {} }, /url status without a token: received 200/],
    [
      'a sync cursor that never advances',
      { pathSubstring: '/changes', body: { cursor: '1', hasMore: true } },
      /Advance the cursor/
    ],
    [
      'an ignored method override',
      { method: 'POST', pathSubstring: '/me/push', statusCode: 404, body: '' },
      /remove method_override/
    ],
    [
      'a token that survives revocation',
      { pathSubstring: '/me/device', statusCode: 204 },
      /GET \/me status: received 200/
    ]
  ])('fails for %s', async (_description, fault, expectedPattern) => {
    await site.addFault({ ...fault, ...EVERY_REQUEST })

    expect(await runChecks()).toContainEqual(expect.stringMatching(expectedPattern))
  })

  it('fails for a cursor that repeats the first page', async () => {
    const body = await site.requestAsAdmin('GET', '/team?limit=2')
    await site.addFault({ pathSubstring: `cursor=${body.nextCursor}`, body })

    expect(await runChecks()).toEqual([expect.stringMatching(/^GET \/team continues.*items\[0\].id/)])
  })

  it("fails for a chat's file in the library", async () => {
    await site.addFault({ pathSubstring: 'source=library', body: await site.requestAsAdmin('GET', '/media') })

    expect(await runChecks()).toEqual([expect.stringContaining('only under source=chats')])
  })

  it('fails for blocked sockets', async () => {
    await site.setSocketBlocked(true)

    expect(await runChecks()).toContainEqual(expect.stringContaining('Accept Socket.IO over WebSocket'))
  })

  it('fails for a repeated message that is stored twice', async () => {
    const [message] = await site.getMessages(OPEN_CHAT_ID)
    for (const id of ['text', 'note', 'repeated-note']) {
      await site.addFault({ method: 'POST', pathSubstring: '/messages', body: { ...message, id } })
    }

    expect(await runChecks({ role: 'agent', chatId: OPEN_CHAT_ID })).toContainEqual(
      expect.stringContaining('Return the stored message, note.')
    )
  })

  it('has the run’s token revoked although /me fails', async () => {
    await site.addFault({ pathSubstring: '/me?', statusCode: 500 })

    expect(await runChecks({ status: 'pass' })).toContainEqual(expect.stringContaining('revokes the token'))
  })
})

describe('the command', () => {
  it('passes every check of --chat on the stand-in', async () => {
    const { exitCode, output } = await runCommand('--chat', OPEN_CHAT_ID)

    expect({ exitCode, failures: output.match(/^FAIL.*/gm) }).toEqual({ exitCode: 0, failures: null })
    expect(output).toContain('PASS  POST /media stores a repeated clientUploadId once')
  })

  it('deletes the files that --chat uploads', async () => {
    const expectedFiles = await readPaths(['/media'])

    await runCommand('--chat', OPEN_CHAT_ID)

    expect(await readPaths(['/media'])).toEqual(expectedFiles)
  })

  it('exits with 1 after a failure', async () => {
    await site.addFault({ pathSubstring: '/pair', statusCode: 410 })

    expect(await runCommand()).toEqual({ exitCode: 1, output: expect.stringMatching(/^FAIL {2}POST \/pair.*Fix:/) })
  })
})
