import { useEffect, useState } from 'react'

const DRAW_DISTANCE_DP = 250
const SCREEN_TRANSITION_MS = 400

/** Returns how far beyond its viewport the list renders rows. It starts at 0, so a chat opens with only its visible rows. */
export function useDrawDistance(): number {
  const [drawDistanceDp, setDrawDistanceDp] = useState(0)

  useEffect(() => {
    const timer = setTimeout(() => setDrawDistanceDp(DRAW_DISTANCE_DP), SCREEN_TRANSITION_MS)
    return () => clearTimeout(timer)
  }, [])

  return drawDistanceDp
}
