import type { PushAccount, PushGateway, PushHandler } from '@/adapters/push-gateway'
import type { PushPayload } from '@/adapters/push.schema'

interface FakePushGateway extends PushGateway {
  /** By account ID. */
  registeredAccounts: Map<string, PushAccount>
  /** Resolves once every handler has finished. */
  emitPush(push: PushPayload): Promise<void>
}

export function createFakePushGateway(): FakePushGateway {
  const handlers = new Set<PushHandler>()
  const registeredAccounts = new Map<string, PushAccount>()

  return {
    registeredAccounts,
    async register(account) {
      registeredAccounts.set(account.id, account)
      account.onStatusChange('working')
    },
    async unregister(account) {
      registeredAccounts.delete(account.id)
    },
    onReceive(handler) {
      handlers.add(handler)
      return () => void handlers.delete(handler)
    },
    async emitPush(push) {
      await Promise.all([...handlers].map((handlePushes) => handlePushes([push], 'live')))
    }
  }
}
