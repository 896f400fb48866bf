import { createLinePaths } from './line-paths'

const PLOT = { widthDp: 40, heightDp: 100, columnCount: 4, axisMaximum: 10 }

it('joins only neighbouring values', () => {
  expect(createLinePaths(PLOT, [0, 5, null, 10]).linePath).toBe('M5,100L15,50')
})

it('closes the area along the baseline', () => {
  expect(createLinePaths(PLOT, [10, 5]).areaPath).toBe('M5,0L15,50V100H5Z')
})
