import { addHours } from 'date-fns/addHours'
import { millisecondsInHour } from 'date-fns/constants'

import { registerCleanup } from '../helpers/cleanup'
import { startSites } from '../helpers/site'
import { waitUntil } from '../helpers/wait-until'
import { CHAT_ID } from './helpers'

async function startWithAdminPushes() {
  const { server, site } = await startSites()
  registerCleanup(server.close)
  await site.requestAsAdmin('PUT', '/me/push', { accountId: 'tablet', accountLabel: 'Florist', scope: 'mine' })
  const { cursor } = await site.requestAsAdmin('GET', '/me/pushes')

  async function getFollowUpPushes() {
    const { items } = await site.requestAsAdmin('GET', `/me/pushes?cursor=${cursor}`)
    return items.filter(({ kind, chatId }) => kind === 'follow_up' && chatId === CHAT_ID)
  }
  return { site, getFollowUpPushes }
}

describe('the site', () => {
  it('reports that a follow-up was set after the customer’s last message', async () => {
    const { site } = await startWithAdminPushes()

    const chat = await site.requestAsAdmin('PATCH', `/chats/${CHAT_ID}`, { followUpAt: addHours(Date.now(), 1) })

    expect(Date.parse(chat.followUpSetAt)).toBeGreaterThan(Date.parse(chat.lastInboundAt))
  })

  it('notifies the assignee when a follow-up becomes due', async () => {
    const { site, getFollowUpPushes } = await startWithAdminPushes()

    await site.updateChat(CHAT_ID, { assigneeId: 'admin', followUpAt: new Date(Date.now() + 300).toISOString() })

    await waitUntil(async () => expect(await getFollowUpPushes()).toMatchObject([{ title: 'José Álvarez' }]))
  })

  it.each([
    [1, 'their own', { assigneeId: 'admin' }],
    [0, 'a teammate’s', { assigneeId: 'agent' }],
    [0, 'a cleared', { assigneeId: 'admin', followUpAt: null }]
  ])('sends a user %i push for %s follow-up', async (expectedCount, _description, changes) => {
    const { site, getFollowUpPushes } = await startWithAdminPushes()
    await site.updateChat(CHAT_ID, { followUpAt: addHours(Date.now(), 1).toISOString() })
    await site.updateChat(CHAT_ID, changes)

    await site.sendControl('clock-offsets', { offsetMs: 2 * millisecondsInHour })
    await site.sendControl('clock-offsets', { offsetMs: 3 * millisecondsInHour })

    expect(await getFollowUpPushes()).toHaveLength(expectedCount)
  })
})
