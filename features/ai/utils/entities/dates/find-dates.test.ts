/** @jest-environment <rootDir>/test/setup/london-environment.js */
import { format } from 'date-fns/format'

import { getDateLocales } from './date-locales'
import { findDates } from './find-dates'

/** A Wednesday morning in the device's time zone. */
const SENT_AT = new Date(2027, 0, 13, 10, 0)

function findEntities(text, language, { phone = null, sentAt = SENT_AT } = {}) {
  return findDates(text, sentAt, getDateLocales(language, phone)).map((match) => match.entity)
}

function findTimes(text, language, options) {
  return findEntities(text, language, options).map(({ date }) => format(date, 'MM-dd HH:mm'))
}

it.each([
  ['en', 'Friday the 29th around 4', '01-29 16:00'],
  ['en', 'Friday - Jan 29', '01-29 09:00'],
  ['en', 'Friday 29', '01-29 09:00'],
  ['en', 'Saturday the 13th', '02-13 09:00'],
  ['pt', 'sábado dia 13', '02-13 09:00'],
  ['es', 'para el viernes 29', '01-29 09:00'],
  ['es', 'el viernes 29 a las 4 de la tarde', '01-29 16:00'],
  ['es', 'el viernes 5 de marzo', '03-05 09:00'],
  ['es', 'el viernes 29 está bien', '01-29 09:00'],
  ['pt', 'sexta 29 às 16h', '01-29 16:00'],
  ['pt', 'sexta-feira, dia 29', '01-29 09:00'],
  ['pt', 'sexta (29)', '01-29 09:00'],
  ['en', 'Friday morning the 29th', '01-29 09:00'],
  ['es', 'el viernes, el día 29', '01-29 09:00'],
  [null, 'sexta 29 às 16h', '01-29 16:00']
])('joins a weekday with its day number in %s: "%s"', (language, text, expected) => {
  expect(findTimes(text, language)).toEqual([expected])
})

it.each([
  ['en', 'next week Thursday', '01-21 09:00'],
  ['en', 'for next week, on Thursday at 3', '01-21 15:00'],
  ['en', 'Thursday next week', '01-21 09:00'],
  ['en', 'Thursday at 3pm next week', '01-21 15:00'],
  ['en', 'Thursday evening next week', '01-21 09:00'],
  ['en', 'Tuesday the week after next', '01-26 09:00'],
  ['en', 'a week on Friday', '01-22 09:00'],
  ['en', 'book it for a week on Monday', '01-25 09:00'],
  ['en', 'a week tomorrow', '01-21 09:00'],
  ['en', 'Friday in two weeks', '01-29 09:00'],
  ['en', 'Tuesday of the coming week', '01-19 09:00'],
  ['en', 'Thursday of week 23', '06-10 09:00'],
  ['en', 'week 7, Tuesday', '02-16 09:00'],
  ['es', 'el jueves de la semana 23', '06-10 09:00'],
  ['es', 'el jueves de la próxima semana', '01-21 09:00'],
  ['es', 'la semana que viene, el jueves', '01-21 09:00'],
  ['pt', 'quinta da semana que vem', '01-21 09:00'],
  ['pt', 'semana que vem na quinta-feira às 10h', '01-21 10:00']
])('joins a weekday with its week in %s: "%s"', (language, text, expected) => {
  expect(findTimes(text, language)).toEqual([expected])
})

it.each([
  ['en', 'Tomorrow 20 people are coming', '01-14 09:00'],
  ['en', 'tonight at 1am', '01-14 01:00'],
  ['en', 'Friday night at 1am', '01-16 01:00'],
  ['en', 'Friday at midnight', '01-15 23:59'],
  ['en', 'Friday at half past three', '01-15 15:30'],
  ['en', 'a quarter to 2 tomorrow', '01-14 13:45'],
  ['en', 'Feb 12 noon', '02-12 12:00'],
  ['en', '3rd August 10.30am', '08-03 10:30'],
  ['en', 'tomorrow eod', '01-14 09:00'],
  ['en', 'Friday until 5pm', '01-15 17:00'],
  ['en', '9am to noon tomorrow', '01-14 09:00'],
  ['en', 'Monday 9 in the evening', '01-18 21:00'],
  ['es', 'mañana 20 personas', '01-14 09:00'],
  ['es', 'mañana a las diez de la mañana', '01-14 10:00'],
  ['pt', 'na sexta-feira às 15h', '01-15 15:00'],
  ['pt', 'amanhã as 9h30', '01-14 09:30']
])('reads the time of day in %s: "%s"', (language, text, expected) => {
  expect(findTimes(text, language)).toEqual([expected])
})

