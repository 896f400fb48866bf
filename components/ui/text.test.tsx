import { render, screen } from '@testing-library/react-native'
import { Dimensions, Platform, StyleSheet } from 'react-native'

import { Text } from './text'

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } })
}

function renderCappedText(platform, fontScale) {
  jest.replaceProperty(Platform, 'OS', platform)
  setFontScale(fontScale)
  render(
    <Text variant='caption' maxFontSizeMultiplier={1.5}>
      Chats
    </Text>
  )
  const { allowFontScaling, style } = screen.getByText('Chats').props
  const { fontSize, lineHeight } = StyleSheet.flatten(style)
  return { allowFontScaling, fontSize, lineHeight }
}

it('caps the line height with the font size on Android', () => {
  expect(renderCappedText('android', 2)).toEqual({ allowFontScaling: false, fontSize: 18, lineHeight: 24 })
})

it.each([
  ['android', 1.3],
  ['ios', 2]
])('uses the native font scaling of %s at font scale %d', (platform, fontScale) => {
  expect(renderCappedText(platform, fontScale)).toEqual({ allowFontScaling: true })
})

it.each([
  [1, 1.5],
  [2, 2]
])('allows a line count of %d at font scale %d', (expectedLineCount, fontScale) => {
  setFontScale(fontScale)

  render(
    <Text numberOfLines={1} largeTextLineCount={2}>
      Maya Collins
    </Text>
  )

  expect(screen.getByText('Maya Collins')).toHaveProp('numberOfLines', expectedLineCount)
})
