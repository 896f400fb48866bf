/** @jest-environment <rootDir>/test/setup/london-environment.js */
import { getDueTimePresets } from './due-time-presets'

it('offers four times in the morning', () => {
  expect(getDueTimePresets(new Date(2026, 4, 12, 9, 41))).toEqual([
    { name: 'inOneHour', date: new Date(2026, 4, 12, 10, 45) },
    { name: 'thisEvening', date: new Date(2026, 4, 12, 18) },
    { name: 'tomorrow', date: new Date(2026, 4, 13, 9) },
    { name: 'nextWeek', date: new Date(2026, 4, 19, 9) }
  ])
})

it('omits the evening once it is at most one hour away', () => {
  const presets = getDueTimePresets(new Date(2026, 4, 12, 17))

  expect(presets.map(({ name }) => name)).toEqual(['inOneHour', 'tomorrow', 'nextWeek'])
})

it('offers one elapsed hour when the clocks go back', () => {
  // 01:30 local time is 00:30 UTC, half an hour before the change.
  const [inOneHour] = getDueTimePresets(new Date(2027, 9, 31, 1, 30))

  expect(inOneHour).toEqual({ name: 'inOneHour', date: new Date('2027-10-31T01:30:00Z') })
})
