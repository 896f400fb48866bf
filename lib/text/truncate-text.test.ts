import { truncateText } from './truncate-text'

describe('truncateText', () => {
  it.each([
    ['roses', 'roses'],
    ['tulips', 'tuli…'],
    ['red roses', 'red…'],
    ['red🌷🌷', 'red…']
  ])('shortens %j to %j with a maxLength of 5', (text, expected) => {
    expect(truncateText(text, 5)).toBe(expected)
  })
})
