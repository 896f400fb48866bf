import * as z from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { AccountStorage } from '../storage/account-storage'

const RECORD_ID = 'offset-ms'
/** The `Date` header has a resolution of one second and arrives late, so smaller changes of the offset are noise. */
const TOLERANCE_MS = 5000

export interface SiteClock {
  /** The site's clock minus the device's clock. It is stored, so it also holds for a start without a network. */
  offsetMs: StoreApi<number>
  restore(): Promise<void>
  /** Ignores an empty or invalid `dateHeader`. */
  applyDateHeader(dateHeader: string): void
}

export function createSiteClock(storage: AccountStorage): SiteClock {
  const records = storage.openCache('clock', z.number())
  const offsetMs = createStore(() => 0)

  function storeOffset(): void {
    records.write(RECORD_ID, offsetMs.getState())
  }

  storage.onCacheDeleted(storeOffset)

  return {
    offsetMs,
    restore: async () => offsetMs.setState((await records.read(RECORD_ID)) ?? 0),
    applyDateHeader(dateHeader) {
      const measuredOffsetMs = Date.parse(dateHeader) - Date.now()
      const hasChanged = Math.abs(measuredOffsetMs - offsetMs.getState()) > TOLERANCE_MS
      if (!hasChanged) return
      offsetMs.setState(measuredOffsetMs)
      storeOffset()
    }
  }
}
