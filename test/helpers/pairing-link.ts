import type { PairingRequest } from '@/features/accounts/schemas/account.schema'

export function createPairingLink({ siteUrl, pairingCode }: PairingRequest) {
  return `shopbell://pair?${new URLSearchParams({ siteUrl, pairingCode })}`
}
