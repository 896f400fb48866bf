import { startOfMonth } from 'date-fns/startOfMonth'

import type { Media } from '../schemas/media.schema'

const GRID_COLUMN_COUNT = 3
export const GRID_GAP_DP = 2

export type GridRow =
  { kind: 'month'; key: string; startTimeMs: number } | { kind: 'tiles'; key: string; items: Media[] }

export function getTileSize(gridWidthDp: number): number {
  return (gridWidthDp - GRID_GAP_DP * (GRID_COLUMN_COUNT - 1)) / GRID_COLUMN_COUNT
}

/** Groups `items`, which are newest first, into rows under a heading for each month of the device's time zone. */
export function createGridRows(items: Media[]): GridRow[] {
  const rows: GridRow[] = []
  let monthStartTimeMs = Infinity
  for (const item of items) {
    if (Date.parse(item.createdAt) < monthStartTimeMs) {
      monthStartTimeMs = startOfMonth(item.createdAt).getTime()
      rows.push({ kind: 'month', key: `month:${monthStartTimeMs}`, startTimeMs: monthStartTimeMs })
    }
    const lastRow = rows.at(-1)
    if (lastRow?.kind === 'tiles' && lastRow.items.length < GRID_COLUMN_COUNT) lastRow.items.push(item)
    else rows.push({ kind: 'tiles', key: `tiles:${item.id}`, items: [item] })
  }
  return rows
}
