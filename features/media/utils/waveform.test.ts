import { createWaveform, resampleLevels } from './waveform'

it('keeps the peak of each interval', () => {
  expect(resampleLevels([10, 90, 0, 20, 5, 30], 3)).toEqual([90, 20, 30])
})

it('repeats the levels of a short waveform', () => {
  expect(resampleLevels([10, 90], 4)).toEqual([10, 10, 90, 90])
})

it('reduces 30 minutes of levels to 64 whole numbers', () => {
  expect(createWaveform(Array(18_000).fill(0.456))).toEqual(Array(64).fill(46))
})
