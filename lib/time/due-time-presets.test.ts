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
