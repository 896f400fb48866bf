import { act, renderHook } from '@testing-library/react-native'

import { useDebouncedInput } from './use-debounced-input'

const KEY_INTERVAL_MS = 250

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

/** Returns `debouncedText` as it is `KEY_INTERVAL_MS` after each key. */
function typeText(result, text) {
  return [...text].map((character) => {
    act(() => result.current.changeText(result.current.text + character))
    act(() => jest.advanceTimersByTime(KEY_INTERVAL_MS))
    return result.current.debouncedText
  })
}

it('does not change while eight letters are typed 250 ms apart', () => {
  const { result } = renderHook(useDebouncedInput)

  expect(typeText(result, 'lavender')).toEqual(Array(8).fill(''))
})

it('follows the trimmed text 300 ms after the last key', () => {
  const { result } = renderHook(useDebouncedInput)
  typeText(result, ' lavender ')

  act(() => jest.advanceTimersByTime(300 - KEY_INTERVAL_MS))

  expect(result.current.debouncedText).toBe('lavender')
})

it('follows submitted text at once', () => {
  const { result } = renderHook(useDebouncedInput)

  act(() => result.current.submitText('rose'))

  expect(result.current.debouncedText).toBe('rose')
})

it('clears at once', () => {
  const { result } = renderHook(useDebouncedInput)
  act(() => result.current.submitText('rose'))

  act(() => result.current.changeText(''))

  expect(result.current.debouncedText).toBe('')
})

it('discards the pending text when other text is submitted', () => {
  const { result } = renderHook(useDebouncedInput)
  typeText(result, 'ro')

  act(() => result.current.submitText('tulips'))
  act(() => jest.runAllTimers())

  expect(result.current.debouncedText).toBe('tulips')
})
