import { useStore } from 'zustand'

import type { Formatter } from '@/i18n/formatter'
import { localeStore } from '@/i18n/i18n'

/** Formats dates, durations, numbers and sizes in the app's language, with the device's region and clock. */
export function useFormatter(): Formatter {
  return useStore(localeStore, (state) => state.formatter)
}
