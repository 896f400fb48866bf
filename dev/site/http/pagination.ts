import * as z from 'zod'

import type { Page } from '@/lib/schemas'

import {
  findIndexAfter,
  getSortPosition,
  type Identified,
  insertItem,
  isAfterPosition,
  type SortOrder
} from '../services/sorting'

const DEFAULT_PAGE_SIZE = 50

export const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number().int().positive().default(DEFAULT_PAGE_SIZE)
})
export type PageQuery = z.infer<typeof pageQuerySchema>

export interface TwoWayPage<Item> extends Page<Item> {
  previousCursor: string | null
}

/** A cursor holds a sort key and an ID instead of an offset, so it stays valid while items arrive or move. */
const cursorSchema = z.object({ side: z.enum(['after', 'through']), key: z.string(), id: z.string() })
type Cursor = z.infer<typeof cursorSchema>

function encodeCursor({ side, key, id }: Cursor): string {
  return [side, key, id].map((part) => Buffer.from(String(part)).toString('base64url')).join('.')
}

export function createStartCursor(key: string): string {
  return encodeCursor({ side: 'after', key, id: '' })
}

function decodeCursor(cursor: string): Cursor {
  const [side, key, id] = cursor.split('.').map((part) => Buffer.from(part, 'base64url').toString())
  return cursorSchema.parse({ side, key, id })
}

function getCursorRange<Item extends Identified>(
  sortedItems: Item[],
  order: SortOrder<Item>,
  { side, ...position }: Cursor,
  limit: number
): [startIndex: number, endIndex: number] {
  const index = findIndexAfter(sortedItems, position, order)
  return side === 'after' ? [index, index + limit] : [Math.max(0, index - limit), index]
}

/** Returns the page at `query.cursor`, or the page that starts at `initialIndex` when there is no cursor. */
export function getPage<Item extends Identified>(
  sortedItems: Item[],
  order: SortOrder<Item>,
  { cursor, limit }: PageQuery,
  initialIndex: number = 0
): TwoWayPage<Item> {
  const [startIndex, endIndex] = cursor
    ? getCursorRange(sortedItems, order, decodeCursor(cursor), limit)
    : [initialIndex, initialIndex + limit]
  const items = sortedItems.slice(startIndex, endIndex)

  function createCursor(side: Cursor['side'], item: Item | undefined): string | null {
    return item ? encodeCursor({ side, ...getSortPosition(item, order) }) : null
  }

  return {
    items,
    nextCursor: endIndex < sortedItems.length ? createCursor('after', items.at(-1)) : null,
    previousCursor: createCursor('through', sortedItems[startIndex - 1])
  }
}

/** Returns a page of the unsorted `items`. It sorts only that page and one more item, which shows if a page follows. */
export function paginateItems<Item extends Identified>(
  items: Iterable<Item>,
  order: SortOrder<Item>,
  query: unknown
): Page<Item> {
  const { cursor, limit } = pageQuerySchema.parse(query)
  const startPosition = cursor ? decodeCursor(cursor) : null
  const firstItems: Item[] = []
  for (const item of items) {
    const extraItem = firstItems[limit]
    if (extraItem && isAfterPosition(item, getSortPosition(extraItem, order), order)) continue
    if (startPosition && !isAfterPosition(item, startPosition, order)) continue
    insertItem(firstItems, item, order)
    firstItems.splice(limit + 1)
  }
  const page = getPage(firstItems, order, { limit })
  return { items: page.items, nextCursor: page.nextCursor }
}
