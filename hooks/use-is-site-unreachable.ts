import { useStore } from 'zustand'

import { useAccountClient } from '@/context/account-client-context'

/** Whether the active account's site does not answer although the device is online. */
export function useIsSiteUnreachable(): boolean {
  return useStore(useAccountClient().siteState, (state) => state.isUnreachable)
}
