import { usePaneWidthDp } from '@/context/pane-context'

const MAX_WIDTH_DP = 280
/** A bubble takes at most 80% of a row, and a row has side padding. */
const MAX_PANE_FRACTION = 0.73

/** Returns the width of an album, an order or a form. */
export function useWideContentWidth(): number {
  return Math.min(MAX_WIDTH_DP, Math.floor(usePaneWidthDp() * MAX_PANE_FRACTION))
}
