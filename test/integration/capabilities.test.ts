import { InfiniteQueryObserver } from '@tanstack/react-query'
import * as z from 'zod'

import { fetchTeam, patchAvailability } from '@/features/accounts/api/accounts.api'
import {
  createAutomation,
  deleteAutomation,
  fetchAutomations,
  updateAutomation
} from '@/features/automations/api/automations.api'
import { fetchBusinessProfile, saveBusinessProfile } from '@/features/business-profile/api/business-profile.api'
import { businessProfileInputSchema } from '@/features/business-profile/schemas/business-profile.schema'
import { getChatContentOptions, getChatMatchOptions } from '@/features/chat-search/queries/options'
import { fetchChatPage, markChatRead, markChatUnread, patchChat, startChat } from '@/features/chats/api/chats.api'
import { fetchWorkload } from '@/features/chats/api/workload.api'
import { createContact, updateContact } from '@/features/contacts/api/contacts.api'
import { getContactListOptions } from '@/features/contacts/queries/options'
import { contactPatchSchema } from '@/features/contacts/schemas/contact.schema'
import { fetchInsights } from '@/features/insights/api/insights.api'
import { deleteMedia, fetchMediaPage } from '@/features/media/api/media.api'
import { fetchMissedPushes, putPushRegistration, requestTestPush } from '@/features/notifications/api/push.api'
import { createSavedReply, deleteSavedReply, updateSavedReply } from '@/features/saved-replies/api/saved-replies.api'
import { fetchSearchResults } from '@/features/search/api/search.api'
import { fetchApprovedTemplates } from '@/features/templates/api/templates.api'
import { BASE_SITE_PROFILE, CAPABILITIES } from '@/lib/network/site-profile'

import { startServices } from '../helpers/services'
import { waitUntil } from '../helpers/wait-until'
import { CHAT_ID, getSentBodies, sendFile, startWithOpenChat } from './helpers'

describe('the site’s capabilities', () => {
  it('are known as soon as the account is paired', async () => {
    const { getAccounts } = await startServices()

    expect(getAccounts()[0].siteProfile).toMatchObject({ hasApiHeader: true, capabilities: CAPABILITIES })
  })

  it('keep their latest value after a restart offline', async () => {
    const app = await startServices()
    await app.site.setCapabilities(['mentions'])
    await app.getSession().sync.synchronize()
    app.adapters.connectivity.setOnline(false)

    await app.restartServices()

    expect(CAPABILITIES.filter(app.getSession().client.hasCapability)).toEqual(['mentions'])
  })
})

describe('a site with media_sources', () => {
  it('stores an attachment with its chat and not in the library', async () => {
    const { app, site } = await startWithOpenChat()

    await sendFile(app, 'receipt.pdf')
    await waitUntil(async () => expect(await getSentBodies(site)).toHaveLength(1))

    const { items } = await fetchMediaPage(app.getSession().client, { source: 'chats', type: 'file', cursor: null })
    expect(items[0]).toMatchObject({ fileName: 'receipt.pdf', chatId: CHAT_ID, contactName: 'José Álvarez' })
  })
})

describe.each([
  ['availability', (client) => patchAvailability(client, { isAway: true, awayUntil: null })],
  ['workload', (client) => fetchWorkload(client)],
  ['workload', (client) => fetchChatPage(client, { filter: 'open', assigneeId: 'agent' })]
])('a request of the capability %s', (_capability, sendRequest) => {
  it('succeeds on a site that declares it', async () => {
    const { getSession } = await startServices()

    await expect(sendRequest(getSession().client)).resolves.toBeDefined()
  })

  it('is unknown to a site that does not', async () => {
    const { getSession } = await startServices({ prepare: ({ site }) => site.setCapabilities([]) })

    await expect(sendRequest(getSession().client)).rejects.toMatchObject({ kind: 'not_found' })
  })
})

