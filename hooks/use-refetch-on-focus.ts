import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

/** Refetches when the user returns to a screen that stayed mounted, such as a tab. */
export function useRefetchOnFocus(refetch: (options: { cancelRefetch: boolean }) => Promise<unknown>): void {
  const navigation = useNavigation()
  useEffect(() => navigation.addListener('focus', () => void refetch({ cancelRefetch: false })), [navigation, refetch])
}
