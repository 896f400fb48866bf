import { useNavigation } from '@react-navigation/native'
import type { UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'

/** Refetches when the user returns to a screen that stayed mounted, such as a tab. */
export function useRefetchOnFocus(refetch: UseQueryResult['refetch'], isEnabled: boolean = true): void {
  const navigation = useNavigation()
  useEffect(() => {
    if (isEnabled) return navigation.addListener('focus', () => void refetch({ cancelRefetch: false }))
  }, [navigation, refetch, isEnabled])
}
