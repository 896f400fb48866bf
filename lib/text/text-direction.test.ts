import { getTextDirection, isolateDigitGroups } from './text-direction'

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

it.each([
  ['رقمي +1 (202) 555-0177 شكرا', 'رقمي \u2066+1\u00a0(202)\u00a0555-0177\u2069 شكرا'],
  ['٠٥٠ ١٢٣ ٤٥٦٧', '\u2066٠٥٠\u200e\u00a0١٢٣\u200e\u00a0٤٥٦٧\u200e\u2069'],
  ['طلب 4512', 'طلب 4512']
])('isolates the digit groups of %s', (text, expectedText) => {
  expect(isolateDigitGroups(text)).toBe(expectedText)
})
