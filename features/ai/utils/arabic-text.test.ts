import { isArabicChat, isArabicText } from './arabic-text'

it.each([
  ['a sentence', 'مرحباً، هل لديكم ورد أبيض؟'],
  ['one word', 'شكرا'],
  ['a word without distinctive letters', 'نعم'],
  ['Egyptian dialect', 'عايز اعرف السعر كام'],
  ['Iraqi dialect with borrowed letters', 'شلونچ، اريد اعرف السعر'],
  ['a Latin product name', 'بكم iPhone 15 Pro'],
  ['presentation forms', 'ﺍﻟﺴﻼﻡ ﻋﻠﻴﻜﻢ']
])('detects Arabic in %s', (_description, text) => {
  expect(isArabicText(text)).toBe(true)
})

it.each([
  ['Persian', 'سلام، سفارش من کی می‌رسد؟'],
  ['Persian typed on an Arabic keyboard', 'قيمت اين گل چقدر است'],
  ['Urdu', 'میرا آرڈر کب آئے گا؟'],
  ['Urdu after an Arabic greeting', 'السلام علیکم، آپ کیسے ہیں'],
  ['Pashto', 'ستاسو نوم څه دی'],
  ['Kurdish', 'سڵاو، چۆنی؟'],
  ['English with one Arabic word', 'Please write مبروك on the card for my sister'],
  ['digits and emoji', '4512 👍'],
  ['empty text', '']
])('does not detect Arabic in %s', (_description, text) => {
  expect(isArabicText(text)).toBe(false)
})

it.each([
  ['ar', 'Hello', true],
  ['ar_EG', 'Hello', true],
  ['fa', 'سلام', false],
  [null, 'أين طلبي؟', true],
  [null, 'Hello', false]
])('decides language %s with inbound text "%s" as Arabic: %s', (language, text, expected) => {
  expect(isArabicChat(language, [text])).toBe(expected)
})
