import { createId } from '@/lib/id'

import type { Account, PairingResult } from '../schemas/account.schema'

/** Notifications name their account, so a label that is taken gets a number: "Bakery (2)". */
function createUniqueLabel(name: string, accounts: Account[]): string {
  const takenLabels = new Set(accounts.map(({ label }) => label))
  let label = name
  for (let suffix = 2; takenLabels.has(label); suffix += 1) label = `${name} (${suffix})`
  return label
}

/** Accounts are unique by `siteUrl` and `userId`, so pairing a known one again keeps its ID and label. */
export function createPairedAccount(siteUrl: string, pairing: PairingResult, accounts: Account[]): Account {
  const { userId, role, siteName, siteProfile } = pairing
  const knownAccount = accounts.find((account) => account.siteUrl === siteUrl && account.userId === userId)
  return {
    id: knownAccount?.id ?? createId(),
    label: knownAccount?.label ?? createUniqueLabel(siteName?.trim() || new URL(siteUrl).host, accounts),
    addedAt: knownAccount?.addedAt ?? new Date().toISOString(),
    siteUrl,
    userId,
    role,
    siteProfile,
    status: 'connected',
    pushRegistered: false
  }
}
