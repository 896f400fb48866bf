import { useStore } from 'zustand'

import { localeStore } from '@/i18n/i18n'

/** For what the layout engine does not mirror: transforms, gesture directions and drawings. */
export function useIsRtl(): boolean {
  return useStore(localeStore, (state) => state.isRtl)
}