it.each([
  ['en', 'call me in 20 minutes', '01-13 10:20'],
  ['en', 'in half an hour', '01-13 10:30'],
  ['en', 'in an hour and a half', '01-13 11:30'],
  ['en', 'in 2 hours and a half', '01-13 12:30'],
  ['en', 'in three quarters of an hour', '01-13 10:45'],
  ['en', 'in forty five minutes', '01-13 10:45'],
  ['en', 'call me 30 minutes later', '01-13 10:30'],
  ['en', 'three nights from now', '01-16 09:00'],
  ['en', 'this time next month', '02-13 09:00'],
  ['es', 'en hora y media', '01-13 11:30'],
  ['pt', 'daqui a duas horas e meia', '01-13 12:30'],
  ['en', 'within the next hour', '01-13 11:00'],
  ['en', 'two hours from now', '01-13 12:00'],
  ['en', 'for the day after tomorrow', '01-15 09:00'],
  ['en', 'in 3 months', '04-13 09:00'],
  ['en', 'in two fortnights', '02-10 09:00'],
  ['en', 'within the hour', '01-13 11:00'],
  ['en', 'call me after 2 weeks', '01-27 09:00'],
  ['es', 'llámame en veinte minutos', '01-13 10:20'],
  ['es', 'dentro de una hora', '01-13 11:00'],
  ['pt', 'daqui a meia hora', '01-13 10:30'],
  ['pt', 'em duas semanas', '01-27 09:00']
])('adds a delay to the time of the message in %s: "%s"', (language, text, expected) => {
  expect(findTimes(text, language)).toEqual([expected])
})

it.each([
  ['en', 'in the evening on the 18th', '01-18 09:00'],
  ['en', 'on the twenty-first', '01-21 09:00'],
  ['en', 'the wedding is on December 4', '12-04 09:00'],
  ['en', "roses for Valentine's Day", '02-14 09:00'],
  ['en', 'a cake for Halloween', '10-31 09:00'],
  ['en', "for Valentine's Day delivery", '02-14 09:00'],
  ['en', 'by the end of the month', '01-31 09:00'],
  ['en', 'the last day of next month', '02-28 09:00'],
  ['en', 'Feb 20 in the morning', '02-20 09:00'],
  ['en', 'on the 20th we have a party', '01-20 09:00'],
  ['en', 'the twentieth', '01-20 09:00'],
  ['en', 'next month on the 15th', '02-15 09:00'],
  ['en', 'the 5th of the month after next', '03-05 09:00'],
  ['en', 'in 2 months on the 5th', '03-05 09:00'],
  ['en', 'the 3rd in March', '03-03 09:00'],
  ['en', 'October. 2', '10-02 09:00'],
  ['en', "I'm coming on 15", '01-15 09:00'],
  ['en', 'on 1-20', '01-20 09:00'],
  ['en', 'May 3, 30 people', '05-03 09:00'],
  ['en', 'it costs $12 March 27', '03-27 09:00'],
  ['es', 'a fin de mes', '01-31 09:00'],
  ['es', 'para San Valentín', '02-14 09:00'],
  ['pt', 'no fim do mês que vem', '02-28 09:00'],
  ['es', 'para el día 21', '01-21 09:00'],
  ['es', 'el día 21 me viene bien', '01-21 09:00'],
  ['es', 'el quince de marzo', '03-15 09:00'],
  ['es', 'el 20 del mes que viene', '02-20 09:00'],
  ['pt', 'dia 21', '01-21 09:00'],
  ['pt', 'dia 21 pode ser?', '01-21 09:00'],
  ['pt', 'dia vinte e um de março', '03-21 09:00']
])('reads a day of the month in %s: "%s"', (language, text, expected) => {
  expect(findTimes(text, language)).toEqual([expected])
})

it.each([
  ['en', 'the first Saturday in March at 2pm', '03-06 14:00'],
  ['en', '2nd Sunday of May', '05-09 09:00'],
  ['en', 'the last Friday of next month', '02-26 09:00'],
  ['en', 'the first Monday of the month', '02-01 09:00'],
  ['en', 'the final Friday of the month', '01-29 09:00'],
  ['en', 'the 3rd Thursday this September', '09-16 09:00'],
  ['en', 'the first Monday in 2 months', '03-01 09:00'],
  ['en', 'the last weekend of March', '03-27 09:00'],
  ['es', 'el primer lunes de marzo', '03-01 09:00'],
  ['es', 'el último viernes del mes', '01-29 09:00'],
  ['pt', 'na primeira segunda-feira de março', '03-01 09:00'],
  ['pt', 'no primeiro sábado do mês que vem', '02-06 09:00']
])('finds the weekday of a month in %s: "%s"', (language, text, expected) => {
  expect(findTimes(text, language)).toEqual([expected])
})

