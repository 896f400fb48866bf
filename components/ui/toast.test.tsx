import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { MIN_TOAST_DURATIONS_MS } from '@/constants/toast'

import { AppToastSlot, OverlayToastSlot, showToast } from './toast'

const UNDO_TOAST = { message: 'Closed', action: { label: 'Undo', onPress() {} } }
const TOUCH_EVENT = { nativeEvent: {}, touchHistory: { touchBank: [], numberActiveTouches: 0 } }

function ToastSlots({ hasOverlay = false }) {
  return (
    <>
      <AppToastSlot />
      {hasOverlay && <OverlayToastSlot />}
    </>
  )
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs))
}

beforeEach(() => {
  jest.useFakeTimers()
  render(<ToastSlots />)
  act(() => showToast(UNDO_TOAST))
})

afterEach(() => jest.useRealTimers())

it('expires while it is being touched', () => {
  fireEvent(screen.getByTestId('toastAnimatedContainer'), 'responderGrant', TOUCH_EVENT)

  advanceTime(MIN_TOAST_DURATIONS_MS.action)

  expect(screen.queryByText('Closed')).toBeNull()
})

it('keeps a touch on its action when the swipe handler requests it', () => {
  const { onResponderTerminationRequest } = screen.getByRole('button', { name: 'Undo' }).props

  expect(onResponderTerminationRequest()).toBe(false)
})

it('moves to a slot with a higher priority', () => {
  screen.rerender(<ToastSlots hasOverlay />)

  expect(screen.getAllByText('Closed')).toHaveLength(1)
})

it('keeps its expiry time when it moves to another slot', () => {
  advanceTime(MIN_TOAST_DURATIONS_MS.action - 1)
  screen.rerender(<ToastSlots hasOverlay />)

  advanceTime(1)

  expect(screen.queryByText('Closed')).toBeNull()
})

it('is not hidden by the timer of the toast that it has replaced', () => {
  advanceTime(MIN_TOAST_DURATIONS_MS.action - 1)
  act(() => showToast({ message: 'Copied' }))

  advanceTime(1)

  expect(screen.getByText('Copied')).toBeOnTheScreen()
})
