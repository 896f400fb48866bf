import { createId } from '@/lib/id'

import type { Account, PairingResult } from '../schemas/account.schema'
import { createUniqueLabel, isLabelVisible } from './account-label'

/** Accounts are unique by `siteUrl` and `userId`, so pairing a known one again keeps its ID and label. */
export function createPairedAccount(siteUrl: string, pairing: PairingResult, accounts: Account[]): Account {
  const { userId, role, siteName, siteProfile } = pairing
  const knownAccount = accounts.find((account) => account.siteUrl === siteUrl && account.userId === userId)
  const name = siteName && isLabelVisible(siteName) ? siteName.trim() : new URL(siteUrl).host
  return {
    id: knownAccount?.id ?? createId(),
    label: knownAccount?.label ?? createUniqueLabel(name, accounts),
    addedAt: knownAccount?.addedAt ?? new Date().toISOString(),
    siteUrl,
    userId,
    role,
    siteProfile,
    status: 'connected',
    pushRegistered: false
  }
}
