const MIN_TOUCH_TARGET_DP = 44

/** Without the bottom safe area. */
export const TAB_BAR_HEIGHT_DP = 56

/** From this window width, the tabs are a pane beside the open screen. */
export const MIN_SPLIT_WIDTH_DP = 720
export const MAX_CONTENT_WIDTH_DP = 640

const MIN_LIST_PANE_WIDTH_DP = 360
const MAX_LIST_PANE_WIDTH_DP = 390
const LIST_PANE_WINDOW_FRACTION = 1 / 3

export function getListPaneWidthDp(windowWidthDp: number): number {
  const widthDp = Math.round(windowWidthDp * LIST_PANE_WINDOW_FRACTION)
  return Math.min(MAX_LIST_PANE_WIDTH_DP, Math.max(MIN_LIST_PANE_WIDTH_DP, widthDp))
}

/** Fits a chat's header, all of its bars and a two-line message at font scale 1. */
const MIN_HEIGHT_ABOVE_KEYBOARD_DP = 480
/** Lower, because without a keyboard to close, only a larger window brings the hidden bars back. */
const MIN_WINDOW_HEIGHT_DP = 320

export function isCompactHeight(windowHeightDp: number, keyboardHeightDp: number, fontScale: number): boolean {
  if (keyboardHeightDp === 0) return windowHeightDp < MIN_WINDOW_HEIGHT_DP
  return windowHeightDp - keyboardHeightDp < MIN_HEIGHT_ABOVE_KEYBOARD_DP * Math.max(1, fontScale)
}

/** Returns the `hitSlop` that extends a control of `sizeDp` to the minimum touch target. */
export function getHitSlop(sizeDp: number): number {
  return Math.max(0, (MIN_TOUCH_TARGET_DP - sizeDp) / 2)
}
