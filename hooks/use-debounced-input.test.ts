import { act, renderHook } from '@testing-library/react-native'

import { useDebouncedInput } from './use-debounced-input'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

function enterTexts(texts) {
  const { result } = renderHook(useDebouncedInput)
  for (const text of texts) {
    act(() => jest.advanceTimersByTime(100))
    act(() => result.current.changeText(text))
  }
  return result
}

it('follows only the first key while typing continues', () => {
  expect(enterTexts(['r', 'ro', 'ros', 'rose']).current.debouncedText).toBe('r')
})

it('follows the text once typing pauses', () => {
  const result = enterTexts(['r', 'ro'])

  act(() => jest.advanceTimersByTime(200))

  expect(result.current.debouncedText).toBe('ro')
})

it('follows the first key after a pause at once', () => {
  const result = enterTexts(['r', 'ro'])
  act(() => jest.advanceTimersByTime(200))

  act(() => result.current.changeText('ros'))

  expect(result.current.debouncedText).toBe('ros')
})

it('follows pasted text at once, trimmed', () => {
  expect(enterTexts([' 555-0123 ']).current.debouncedText).toBe('555-0123')
})

it('clears at once', () => {
  expect(enterTexts(['rose', '']).current.debouncedText).toBe('')
})
