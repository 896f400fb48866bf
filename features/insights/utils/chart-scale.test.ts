import { getCountAxisMaximum, getDurationAxisMaximum, getNearestColumnIndex } from './chart-scale'

it.each([
  [0, 2],
  [1, 2],
  [3, 4],
  [32, 40],
  [40, 40],
  [41, 60],
  [150, 200],
  [1_250_000, 2_000_000]
])('ends the count axis for a highest count of %d at %d', (highestCount, expectedMaximum) => {
  expect(getCountAxisMaximum(highestCount)).toBe(expectedMaximum)
})

it.each([
  [0, 20],
  [45, 60],
  [14 * 60, 20 * 60],
  [3600, 3600],
  [3601, 2 * 3600],
  [70 * 3600, 100 * 3600]
])('ends the duration axis for a highest value of %d s at %d s', (highestSeconds, expectedMaximum) => {
  expect(getDurationAxisMaximum(highestSeconds)).toBe(expectedMaximum)
})

it.each([
  [-20, 0],
  [39, 0],
  [41, 1],
  [280, 6],
  [500, 6]
])('selects for x = %d the column %d', (x, expectedIndex) => {
  const plot = { widthDp: 280, heightDp: 80, columnCount: 7, axisMaximum: 40 }

  expect(getNearestColumnIndex(plot, x)).toBe(expectedIndex)
})
