import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { AppState } from 'react-native'

import { useDrafts } from '@/features/outbox/hooks/use-draft'

/** Stores the latest keystrokes when the user leaves the screen or the app. */
export function useDraftFlush(): void {
  const { flushDrafts } = useDrafts()

  useFocusEffect(
    useCallback(() => {
      // This includes `inactive`, the state in which the iOS app switcher can end the process.
      const subscription = AppState.addEventListener('change', flushDrafts)
      return () => {
        subscription.remove()
        flushDrafts()
      }
    }, [flushDrafts])
  )
}
