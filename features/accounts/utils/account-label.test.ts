import { isLabelTaken, isLabelVisible } from './account-label'

it.each(['', ' ', '\u200B', '\u200E \u2060', '\u3164', '\u2800'])('treats %j as invisible', (label) => {
  expect(isLabelVisible(label)).toBe(false)
})

it.each(['A', 'متجر', '👩‍🌾'])('treats %j as visible', (label) => {
  expect(isLabelVisible(label)).toBe(true)
})

it.each(['Café Sol', 'café  sol', 'Cafe\u0301 Sol', 'Café\u00A0Sol\u200B'])('treats %j as "Café Sol"', (label) => {
  expect(isLabelTaken(label, [{ label: 'Café Sol' }])).toBe(true)
})

it('accepts a label that extends another', () => {
  expect(isLabelTaken('Café Sol 2', [{ label: 'Café Sol' }])).toBe(false)
})
