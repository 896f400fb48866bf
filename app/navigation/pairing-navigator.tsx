import type { ReactElement } from 'react'

import { ReconnectScreen } from '@/features/accounts/screens/reconnect-screen'
import { WelcomeScreen } from '@/features/accounts/screens/welcome-screen'

import { NavigationRoot } from './navigation-root'
import { PAIRING_SCREENS, Stack } from './stack'
import { useStackOptions } from './use-stack-options'

/** The screens for when no connected account is active. */
export function PairingNavigator({ firstScreen }: { firstScreen: 'Welcome' | 'Reconnect' }): ReactElement {
  const screenOptions = useStackOptions()

  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={screenOptions}>
        {firstScreen === 'Welcome' ? (
          <Stack.Screen name='Welcome' component={WelcomeScreen} />
        ) : (
          <Stack.Screen name='Reconnect' component={ReconnectScreen} />
        )}
        {PAIRING_SCREENS}
      </Stack.Navigator>
    </NavigationRoot>
  )
}
