import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While `isEnabled`, Android's back button calls `onBack` and does not navigate. The latest caller wins. */
export function useAndroidBack(onBack: () => void, isEnabled = true): void {
  const handleBackPress = useEffectEvent(onBack)

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress()
      return true
    })
    return () => subscription.remove()
  }, [isEnabled])
}
