import type { ReactElement } from 'react'

import { useActiveAccount } from '@/features/accounts/hooks/use-accounts'
import { MediaLibraryScreen } from '@/features/media/screens/media-library-screen'
import { hasPermission } from '@/lib/permissions'

import { PAIRING_SCREENS, Stack } from './stack'
import { TabNavigator } from './tab-navigator'

/** A screen that the role may not use is not registered, so it cannot be reached, and closes if the role changes. */
export function AccountNavigator(): ReactElement {
  const { role } = useActiveAccount()

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name='Tabs' component={TabNavigator} />
      {hasPermission(role, 'useMediaLibrary') && <Stack.Screen name='MediaLibrary' component={MediaLibraryScreen} />}
      {PAIRING_SCREENS}
    </Stack.Navigator>
  )
}
