import { renderHook } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { useIsCompactHeight } from './use-is-compact-height'

it.each([
  [568, 0, 1, false],
  [568, 260, 1, true],
  [667, 260, 1, true],
  [844, 336, 1, false],
  [844, 336, 2, true],
  [568, 0, 2, false],
  [400, 0, 1, false],
  [308, 0, 1, true]
])(
  'for a %d dp window, a %d dp keyboard and font scale %d, returns %s',
  async (height, keyboardHeight, fontScale, expected) => {
    Dimensions.set({ window: { width: 320, height, scale: 2, fontScale } })
    const keyboardState = { isVisible: keyboardHeight > 0, height: keyboardHeight }
    jest.mocked(useKeyboardState).mockImplementation((selector) => selector(keyboardState))

    const { result } = await renderHook(useIsCompactHeight)

    expect(result.current).toBe(expected)
  }
)
