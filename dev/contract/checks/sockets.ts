import { randomUUID } from 'node:crypto'

import { pushPayloadSchema } from '@/adapters/push.schema'

import { NAMESPACES } from '../../site/services/socket-events'
import { assertRule } from '../assertions'
import type { Check, CheckGroup } from '../check'
import { parseStrictly } from '../contract-client'
import { captureEvent, connectSocket } from '../site-socket'

const NAMESPACE_CHECKS = NAMESPACES.map((namespace): Check => ({
  title: `Socket.IO ${namespace} accepts the token and refuses another`,
  async run({ client: { siteUrl, token } }) {
    const socket = await connectSocket({ siteUrl, token, namespace })
    socket.close()
    const [result] = await Promise.allSettled([connectSocket({ siteUrl, token: randomUUID(), namespace })])
    if (result.status === 'fulfilled') result.value.close()
    assertRule(result.status === 'rejected', {
      field: 'auth.token',
      received: 'a connection for an unknown token',
      fix: "Refuse it in the namespace's middleware."
    })
  }
}))

export const SOCKET_CHECKS: CheckGroup = {
  checks: [
    ...NAMESPACE_CHECKS,
    {
      title: 'POST /me/pushes/test emits a push to the registered device',
      async run({ client }) {
        const accountId = randomUUID()
        await client.fetchBody('PUT /me/push', { body: { accountId, accountLabel: 'Site check', scope: 'mine' } })
        const sendRequest = (): Promise<unknown> => client.fetchBody('POST /me/pushes/test')
        const push = await captureEvent({
          ...client,
          namespace: '/push',
          event: 'push',
          marker: accountId,
          sendRequest
        })
        parseStrictly(pushPayloadSchema, push, 'push')
        await client.fetchBody('DELETE /me/push')
      }
    }
  ]
}
