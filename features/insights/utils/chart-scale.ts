import { secondsInHour } from 'date-fns/constants'

const COUNT_STEP_MULTIPLES = [1, 2, 3, 5]
const SUB_HOUR_STEPS_SECONDS = [10, 30, 60, 120, 300, 600, 900, 1800]

/** The vertical axis has a grid line at zero, at its maximum and halfway. */
export const GRID_LINE_FRACTIONS = [1, 0.5, 0]
const STEP_COUNT = GRID_LINE_FRACTIONS.length - 1

/** The area inside the axes. Each point has a column of equal width. */
export interface Plot {
  widthDp: number
  heightDp: number
  columnCount: number
  axisMaximum: number
}

/** Returns an axis maximum of at least `highestCount` whose grid lines fall on round integers. */
export function getCountAxisMaximum(highestCount: number): number {
  const minimumStep = Math.max(1, highestCount / STEP_COUNT)
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep))
  const multiple = COUNT_STEP_MULTIPLES.find((candidate) => candidate * magnitude >= minimumStep) ?? 10
  return multiple * magnitude * STEP_COUNT
}

/** Returns an axis maximum, in seconds, whose grid lines fall on round seconds, minutes or hours. */
export function getDurationAxisMaximum(highestSeconds: number): number {
  const step = SUB_HOUR_STEPS_SECONDS.find((candidate) => candidate * STEP_COUNT >= highestSeconds)
  return step ? step * STEP_COUNT : getCountAxisMaximum(highestSeconds / secondsInHour) * secondsInHour
}

export function getColumnCenterX(plot: Plot, columnIndex: number): number {
  return ((columnIndex + 0.5) * plot.widthDp) / plot.columnCount
}

export function getValueY(plot: Plot, value: number): number {
  return plot.heightDp * (1 - value / plot.axisMaximum)
}

export function clampColumnIndex(plot: Plot, columnIndex: number): number {
  return Math.max(0, Math.min(columnIndex, plot.columnCount - 1))
}

export function getNearestColumnIndex(plot: Plot, x: number): number {
  return clampColumnIndex(plot, Math.floor((x / plot.widthDp) * plot.columnCount))
}
