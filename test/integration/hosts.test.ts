import axios from 'axios'

import { MAX_PAUSE_MS } from '@/features/accounts/store/account-pause'
import { fetchChat, patchChat } from '@/features/chats/api/chats.api'

import { FIREWALL_FAULT, MEMBERS_ONLY_FAULT } from '../helpers/host-faults'
import { startServices } from '../helpers/services'
import { waitUntil } from '../helpers/wait-until'
import { CHAT_ID, findStoredKeys, getSentBodies, startWithOpenChat } from './helpers'

const forwardRequest = axios.getAdapter('http')

/** Starts without an account. Every request passes through `adapter`, which acts as the host. */
function startBehindHost(adapter) {
  return startServices({ role: null, config: { httpOptions: { adapter } } })
}

function createPageCache(getKey) {
  const responsesByKey = new Map()
  return async (request) => {
    if (request.method !== 'get') return forwardRequest(request)
    const key = getKey(request)
    if (!responsesByKey.has(key)) responsesByKey.set(key, await forwardRequest(request))
    return { ...responsesByKey.get(key) }
  }
}

async function startPaused() {
  const context = await startWithOpenChat()
  await context.site.addFault(MEMBERS_ONLY_FAULT)
  await context.chat.sendText('Refund sent')
  await waitUntil(() => expect(context.app.getAccounts()[0].pausedAt).toBeDefined())
  return context
}

describe('a members-only plugin that answers 401', () => {
  it('deletes nothing', async () => {
    const { app, secureStorage } = await startPaused()

    expect(await findStoredKeys(app, 'Refund sent')).not.toEqual([])
    expect(await findStoredKeys(app, 'Maya Collins')).not.toEqual([])
    expect(secureStorage.values.size).toBe(1)
  })

  it('pauses the account on a full disk', async () => {
    const { site, adapters, getSession, getAccounts } = await startServices()
    adapters.keyValueStorage.capacity = 0
    await site.addFault(MEMBERS_ONLY_FAULT)

    await Promise.allSettled([getSession().client.confirmAuthorization()])

    await waitUntil(() => expect(getAccounts()[0].pausedAt).toBeDefined())
  })

  it('resumes the account on a full disk', async () => {
    const { app, site, keyValueStorage } = await startPaused()
    keyValueStorage.capacity = 0

    await site.removeFaults()

    await waitUntil(() => expect(app.getAccounts()[0].pausedAt).toBeUndefined())
  })

  it('keeps the account paused after a restart', async () => {
    const { app } = await startPaused()
    const [{ pausedAt }] = app.getAccounts()

    await app.restartServices()

    await expect(app.getSession().client.confirmAuthorization()).rejects.toMatchObject({ kind: 'host_unauthorized' })
    expect(app.getAccounts()).toMatchObject([{ status: 'connected', pausedAt }])
  })

  it('resumes the account and its queue once the plugin answers', async () => {
    const { app, site } = await startPaused()

    await site.removeFaults()

    await waitUntil(() => expect(app.getAccounts()[0].pausedAt).toBeUndefined())
    await waitUntil(async () => expect(await getSentBodies(site)).toEqual(['Refund sent']))
  })

  it('resumes the account when the plugin itself answers with an error', async () => {
    const { app, site } = await startPaused()
    app.adapters.connectivity.setOnline(false)
    await site.removeFaults()
    await site.addFault({ statusCode: 500, requestCount: 1000 })

    app.adapters.connectivity.setOnline(true)

    await waitUntil(() => expect(app.getAccounts()[0].pausedAt).toBeUndefined())
  })

  it('revokes the account after 24 hours', async () => {
    const { app } = await startPaused()
    const pausedAt = new Date(Date.now() - MAX_PAUSE_MS).toISOString()
    await app.getServices().accountStore.updateAccount(app.getAccounts()[0].id, { pausedAt })

    await app.restartServices()

    await waitUntil(() => expect(app.getAccounts()).toMatchObject([{ status: 'revoked' }]))
  })

  it('revokes a paused account at the plugin’s own 401', async () => {
    const { app, site } = await startPaused()

    await site.revokeUser('admin')
    await site.removeFaults()

    await waitUntil(() => expect(app.getAccounts()).toMatchObject([{ status: 'revoked' }]))
  })

  it('does not pause the account while /me succeeds', async () => {
    const { site, getSession, getAccounts } = await startServices()
    await site.addFault({ ...MEMBERS_ONLY_FAULT, pathSubstring: `/chats/${CHAT_ID}` })

    await expect(fetchChat(getSession().client, CHAT_ID)).rejects.toMatchObject({ kind: 'host_unauthorized' })

    expect(getAccounts()[0].pausedAt).toBeUndefined()
  })

  it('revokes the account at once if the plugin sets no header', async () => {
    const { site, getSession, getAccounts } = await startServices({ prepare: ({ site }) => site.limitToBaseContract() })
    const { client } = getSession()
    await site.addFault(MEMBERS_ONLY_FAULT)

    await Promise.allSettled([client.confirmAuthorization()])

    await waitUntil(() => expect(getAccounts()).toMatchObject([{ status: 'revoked' }]))
  })
})

