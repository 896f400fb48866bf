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

it.each([
  ['London', '2027-10-31T00:30:00Z', '2027-10-31T01:30:00Z'],
  ['New York', '2027-11-07T05:30:00Z', '2027-11-07T06:30:00Z']
])('offers one elapsed hour when the clocks go back in %s', (_city, now, expected) => {
  expect(getDueTimePresets(new Date(now))[0]).toEqual({ name: 'inOneHour', date: new Date(expected) })
})
