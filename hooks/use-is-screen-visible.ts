import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'

/** Unlike `useIsFocused`, stays true for the selected tab while another screen is open beside it. */
export function useIsScreenVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false)
  useFocusEffect(
    useCallback(() => {
      setIsVisible(true)
      return () => setIsVisible(false)
    }, [])
  )
  return isVisible
}
