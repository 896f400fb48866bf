import { getInitials } from './avatar-appearance'

it.each([
  ['Maya Collins', 'MC'],
  ['Salt & Pepper Kitchen', 'SP'],
  ['  josé ', 'J'],
  ['🌸 (Ana) Ribeiro', 'AR'],
  ['ليلى حسن', 'ل'],
  ['+1 202 555 0163', ''],
  ['', '']
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected)
})
