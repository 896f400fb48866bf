import { createContext, useContext } from 'react'
import { useWindowDimensions } from 'react-native'

import { MAX_CONTENT_WIDTH_DP } from '@/constants/layout'

const MIN_REGULAR_WIDTH_DP = 360
/** At font scale 1. A pane of 390 dp falls below it above font scale 1.5. */
const MIN_TEXT_WIDTH_DP = 260

/** Null outside the navigator's panes, such as in a sheet. */
export const PaneWidthContext = createContext<number | null>(null)

/** The ID of the chat that is open beside the list; null if there is none, and always in a narrow window. */
export const AdjacentChatIdContext = createContext<string | null>(null)

/** Returns the width of the caller's pane, or of the window if the caller is not in a pane. */
export function usePaneWidthDp(): number {
  const { width } = useWindowDimensions()
  return useContext(PaneWidthContext) ?? width
}

/** Returns the width of the centred content of a screen or a sheet. */
export function useContentWidthDp(): number {
  return Math.min(usePaneWidthDp(), MAX_CONTENT_WIDTH_DP)
}

/** Returns the space on each side of centred content; 0 on a phone. */
export function useContentMarginDp(): number {
  return (usePaneWidthDp() - useContentWidthDp()) / 2
}

/** True on the smallest phones, and where large text leaves as little room. */
export function useIsNarrowPane(): boolean {
  const widthDp = usePaneWidthDp()
  const { fontScale } = useWindowDimensions()
  return widthDp < MIN_REGULAR_WIDTH_DP || widthDp / fontScale < MIN_TEXT_WIDTH_DP
}

export function useAdjacentChatId(): string | null {
  return useContext(AdjacentChatIdContext)
}
