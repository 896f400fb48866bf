export const MIN_TOUCH_TARGET_DP = 44

/** Without the bottom safe area. */
export const TAB_BAR_HEIGHT_DP = 56

/** Returns the `hitSlop` that extends a control of `sizeDp` to the minimum touch target. */
export function getHitSlop(sizeDp: number): number {
  return Math.max(0, (MIN_TOUCH_TARGET_DP - sizeDp) / 2)
}
