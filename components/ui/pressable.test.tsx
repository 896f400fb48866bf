import { fireEvent, render, screen } from '@testing-library/react-native'

import { Pressable } from './pressable'

let timestampMs = 0

function tapControl(label, { delayMs = 1000, x = 100 } = {}) {
  timestampMs += delayMs
  fireEvent.press(screen.getByLabelText(label), { timeStamp: timestampMs, nativeEvent: { pageX: x, pageY: 100 } })
}

/** Returns the labels of the controls whose `onPress` has run. */
function renderControls() {
  const pressedLabels = []
  const getProps = (label) => ({ 'aria-label': label, onPress: () => pressedLabels.push(label) })
  render(
    <>
      <Pressable {...getProps('Retry')} />
      <Pressable {...getProps('Cancel')} />
      <Pressable {...getProps('Next')} isRepeatable />
    </>
  )
  return pressedLabels
}

it.each(['Retry', 'Cancel', 'Next'])('ignores the second tap of a double tap on Retry that hits %s', (label) => {
  const pressedLabels = renderControls()

  tapControl('Retry')
  tapControl(label, { delayMs: 200, x: 110 })

  expect(pressedLabels).toEqual(['Retry'])
})

it.each([
  ['a quick tap on a neighbouring control', { delayMs: 100, x: 144 }],
  ['a later tap at the same position', { delayMs: 400 }]
])('accepts %s', (_description, secondTap) => {
  const pressedLabels = renderControls()

  tapControl('Retry')
  tapControl('Cancel', secondTap)

  expect(pressedLabels).toEqual(['Retry', 'Cancel'])
})

it('accepts quick taps on a repeatable control', () => {
  const pressedLabels = renderControls()

  tapControl('Next')
  tapControl('Next', { delayMs: 100 })

  expect(pressedLabels).toEqual(['Next', 'Next'])
})