describe('a site with only the base contract', () => {
  async function startWithBaseSite() {
    const context = await startWithOpenChat({ prepare: ({ site }) => site.limitToBaseContract() })
    return { ...context, client: context.app.getSession().client }
  }

  /** A feature that sends a new request, parameter or field adds the action that would send it. */
  const ACTIONS = {
    async 'sends messages'({ app, site, chat }) {
      await chat.sendText('Your order is ready')
      await sendFile(app, 'invoice.pdf')
      await waitUntil(async () => expect(await getSentBodies(site)).toHaveLength(2))
    },
    async 'sends a note that was queued with a mention'({ app, site }) {
      const content = { type: 'note', body: '@Sam Ortiz', mentionedUserIds: ['agent'] }
      await app.getSession().outbox.enqueueMessages(CHAT_ID, [{ content }])
      await waitUntil(async () => expect(await getSentBodies(site)).toHaveLength(1))
    },
    async 'triages a chat'({ client }) {
      const { lastMessage } = await patchChat(client, CHAT_ID, { status: 'closed', assigneeId: 'agent' })
      await markChatRead(client, CHAT_ID, lastMessage.id)
      await markChatUnread(client, CHAT_ID)
    },
    async 'edits contacts'({ client }) {
      await client.queryClient.fetchInfiniteQuery(getContactListOptions(client))
      const { id } = await createContact(client, { name: 'Ada', phone: '+14155550199' })
      await updateContact(client, id, { name: 'Ada King' })
      await startChat(client, id)
    },
    async 'renames a contact without sending its note or its block'({ client }) {
      await updateContact(client, 'contact-1', contactPatchSchema.parse({ name: 'Maya King' }))
    },
    async 'searches a chat and lists its files'({ app, client }) {
      const { messageStore, chatCache } = app.getSession()
      const source = { client, messageStore, isStoredOnly: false }
      const unsubscribers = [
        getChatMatchOptions(source, chatCache.getChat(CHAT_ID), 'order'),
        getChatContentOptions(source, CHAT_ID, 'files')
      ].map((options) => new InfiniteQueryObserver(client.queryClient, options).subscribe(() => {}))
      await waitUntil(() => expect(client.queryClient.isFetching()).toBe(0))
      unsubscribers.forEach((unsubscribe) => unsubscribe())
    },
    async 'uses the media library'({ app, client }) {
      const { items } = await fetchMediaPage(client, { type: 'file', cursor: null })
      await app.getSession().files.getFileUri(items[0])
      await deleteMedia(client, items[0].id)
    },
    async 'edits saved replies'({ client }) {
      const { id } = await createSavedReply(client, { shortcut: 'bye', text: 'Goodbye' })
      await updateSavedReply(client, id, { shortcut: 'bye', text: 'See you' })
      await deleteSavedReply(client, id)
    },
    async 'edits automations'({ client }) {
      const [{ id, ...rule }] = await fetchAutomations(client)
      await createAutomation(client, rule)
      await updateAutomation(client, id, { enabled: false })
      await deleteAutomation(client, id)
    },
    async 'saves the business profile'({ client }) {
      await saveBusinessProfile(client, businessProfileInputSchema.parse(await fetchBusinessProfile(client)))
    },
    async 'registers for pushes'({ client }) {
      await putPushRegistration(client, { accountId: client.accountId, accountLabel: 'Shop', scope: 'all' })
      await requestTestPush(client)
      await fetchMissedPushes(client, null)
    },
    searches: ({ client }) => fetchSearchResults(client, { query: 'order', kind: 'messages' }),
    'loads the team, templates and insights': ({ client }) =>
      Promise.all([fetchTeam(client), fetchApprovedTemplates(client), fetchInsights(client, 7)]),
    'removes the account': ({ app, client }) => app.getServices().accountActions.removeAccount(client.accountId)
  }

  it.each(Object.entries(ACTIONS))('sees no unknown request when the app %s', async (_description, runAction) => {
    const context = await startWithBaseSite()

    await runAction(context)

    expect(await context.site.getUnknownRequests()).toEqual([])
  })

  it('declares nothing', async () => {
    const { client } = await startWithBaseSite()

    expect(client.siteProfile.getState()).toEqual(BASE_SITE_PROFILE)
  })

  it.each([
    [{ path: '/team/workload' }, 'GET /team/workload: unknown path'],
    [{ path: '/chats', params: { assigneeId: 'agent' } }, 'GET /chats: unknown field assigneeId'],
    [
      { method: 'PATCH', path: '/contacts/contact-1', body: { note: '' } },
      'PATCH /contacts/contact-1: unknown field note'
    ]
  ])('records the unknown request %j', async (request, expectedDescription) => {
    const { client, site } = await startWithBaseSite()

    await Promise.allSettled([client.request({ ...request, schema: z.unknown() })])

    expect(await site.getUnknownRequests()).toContain(expectedDescription)
  })
})
