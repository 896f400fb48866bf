import type { ReactElement } from 'react'

import { ReconnectScreen } from '@/features/accounts/screens/reconnect-screen'
import { WelcomeScreen } from '@/features/accounts/screens/welcome-screen'

import { NavigationRoot } from './navigation-root'
import { PAIRING_SCREENS, Stack } from './stack'

/** The screens for when no connected account is active. */
export function PairingNavigator({ firstScreen }: { firstScreen: 'Welcome' | 'Reconnect' }): ReactElement {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={firstScreen} component={firstScreen === 'Welcome' ? WelcomeScreen : ReconnectScreen} />
        {PAIRING_SCREENS}
      </Stack.Navigator>
    </NavigationRoot>
  )
}
