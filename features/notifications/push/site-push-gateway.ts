import type { PushAccount, PushGateway, PushHandler, PushSource } from '@/adapters/push-gateway'
import type { PushPayload } from '@/adapters/push.schema'
import type { AccountClient } from '@/lib/network/account-client'

import { deletePushRegistration, putPushRegistration } from '../api/push.api'
import { createPushConnection, deletePushCursor, type PushConnection } from './push-connection'

/** The production gateway. It connects to each account's site directly, with no push vendor in between. */
export function createSitePushGateway(): PushGateway {
  const handlers = new Set<PushHandler>()
  const connections = new Map<AccountClient, PushConnection>()

  async function dispatchPushes(pushes: PushPayload[], source: PushSource): Promise<void> {
    await Promise.all([...handlers].map((handlePushes) => handlePushes(pushes, source)))
  }

  function closeConnection(client: AccountClient): void {
    connections.get(client)?.close()
    connections.delete(client)
  }

  function addConnection(account: PushAccount): PushConnection {
    const connection = createPushConnection(account, dispatchPushes)
    connections.set(account.client, connection)
    account.client.signal.addEventListener('abort', () => closeConnection(account.client))
    return connection
  }

  return {
    async register(account) {
      const { id, label, scope, client } = account
      await putPushRegistration(client, { accountId: id, accountLabel: label, scope })
      const connection = connections.get(client) ?? addConnection(account)
      await connection.openSocket()
      await connection.pullMissedPushes()
    },
    async unregister({ client }) {
      closeConnection(client)
      await deletePushCursor(client)
      await deletePushRegistration(client)
    },
    onReceive(handler) {
      handlers.add(handler)
      return () => void handlers.delete(handler)
    }
  }
}
