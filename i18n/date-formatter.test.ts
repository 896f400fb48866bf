import { createDateFormatter } from './date-formatter'
import { i18n } from './i18n'

const { DateTimeFormat } = Intl
const DATE = new Date(2027, 0, 13)

afterEach(() => jest.restoreAllMocks())

it.each([
  ['ar-SA', 'يناير'],
  ['ar-JO', 'كانون الثاني'],
  ['en-TH', 'January 2027'],
  ['en-IR', 'January 2027']
])('formats Gregorian months for %s on an engine that ignores the calendar option', (locale, expectedText) => {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locales, options) => new DateTimeFormat(locales, { ...options, calendar: undefined }))

  expect(createDateFormatter(locale, null, i18n.t).formatMonth(DATE)).toContain(expectedText)
})
