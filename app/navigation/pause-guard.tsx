import { NavigationContainerRefContext, StackActions } from '@react-navigation/native'
import { useContext, useEffect } from 'react'

import type { RootStackParamList } from '@/types/navigation'

const ROUTES_WITHOUT_CONTENT: (keyof RootStackParamList)[] = ['Paused', 'Connection', 'Scanner', 'ManualPairing']

/** While mounted, keeps the Paused screen above the account's screens. They stay mounted, so no form loses its input. */
export function PauseGuard(): null {
  const navigation = useContext(NavigationContainerRefContext)

  useEffect(() => {
    function coverContent(): void {
      if (!navigation?.isReady()) return
      const routeName = navigation.getCurrentRoute()?.name
      if (!ROUTES_WITHOUT_CONTENT.some((name) => name === routeName)) navigation.dispatch(StackActions.push('Paused'))
    }

    coverContent()
    return navigation?.addListener('state', coverContent)
  }, [navigation])

  return null
}
