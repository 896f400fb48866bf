import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, render, screen } from '@testing-library/react-native'

import { OverlayHost } from '../ui/overlay'
import { useDiscardGuard } from './discard-guard'

const Stack = createNativeStackNavigator()
const navigationRef = createNavigationContainerRef()

function Form({ hasChanges }: { hasChanges: boolean }) {
  return useDiscardGuard(hasChanges).discardDialog
}

function FormStack({ hasChanges }: { hasChanges: boolean }) {
  return (
    <NavigationContainer ref={navigationRef} initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name='List'>{() => null}</Stack.Screen>
          <Stack.Screen name='Form'>{() => <Form hasChanges={hasChanges} />}</Stack.Screen>
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  )
}

it('asks before a changed form is left', () => {
  render(<FormStack hasChanges />)

  act(() => navigationRef.goBack())

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
})

it('stops asking when the changes are saved', () => {
  render(<FormStack hasChanges />)
  act(() => navigationRef.goBack())

  screen.rerender(<FormStack hasChanges={false} />)

  expect(screen.queryByText('Discard changes?')).toBeNull()
})