it.each([
  ['the day after tmrw', '01-15 09:00'],
  ['Thurs nxt wk', '01-21 09:00'],
  ['this Sat', '01-16 09:00'],
  ['Sat 23', '01-23 09:00'],
  ['Mon', '01-18 09:00']
])('expands the abbreviations in "%s"', (text, expected) => {
  expect(findTimes(text, 'en')).toEqual([expected])
})

it.each([
  ['two Fridays from now', '01-22 09:00'],
  ['in three Wednesdays', '02-03 09:00'],
  ['the Monday after next', '01-25 09:00'],
  ['Friday week', '01-22 09:00'],
  ['the Monday after the 20th', '01-25 09:00'],
  ['the Friday before March 3 at 2pm', '02-26 14:00'],
  ['the second Tuesday after Feb 1', '02-09 09:00'],
  ['two Saturdays before June 5', '05-22 09:00'],
  ["the day before Valentine's Day", '02-13 09:00'],
  ['2 days after Monday', '01-20 09:00'],
  ['the day before Monday', '01-17 09:00'],
  ['the day after next Monday', '01-19 09:00']
])('counts from the anchor day of "%s"', (text, expected) => {
  expect(findTimes(text, 'en')).toEqual([expected])
})

it.each([
  ['en', 'February 15 next year', '2028-02-15'],
  ['en', 'next year on March 3', '2028-03-03'],
  ['en', "March 3, '28", '2028-03-03'],
  ['en', 'the first Monday in March next year', '2028-03-06'],
  ['en', 'Jan 20 at 5pm next year', '2028-01-20'],
  ['en', 'June fifth two thousand and twenty-eight', '2028-06-05'],
  ['en', 'on Christmas 2028', '2028-12-25'],
  ['en', 'Thursday December 30', '2027-12-30'],
  ['en', 'a year from today', '2028-01-13'],
  ['es', 'el 3 de marzo del año que viene', '2028-03-03'],
  ['es', 'el 3 de marzo del 2029', '2029-03-03'],
  ['pt', '3 de março do ano que vem', '2028-03-03'],
  ['pt', 'daqui a um ano', '2028-01-13']
])('reads the year in %s: "%s"', (language, text, expected) => {
  expect(findEntities(text, language).map(({ date }) => format(date, 'yyyy-MM-dd'))).toEqual([expected])
})

it.each([
  ['from now until Friday', '01-15 09:00'],
  ['move the 3pm to Friday', '01-15 09:00']
])('returns the end of "%s", whose start names no day', (text, expected) => {
  expect(findTimes(text, 'en')).toEqual([expected])
})

it.each([
  'next week Tuesday or Thursday',
  'Tuesday or Thursday next week',
  'next Tuesday or Thursday',
  'next Tuesday or next Thursday'
])('applies the week to both days of "%s"', (text) => {
  expect(findTimes(text, 'en')).toEqual(['01-19 09:00', '01-21 09:00'])
})

it.each([
  ['en', 'within 3 business days', '01-18 09:00'],
  ['en', 'four working days from now', '01-19 09:00'],
  ['en', 'by the next business day', '01-14 09:00'],
  ['es', 'dentro de cinco días laborables', '01-20 09:00'],
  ['pt', 'em até 3 dias úteis', '01-18 09:00']
])('counts only Monday to Friday in %s: "%s"', (language, text, expected) => {
  expect(findTimes(text, language)).toEqual([expected])
})

it.each([
  ['en', '21.02'],
  ['en', 'can I order for 21.02?'],
  ['en', 'Sunday 21.02'],
  ['es', 'para el 21.02'],
  ['pt', 'dia 21.02']
])('reads a day and month with a dot in %s: "%s"', (language, text) => {
  expect(findTimes(text, language)).toEqual(['02-21 09:00'])
})

it.each(['I need them for the 2nd', 'the 2nd works for me', 'the wedding is the 2nd', 'the 2nd, Tuesday'])(
  'reads the ordinal of "%s" as a day',
  (text) => {
    expect(findTimes(text, 'en')).toContain('02-02 09:00')
  }
)

it.each(['March 21', '9am March 21'])('reads the 21 of "%s" as the day in day-first English', (text) => {
  expect(findTimes(text, 'en-GB')).toEqual(['03-21 09:00'])
})

it('reads "this coming Wednesday" on a Wednesday as the next one', () => {
  expect(findTimes('this coming Wednesday', 'en')).toEqual(['01-20 09:00'])
})

