import type { GestureResponderEvent } from 'react-native'

const DOUBLE_TAP_TIMEOUT_MS = 350
/** Less than a touch target, so a quick tap on a neighbouring control is no double tap. */
const DOUBLE_TAP_DISTANCE_DP = 24

interface Tap {
  x: number
  y: number
  timestampMs: number
  isRepeatable: boolean
}

/** Shared by every control, because the second tap hits whatever the first one has put under the finger. */
let lastAcceptedTap: Tap | null = null

function isDoubleTap(first: Tap, second: Tap): boolean {
  if (first.isRepeatable && second.isRepeatable) return false
  const distanceDp = Math.hypot(second.x - first.x, second.y - first.y)
  return distanceDp < DOUBLE_TAP_DISTANCE_DP && second.timestampMs - first.timestampMs < DOUBLE_TAP_TIMEOUT_MS
}

/**
 * Wraps `onPress` so that it ignores the second tap of a double tap, unless both taps hit a control that `isRepeatable`.
 * It compares the events' own timestamps, so a slow render between the taps does not separate them.
 */
export function ignoreDoubleTap(
  onPress: (event: GestureResponderEvent) => void,
  isRepeatable: boolean = false
): (event: GestureResponderEvent) => void {
  return (event) => {
    // A press from a keyboard, a screen reader or code has no position.
    if (event?.nativeEvent?.pageX !== undefined) {
      const tap = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, timestampMs: event.timeStamp, isRepeatable }
      if (lastAcceptedTap && isDoubleTap(lastAcceptedTap, tap)) return
      lastAcceptedTap = tap
    }
    onPress(event)
  }
}
