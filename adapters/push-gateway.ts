import type { AccountClient } from '@/lib/network/account-client'

import type { PushPayload, PushScope } from './push.schema'

/** `delayed` means that pushes arrive by polling, because the socket cannot connect. */
export type PushStatus = 'connecting' | 'working' | 'delayed' | 'failed'

export interface PushAccount {
  id: string
  label: string
  scope: PushScope
  /** Delivery stops when the client is disposed. */
  client: AccountClient
  onStatusChange(status: PushStatus): void
}

/** `missed` pushes were fetched afterwards, so their chats may have been read since. */
export type PushSource = 'live' | 'missed'

/** `pushes` are oldest first. */
export type PushHandler = (pushes: PushPayload[], source: PushSource) => Promise<void>

/** Delivers pushes from each account's own site. A push may be delivered more than once. */
export interface PushGateway {
  /** Creates or updates the registration. Resolves once the pushes missed since the last call have been handled. */
  register(account: PushAccount): Promise<void>
  unregister(account: Pick<PushAccount, 'id' | 'client'>): Promise<void>
  /** Returns a function that removes `handler`. */
  onReceive(handler: PushHandler): () => void
}
