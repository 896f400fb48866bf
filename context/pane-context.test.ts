import { renderHook } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import { useIsNarrowPane } from './pane-context'

it.each([
  [320, 1, true],
  [390, 1, false],
  [390, 1.3, false],
  [390, 2, true],
  [790, 2, false]
])('at a width of %d dp and font scale %d, useIsNarrowPane returns %s', (width, fontScale, expected) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width, fontScale } })

  const { result } = renderHook(useIsNarrowPane)

  expect(result.current).toBe(expected)
})