it.each(['Can you move my order from Thursday to Friday?', 'Friday instead of Thursday', 'push Thursday to Friday'])(
  'returns only the new date of "%s"',
  (text) => {
    expect(findTimes(text, 'en')).toEqual(['01-15 09:00'])
  }
)

it('omits the second weekday of "next Friday or Monday", whose week is ambiguous', () => {
  expect(findTimes('next Friday or Monday', 'en')).toEqual(['01-22 09:00'])
})

it.each(['June 18th or 19th', 'the 18th or 19th of June'])('applies the month to both days of "%s"', (text) => {
  expect(findTimes(text, 'en')).toEqual(['06-18 09:00', '06-19 09:00'])
})

it.each([
  ['I was wondering if you can deliver on Friday', '01-15 09:00'],
  ["I've got a wedding on Sunday", '01-17 09:00'],
  ['can it be sent on Monday?', '01-18 09:00'],
  ["I'll get paid on Friday", '01-15 09:00']
])('does not read "%s" as a past event', (text, expected) => {
  expect(findTimes(text, 'en')).toEqual([expected])
})

it.each([
  ['en', 'Monday the 29th'],
  ['en', 'the Friday after next'],
  ['en', 'the fifth Monday in February'],
  ['en', 'the second last Friday of June'],
  ['en', 'the Friday before the wedding'],
  ['en', 'Monday this week'],
  ['en', 'every other Friday'],
  ['en', 'Are you open on the weekend?'],
  ['en', 'at the end of next week'],
  ['en', 'in several days'],
  ['en', 'my order from Dec 2'],
  ['en', 'I emailed you on Monday'],
  ['en', 'prices for Halloween wreaths'],
  ['en', 'Next week is better, maybe Thursday'],
  ['en', 'in March, on the 5th'],
  ['en', 'every Sunday'],
  ['en', 'Easter Sunday'],
  ['en', 'early next week'],
  ['en', 'not tomorrow'],
  ['en', 'a week ago today'],
  ['en', 'Friday 2 weeks ago'],
  ['en', "March 3rd, '15"],
  ['en', 'it broke on Monday'],
  ['en', 'you delivered it on Monday'],
  ['en', "I haven't heard from you in 2 weeks"],
  ['en', 'are you open Monday to Friday?'],
  ['en', 'on Good Friday'],
  ['en', 'it came back after 2 days'],
  ['en', 'the first may be better'],
  ['es', 'no he comprado en un año'],
  ['en', "I'll take the 2nd"],
  ['en', 'the 3rd from the left'],
  ['en', 'it sits in the sun at noon'],
  ['en', 'on 2-3 days'],
  ['en', 'May one of you call me?'],
  ['pt', 'a segunda foto'],
  ['es', 'el viernes pasado'],
  ['es', 'lo pedí el lunes'],
  ['es', 'el 20 por ciento'],
  ['en', 'the 1st would be nicer'],
  ['en', 'the 1st or the 2nd, both are lovely'],
  ['en', 'my favourite is the 2nd'],
  ['en', 'within 3 business days of the order'],
  ['en', "I haven't heard from you in 3 business days"],
  ['en', 'the total is 21.02'],
  ['en', 'can I have it for 12.05?'],
  ['en', 'in a week and a half'],
  ['en', 'in 1 day 2 days 3 days 4 days'],
  ['en', 'the Friday of the first week of March'],
  ['pt', 'sexta passada'],
  ['pt', 'em março, no dia 5'],
  ['pt', 'bom dia 2 buquês'],
  ['pt', 'vai ter rosas?']
])('finds no date in %s: "%s"', (language, text) => {
  expect(findTimes(text, language)).toEqual([])
})

it.each([
  ['+447700900123', '02-03 09:00'],
  ['+12025550142', '03-02 09:00']
])('reads "3/2" from %s as %s', (phone, expected) => {
  expect(findTimes('pick up 3/2', 'en', { phone })).toEqual([expected])
})

it.each([
  ['back', '2027-10-31T00:30:00Z'],
  ['forward', '2027-03-28T00:30:00Z']
])('adds elapsed time when the clocks go %s', (_direction, timestamp) => {
  const sentAt = new Date(timestamp)

  const [{ date }] = findEntities('In one hour', 'en', { sentAt })

  expect(date - sentAt).toBe(60 * 60 * 1000)
})

it('returns the phrase as the customer wrote it', () => {
  const [{ text }] = findEntities('Quero duas na sexta-feira às 15h, por favor', 'pt')

  expect(text).toBe('sexta-feira às 15h')
})
