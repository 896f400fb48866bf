import { fireEvent, render, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { BackHandler, Platform } from 'react-native'

import { ConfirmDialog } from './confirm-dialog'
import { Overlay, OverlayHost } from './overlay'
import { Text } from './text'

function OverlayContent({ initialName }: { initialName: string }) {
  const [name] = useState(initialName)
  return <Text>{name}</Text>
}

function OverlayStack({ names, onClose = jest.fn() }: { names: string[]; onClose?: (name: string) => void }) {
  return (
    <OverlayHost>
      <Text>Screen</Text>
      {names.map((name) => (
        <Overlay key={name} onClose={() => onClose(name)}>
          <OverlayContent initialName={name} />
        </Overlay>
      ))}
    </OverlayHost>
  )
}

function getAccessibleTexts() {
  return screen.getAllByText(/./).map((element) => element.props.children)
}

it('exposes only the topmost overlay to screen readers', () => {
  render(<OverlayStack names={['Sheet', 'Dialog']} />)

  expect(getAccessibleTexts()).toEqual(['Dialog'])
})

it('exposes the screen again after the last overlay closes', () => {
  render(<OverlayStack names={['Sheet']} />)

  screen.rerender(<OverlayStack names={[]} />)

  expect(getAccessibleTexts()).toEqual(['Screen'])
})

it('keeps the state of an overlay when the one below it closes', () => {
  render(<OverlayStack names={['Sheet', 'Dialog']} />)

  screen.rerender(<OverlayStack names={['Dialog']} />)

  expect(getAccessibleTexts()).toEqual(['Dialog'])
})

it("gives Android's back button to the topmost overlay", () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android')
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener')
  const onClose = jest.fn()
  render(<OverlayStack names={['Sheet', 'Dialog']} onClose={onClose} />)
  platform.restore()

  // React Native calls the latest listener first, and stops when one returns true.
  const isHandled = addEventListener.mock.lastCall?.[1]()

  expect(isHandled).toBe(true)
  expect(onClose.mock.calls).toEqual([['Dialog']])
})

it.each([
  [false, 1],
  [true, 0]
])('with isChoiceRequired=%s, a press on the scrim cancels a dialog %d times', (isChoiceRequired, expectedCount) => {
  const onCancel = jest.fn()
  render(
    <OverlayHost>
      <ConfirmDialog
        isOpen
        isChoiceRequired={isChoiceRequired}
        title='Delete?'
        confirmLabel='Delete'
        onConfirm={jest.fn()}
        onCancel={onCancel}
      />
    </OverlayHost>
  )

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }))

  expect(onCancel).toHaveBeenCalledTimes(expectedCount)
})

it('offers no Cancel while the confirmed action is running', () => {
  render(
    <OverlayHost>
      <ConfirmDialog isOpen isLoading title='Block?' confirmLabel='Block' onConfirm={jest.fn()} onCancel={jest.fn()} />
    </OverlayHost>
  )

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled()
})
