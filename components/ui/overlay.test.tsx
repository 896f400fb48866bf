import { fireEvent, render, screen } from '@testing-library/react-native'

import { ConfirmDialog } from './confirm-dialog'
import { Overlay, OverlayHost } from './overlay'
import { Text } from './text'

function OverlayStack({ names }: { names: string[] }) {
  return (
    <OverlayHost>
      <Text>Screen</Text>
      {names.map((name) => (
        <Overlay key={name} onClose={jest.fn()}>
          <Text>{name}</Text>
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