describe('a page cache keyed by URL', () => {
  it('serves no stale chat', async () => {
    const { site, pairAccount, getSession } = await startBehindHost(createPageCache(axios.getUri))
    await pairAccount(site, 'admin')
    await fetchChat(getSession().client, CHAT_ID)

    await site.updateChat(CHAT_ID, { status: 'closed' })

    expect(await fetchChat(getSession().client, CHAT_ID)).toMatchObject({ status: 'closed' })
  })

  it('does not serve the Admin’s chat to Support', async () => {
    const { site, pairAccount, getSession } = await startBehindHost(createPageCache(axios.getUri))
    await pairAccount(site, 'admin')
    await fetchChat(getSession().client, 'chat-1')

    await pairAccount(site, 'support')

    await expect(fetchChat(getSession().client, 'chat-1')).rejects.toMatchObject({ kind: 'forbidden' })
  })
})

describe('a page cache that ignores the query string', () => {
  it('fails the pairing of a second user', async () => {
    const { site, pairAccount } = await startBehindHost(createPageCache(({ url }) => url))
    await pairAccount(site, 'admin')

    await expect(pairAccount(site, 'support')).rejects.toMatchObject({ reason: 'other_user' })
  })

  it('fails every read while /me describes another user', async () => {
    const { site, getSession, getAccounts } = await startServices({ role: 'support' })
    const body = { userId: 'admin', name: 'Nora Bennett', role: 'admin' }
    await site.addFault({ pathSubstring: '/me?', body, requestCount: 100 })

    await Promise.allSettled([getSession().sync.synchronize()])

    await expect(fetchChat(getSession().client, CHAT_ID)).rejects.toMatchObject({ defect: { type: 'other_user' } })
    expect(getAccounts()).toMatchObject([{ role: 'support' }])
  })
})

describe('a firewall that blocks PUT, PATCH and DELETE', () => {
  function blockMethods({ site }) {
    return Promise.all(['PUT', 'PATCH', 'DELETE'].map((method) => site.addFault({ ...FIREWALL_FAULT, method })))
  }

  it('does not prevent closing a chat', async () => {
    const { getSession } = await startServices({ prepare: blockMethods })

    expect(await patchChat(getSession().client, CHAT_ID, { status: 'closed' })).toMatchObject({ status: 'closed' })
  })

  it('does not prevent revoking a removed account’s token', async () => {
    const { getServices, getAccounts } = await startServices({ prepare: blockMethods })

    expect(await getServices().accountActions.removeAccount(getAccounts()[0].id)).toEqual({ isRevokedOnSite: true })
  })

  it('causes a host_refused error on a site without method_override', async () => {
    const { site, getSession } = await startServices({ prepare: ({ site }) => site.limitToBaseContract() })
    await blockMethods({ site })

    await expect(patchChat(getSession().client, CHAT_ID, { status: 'closed' })).rejects.toMatchObject({
      kind: 'host_refused'
    })
  })
})

it('keeps a chat for which another plugin answers 403 with its own JSON', async () => {
  const { app, site } = await startWithOpenChat()
  const { chatCache } = app.getSession()
  await site.addFault({ ...MEMBERS_ONLY_FAULT, statusCode: 403 })

  await expect(chatCache.loadChat(CHAT_ID)).rejects.toMatchObject({ kind: 'host_refused' })

  expect(chatCache.getChat(CHAT_ID)).toBeDefined()
})

describe('pairing', () => {
  it('names a host that removes Authorization, and adds no account', async () => {
    const { site, pairAccount, getAccounts } = await startBehindHost((request) => {
      request.headers.delete('Authorization')
      return forwardRequest(request)
    })

    await expect(pairAccount(site, 'admin')).rejects.toMatchObject({ reason: 'authorization_removed' })
    expect(getAccounts()).toEqual([])
  })

  it.each([
    ['host_refused', { ...FIREWALL_FAULT, pathSubstring: '/pair' }],
    ['host_refused', { ...MEMBERS_ONLY_FAULT, pathSubstring: '/pair' }],
    ['host_refused', { ...MEMBERS_ONLY_FAULT, pathSubstring: '/me' }],
    ['extra_text', { pathSubstring: '/pair', body: '<b>Deprecated</b>: strlen() {"deviceToken":"1"}' }],
    ['invalid_field', { pathSubstring: '/pair', body: { token: '1' } }]
  ])('fails as %s for the fault %j', async (reason, fault) => {
    const { site, pairAccount } = await startServices({ role: null })
    await site.addFault(fault)

    await expect(pairAccount(site, 'admin')).rejects.toMatchObject({ reason })
  })

  it('succeeds if the site restarts after it has accepted the code', async () => {
    const { site, pairAccount } = await startServices({ role: null })
    await site.addFault({ pathSubstring: '/me', statusCode: 502, body: 'Bad Gateway' })

    expect(await pairAccount(site, 'admin')).toMatchObject({ siteProfile: { hasApiHeader: true } })
  })

  it.each([
    ['ignores', undefined],
    ['compares', ({ site }) => site.limitToBaseContract()]
  ])('accepts a code in lower case on a site that %s letter case', async (_behavior, prepare) => {
    const { site, getServices } = await startServices({ role: null, prepare })
    const { siteUrl, pairingCode } = await site.createPairingCode('agent')

    const account = await getServices().accountActions.pairAccount({ siteUrl, pairingCode: pairingCode.toLowerCase() })

    expect(account).toMatchObject({ role: 'agent' })
  })
})
