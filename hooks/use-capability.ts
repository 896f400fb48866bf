import { useStore } from 'zustand'

import { useAccountClient } from '@/context/account-client-context'
import type { Capability } from '@/lib/network/site-profile'

/** Whether the active account's site has declared `capability`. The answer is stored, so it also holds offline. */
export function useCapability(capability: Capability): boolean {
  return useStore(useAccountClient().siteProfile, (profile) => profile.capabilities.includes(capability))
}
