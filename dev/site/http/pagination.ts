import * as z from 'zod'

import type { Page } from '@/lib/schemas'

const DEFAULT_PAGE_SIZE = 50

export const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number().int().positive().default(DEFAULT_PAGE_SIZE)
})
export type PageQuery = z.infer<typeof pageQuerySchema>

export interface TwoWayPage<Item> extends Page<Item> {
  previousCursor: string | null
}

export interface Identified {
  id: string
}

export interface SortOrder<Item> {
  getKey: (item: Item) => string
  isDescending: boolean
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

function compareStrings(first: string, second: string): number {
  if (first === second) return 0
  return first < second ? -1 : 1
}

function compareToKey<Item extends Identified>(order: SortOrder<Item>, item: Item, key: string, id: string): number {
  const result = compareStrings(order.getKey(item), key) || compareStrings(item.id, id)
  return order.isDescending ? -result : result
}

/** Sorts `items` in place. */
export function sortItems<Item extends Identified>(items: Item[], order: SortOrder<Item>): Item[] {
  return items.sort((first, second) => compareToKey(order, first, order.getKey(second), second.id))
}

function getCursorRange<Item extends Identified>(
  sortedItems: Item[],
  order: SortOrder<Item>,
  { side, key, id }: Cursor,
  limit: number
): [startIndex: number, endIndex: number] {
  const foundIndex = sortedItems.findIndex((item) => compareToKey(order, item, key, id) > 0)
  const index = foundIndex === -1 ? sortedItems.length : foundIndex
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
    return item ? encodeCursor({ side, key: order.getKey(item), id: item.id }) : null
  }

  return {
    items,
    nextCursor: endIndex < sortedItems.length ? createCursor('after', items.at(-1)) : null,
    previousCursor: createCursor('through', sortedItems[startIndex - 1])
  }
}

export function paginateItems<Item extends Identified>(
  items: Iterable<Item>,
  order: SortOrder<Item>,
  query: unknown
): TwoWayPage<Item> {
  return getPage(sortItems(Array.from(items), order), order, pageQuerySchema.parse(query))
}
