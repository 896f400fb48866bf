import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { create } from 'zustand'

/** The in-app card's distance from the top of the window. Null puts it under the status bar. */
export const useCardTopDp = create<number | null>(() => null)

/** Keeps the in-app card below a header of `headerHeightDp`, including the safe area, while the screen is focused. */
export function useCardOffset(headerHeightDp: number | null): void {
  useFocusEffect(
    useCallback(() => {
      useCardTopDp.setState(headerHeightDp)
      return () => useCardTopDp.setState(null)
    }, [headerHeightDp])
  )
}
