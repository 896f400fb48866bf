import { useSyncExternalStore } from 'react'

import { getClockTimeMs, subscribeToClock } from '@/lib/time/clock'

/** Derives a value from the current time, and renders again only when a minute tick changes that value. */
export function useClock<Value extends string | number | boolean | null>(selectValue: (nowMs: number) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(getClockTimeMs()))
}
