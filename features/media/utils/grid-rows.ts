import { startOfMonth } from 'date-fns/startOfMonth'

import type { LibraryItem } from '../schemas/media.schema'
import { isImageOrVideo } from './media-type'

const GRID_COLUMN_COUNT = 3
export const GRID_GAP_DP = 2

export type GridRow =
  | { kind: 'month'; key: string; startTimeMs: number }
  | { kind: 'tiles'; key: string; items: LibraryItem[] }
  | { kind: 'file'; key: string; item: LibraryItem }

export function getTileSize(gridWidthDp: number): number {
  return (gridWidthDp - GRID_GAP_DP * (GRID_COLUMN_COUNT - 1)) / GRID_COLUMN_COUNT
}

/**
 * Groups `items`, which are newest first, into rows under a heading for each month of the device's time zone. With
 * `hasFileRows`, each document and audio file has a row of its own, and photos and videos fill the month's last row of
 * tiles, so that no file leaves a hole in the grid.
 */
export function createGridRows(items: LibraryItem[], hasFileRows: boolean): GridRow[] {
  const rows: GridRow[] = []
  let monthStartTimeMs = Infinity
  let lastTiles: LibraryItem[] | null = null
  for (const item of items) {
    if (Date.parse(item.createdAt) < monthStartTimeMs) {
      monthStartTimeMs = startOfMonth(item.createdAt).getTime()
      rows.push({ kind: 'month', key: `month:${monthStartTimeMs}`, startTimeMs: monthStartTimeMs })
      lastTiles = null
    }
    if (hasFileRows && !isImageOrVideo(item.mime)) {
      rows.push({ kind: 'file', key: `file:${item.id}`, item })
    } else if (lastTiles && lastTiles.length < GRID_COLUMN_COUNT) {
      lastTiles.push(item)
    } else {
      lastTiles = [item]
      rows.push({ kind: 'tiles', key: `tiles:${item.id}`, items: lastTiles })
    }
  }
  return rows
}
