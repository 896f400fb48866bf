import { useIsFocused } from '@react-navigation/native'

import { useIsAppActive } from '@/hooks/use-is-app-active'

/** Whether the calling screen is the focused route and the app is in the foreground. */
export function useIsOnScreen(): boolean {
  const isFocused = useIsFocused()
  const isAppActive = useIsAppActive()
  return isFocused && isAppActive
}
