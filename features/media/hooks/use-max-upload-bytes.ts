import { useStore } from 'zustand'

import { useAccountClient } from '@/context/account-client-context'

/** Returns the upload limit of the active account's site; null if it declares none. */
export function useMaxUploadBytes(): number | null {
  return useStore(useAccountClient().siteProfile, (profile) => profile.maxUploadBytes)
}
