import { startServices } from '@/test/helpers/services'

import { fetchMessagePage } from './messages.api'

it('rejects a page whose next cursor is the requested one', async () => {
  const { site, getSession } = await startServices()
  await site.addFault({ pathSubstring: '/messages', body: { items: [], nextCursor: 'older' } })

  const request = fetchMessagePage(getSession().client, 'chat-1', { cursor: 'older' })

  await expect(request).rejects.toMatchObject({ kind: 'invalid_response' })
})
