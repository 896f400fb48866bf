import { useStore } from 'zustand'

import { useAccountClient } from '@/context/account-client-context'

/** Returns the site's clock minus the device's. Reply windows use it, so a wrong device clock cannot close them. */
export function useClockOffsetMs(): number {
  return useStore(useAccountClient().siteClock.offsetMs)
}
