import { millisecondsInMinute } from 'date-fns/constants'
import { startOfMinute } from 'date-fns/startOfMinute'
import { useEffect } from 'react'

import { useClock } from '@/hooks/use-clock'
import { useClockOffsetMs } from '@/hooks/use-clock-offset'
import { tickClock } from '@/lib/time/clock'

import { getRemainingWindowMs, getReplyWindowState, type ReplyWindowState } from '../utils/reply-window'

/** Covers a timer that fires slightly early. */
const EXPIRY_MARGIN_MS = 50

export interface ReplyWindow {
  state: ReplyWindowState
  /** Rounded down, but at least 1 until the window expires. */
  remainingMinutes: number
}

/** Returns the site's time. The caller renders again once a minute. */
export function useSiteTimeMs(): number {
  return useClock((nowMs) => startOfMinute(nowMs).getTime()) + useClockOffsetMs()
}

function useReplyWindowState(lastInboundAt: string | null): ReplyWindowState {
  const clockOffsetMs = useClockOffsetMs()
  const state = useClock((nowMs) => getReplyWindowState(getRemainingWindowMs(lastInboundAt, nowMs + clockOffsetMs)))

  // A window ends between two minute ticks.
  useEffect(() => {
    if (state !== 'expiring') return
    const timer = setTimeout(
      tickClock,
      getRemainingWindowMs(lastInboundAt, Date.now() + clockOffsetMs) + EXPIRY_MARGIN_MS
    )
    return () => clearTimeout(timer)
  }, [state, lastInboundAt, clockOffsetMs])

  return state
}

export function useReplyWindow(lastInboundAt: string | null): ReplyWindow {
  const clockOffsetMs = useClockOffsetMs()
  const state = useReplyWindowState(lastInboundAt)
  const wholeMinutes = useClock((nowMs) =>
    Math.floor(getRemainingWindowMs(lastInboundAt, nowMs + clockOffsetMs) / millisecondsInMinute)
  )
  return { state, remainingMinutes: state === 'expired' ? 0 : Math.max(1, wholeMinutes) }
}

/** Unlike `useReplyWindow`, does not render again every minute. */
export function useIsWindowExpired(lastInboundAt: string | null): boolean {
  return useReplyWindowState(lastInboundAt) === 'expired'
}
