import { getColumnCenterX, getValueY, type Plot } from './chart-scale'

/** Returns the SVG paths of a line through `values` and of the area under it. A null value leaves a gap in both. */
export function createLinePaths(plot: Plot, values: (number | null)[]): { linePath: string; areaPath: string } {
  const points = values.map((value, index) =>
    value === null ? null : { x: getColumnCenterX(plot, index), y: getValueY(plot, value) }
  )
  const segments = points.flatMap((start, index) => {
    const end = points[index + 1]
    return start && end ? { line: `M${start.x},${start.y}L${end.x},${end.y}`, startX: start.x } : []
  })

  return {
    linePath: segments.map(({ line }) => line).join(''),
    areaPath: segments.map(({ line, startX }) => `${line}V${plot.heightDp}H${startX}Z`).join('')
  }
}
