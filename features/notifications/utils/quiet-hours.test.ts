import { createTimeOfDay, getMinuteOfDay, isWithinQuietHours } from './quiet-hours'

function parseTime(time) {
  return new Date(`2026-03-10T${time}:00`)
}

function createQuietHours(start, end) {
  return { isEnabled: true, startMinute: getMinuteOfDay(parseTime(start)), endMinute: getMinuteOfDay(parseTime(end)) }
}

describe('isWithinQuietHours', () => {
  it.each([
    ['22:00', '07:00', '21:59', false],
    ['22:00', '07:00', '22:00', true],
    ['22:00', '07:00', '00:00', true],
    ['22:00', '07:00', '06:59', true],
    ['22:00', '07:00', '07:00', false],
    ['12:00', '13:30', '11:59', false],
    ['12:00', '13:30', '13:29', true],
    ['12:00', '13:30', '13:30', false],
    ['09:00', '09:00', '08:59', true]
  ])('from %s to %s at %s returns %s', (start, end, time, expected) => {
    expect(isWithinQuietHours(createQuietHours(start, end), parseTime(time))).toBe(expected)
  })

  it('returns false while quiet hours are disabled', () => {
    const quietHours = { ...createQuietHours('22:00', '07:00'), isEnabled: false }

    expect(isWithinQuietHours(quietHours, parseTime('23:00'))).toBe(false)
  })
})

describe('createTimeOfDay', () => {
  it.each([0, 150, 1439])('is the inverse of getMinuteOfDay for minute %d', (minuteOfDay) => {
    expect(getMinuteOfDay(createTimeOfDay(minuteOfDay))).toBe(minuteOfDay)
  })
})
