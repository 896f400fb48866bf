import { createId } from '@/lib/id'

import type { Account, PairingResponse } from '../schemas/account.schema'

/** Accounts are unique by `siteUrl` and `userId`, so pairing a known one again keeps its ID and label. */
export function createPairedAccount(siteUrl: string, response: PairingResponse, accounts: Account[]): Account {
  const { userId, role, siteName } = response
  const knownAccount = accounts.find((account) => account.siteUrl === siteUrl && account.userId === userId)
  return {
    id: knownAccount?.id ?? createId(),
    label: knownAccount?.label ?? (siteName?.trim() || new URL(siteUrl).host),
    addedAt: knownAccount?.addedAt ?? new Date().toISOString(),
    siteUrl,
    userId,
    role,
    status: 'connected',
    pushRegistered: false
  }
}
