import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants'

const listeners = new Set<() => void>()
let tickTimer: ReturnType<typeof setTimeout> | undefined
let clockTimeMs = Date.now()

/** Returns the time to within a second. React requires consecutive reads of a store to be equal. */
export function getClockTimeMs(): number {
  if (Math.abs(Date.now() - clockTimeMs) >= millisecondsInSecond) clockTimeMs = Date.now()
  return clockTimeMs
}

export function tickClock(): void {
  clockTimeMs = Date.now()
  listeners.forEach((listener) => listener())
  scheduleTick()
}

function scheduleTick(): void {
  clearTimeout(tickTimer)
  if (listeners.size > 0) tickTimer = setTimeout(tickClock, millisecondsInMinute - (Date.now() % millisecondsInMinute))
}

/** Calls `listener` at the start of every minute. All listeners share one timer. */
export function subscribeToClock(listener: () => void): () => void {
  listeners.add(listener)
  if (listeners.size === 1) scheduleTick()
  return () => {
    listeners.delete(listener)
    if (listeners.size === 0) clearTimeout(tickTimer)
  }
}
