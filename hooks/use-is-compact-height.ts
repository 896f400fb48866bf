import { useWindowDimensions } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { isCompactHeight } from '@/constants/layout'

/** True while the space above the keyboard is too low for a chat's secondary bars and its last message. */
export function useIsCompactHeight(): boolean {
  const { height: windowHeightDp, fontScale } = useWindowDimensions()
  const keyboardHeightDp = useKeyboardState((state) => (state.isVisible ? state.height : 0))
  return isCompactHeight(windowHeightDp, keyboardHeightDp, fontScale)
}
