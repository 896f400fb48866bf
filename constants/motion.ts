export const MENU_DURATION_MS = 120
export const SCRIM_DURATION_MS = 180
export const SHEET_SPRING = { damping: 36, stiffness: 420, mass: 0.8, overshootClamping: true }
