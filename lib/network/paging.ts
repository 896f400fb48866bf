import type * as z from 'zod'

import { createPageSchema } from '../schemas'
import type { AccountClient, ApiRequest } from './account-client'
import { ApiError } from './api-error'

// A faulty plugin, or a page cache that ignores the query string, repeats a cursor. Unguarded paging would never end.

const PAGE_SIZE = 100

/** Null means the first page in a request, and the end of the list in a response. */
type Cursor = string | null

type PagingEnd = 'last_page' | 'page_limit' | 'repeated_cursor'

interface ListRequest<Item> extends Pick<ApiRequest<unknown>, 'path' | 'params' | 'signal'> {
  itemSchema: z.ZodType<Item>
}

interface PagingOptions<Page> {
  initialPageParam: Cursor
  queryFn(context: { pageParam: Cursor; signal: AbortSignal }): Promise<Page>
  getNextPageParam(page: Page, pages: Page[], cursor: Cursor, usedCursors: Cursor[]): Cursor
}

/** Calls `loadPage`, which resolves to the next cursor, for one page after another. Resolves to why it stopped. */
export async function followCursors(
  loadPage: (cursor: Cursor, pageIndex: number) => Promise<Cursor>,
  { firstCursor = null, maxPageCount = Infinity }: { firstCursor?: Cursor; maxPageCount?: number } = {}
): Promise<PagingEnd> {
  const usedCursors = new Set<Cursor>()
  let cursor = firstCursor
  for (let pageIndex = 0; pageIndex < maxPageCount; pageIndex += 1) {
    usedCursors.add(cursor)
    cursor = await loadPage(cursor, pageIndex)
    if (cursor === null) return 'last_page'
    if (usedCursors.has(cursor)) return 'repeated_cursor'
  }
  return 'page_limit'
}

/** Returns every item of a list. */
export async function fetchAllPages<Item>(
  client: AccountClient,
  { itemSchema, params, ...request }: ListRequest<Item>
): Promise<Item[]> {
  const schema = createPageSchema(itemSchema)
  const items: Item[] = []
  const pagingEnd = await followCursors(async (cursor) => {
    const page = await client.request({ ...request, params: { ...params, cursor, limit: PAGE_SIZE }, schema })
    items.push(...page.items)
    return page.nextCursor
  })
  if (pagingEnd === 'repeated_cursor') throw new ApiError('invalid_response')
  return items
}

/** Returns null, which ends an infinite query, if `cursor` is among `usedCursors`. */
export function getUnusedCursor(cursor: Cursor, usedCursors: Cursor[]): Cursor {
  return usedCursors.includes(cursor) ? null : cursor
}

/** Returns the paging options of an infinite query. */
export function getPagingOptions<Page extends { nextCursor: Cursor }>(
  fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<Page>
): PagingOptions<Page> {
  return {
    initialPageParam: null,
    async queryFn({ pageParam: cursor, signal }) {
      const page = await fetchPage(cursor, signal)
      // This is the previous page again, whose items the list would show twice.
      if (cursor !== null && page.nextCursor === cursor) throw new ApiError('invalid_response')
      return page
    },
    getNextPageParam: (page, _pages, _cursor, usedCursors) => getUnusedCursor(page.nextCursor, usedCursors)
  }
}
