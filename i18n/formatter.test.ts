import { createFormatter } from './formatter'
import { i18n } from './i18n'

const NOW = new Date(2026, 4, 12, 15, 0)

function createEnglishFormatter(locale = 'en-GB', uses24HourClock: boolean | null = true) {
  return createFormatter({ locale, uses24HourClock, t: i18n.getFixedT('en') })
}

it.each([
  ['en-US', true, /^14:05$/],
  ['en-GB', false, /^2:05\spm$/],
  ['en-US', null, /^2:05\sPM$/]
])('formats a time for %s when uses24HourClock is %s', (locale, uses24HourClock, expected) => {
  expect(createEnglishFormatter(locale, uses24HourClock).formatTime(new Date(2026, 4, 12, 14, 5))).toMatch(expected)
})

it('formats the first hour of the day as 00 on a 24-hour clock', () => {
  expect(createEnglishFormatter('en-US').formatTime(new Date(2026, 4, 12, 0, 5))).toBe('00:05')
})

it.each([
  [new Date(2026, 4, 12, 10, 31), '10:31'],
  [new Date(2026, 4, 11, 23, 59), 'Yesterday'],
  [new Date(2026, 4, 6), 'Wed'],
  [new Date(2026, 4, 5), '5 May'],
  [new Date(2025, 4, 12), '12 May 2025']
])('formats the list time of %s as %s', (date, expected) => {
  expect(createEnglishFormatter().formatListTime(date.toISOString(), NOW)).toBe(expected)
})

it.each([
  [new Date(2026, 4, 12), 'Today'],
  [new Date(2026, 4, 13), 'Tomorrow'],
  [new Date(2026, 4, 15), 'Friday']
])('formats the day of %s as %s', (date, expected) => {
  expect(createEnglishFormatter().formatDay(date, NOW)).toBe(expected)
})

it.each([
  [45_000, '45s'],
  [3_599_999, '59m'],
  [3_600_000, '1h'],
  [18_720_000, '5h 12m']
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(createEnglishFormatter().formatDuration(durationMs)).toBe(expected)
})

it.each([
  [59_000, '59s'],
  [119_000, '1m 59s'],
  [120_000, '2m'],
  [3_719_000, '1h 1m']
])('formats a precise duration of %d ms as %s', (durationMs, expected) => {
  expect(createEnglishFormatter().formatPreciseDuration(durationMs)).toBe(expected)
})

it.each([
  [7_900, '0:07'],
  [754_000, '12:34']
])('formats a timer at %d ms as %s', (durationMs, expected) => {
  expect(createEnglishFormatter().formatTimer(durationMs)).toBe(expected)
})

it.each([
  [0, '0\u00a0B'],
  [245_900, '240\u00a0KB'],
  [1024 ** 2 - 1, '1\u00a0MB'],
  [4.8 * 1024 ** 2, '4.8\u00a0MB'],
  [1.5 * 1024 ** 3, '1.5\u00a0GB']
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(createEnglishFormatter().formatByteSize(sizeBytes)).toBe(expected)
})
