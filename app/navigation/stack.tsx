import { createNavigatorFactory, type TypedNavigator } from '@react-navigation/native'
import type { NativeStackTypeBag } from '@react-navigation/native-stack'

import { ManualPairingScreen } from '@/features/accounts/screens/manual-pairing-screen'
import { ScannerScreen } from '@/features/accounts/screens/scanner-screen'
import type { RootStackParamList } from '@/types/navigation'

import { SplitStackNavigator } from './split-stack/split-stack-navigator'

export const Stack: TypedNavigator<NativeStackTypeBag<RootStackParamList, undefined>> =
  createNavigatorFactory(SplitStackNavigator)()

/** Available with and without an active account. */
export const PAIRING_SCREENS = (
  <>
    <Stack.Screen name='Scanner' component={ScannerScreen} options={{ animation: 'slide_from_bottom' }} />
    <Stack.Screen name='ManualPairing' component={ManualPairingScreen} />
  </>
)
