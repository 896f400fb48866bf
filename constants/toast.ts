/** The shortest time for which a toast is shown, without and with an action. */
export const MIN_TOAST_DURATIONS_MS = { message: 4000, action: 7000 }
