import { getTextDirection } from './text-direction'

it.each([
  ['Hello', 'ltr'],
  ['مرحبا', 'rtl'],
  ['שלום', 'rtl'],
  ['4512 💐 طلب', 'rtl'],
  ['Order طلب', 'ltr'],
  ['+1 202 555 0142', 'ltr']
])('reads the direction of %s as %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection)
})
