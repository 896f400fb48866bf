import { QueryClient } from '@tanstack/react-query'

import { followCursors, getPagingOptions } from './paging'

describe('followCursors', () => {
  it.each([
    ['last_page', ['a', 'b', null], 3],
    ['repeated_cursor', ['a', 'a'], 2],
    ['repeated_cursor', ['a', 'b', 'a'], 3],
    ['page_limit', ['a', 'b', 'c', 'd', 'e'], 4]
  ])('ends with %s for the cursors %j', async (expectedEnd, cursors, expectedPageCount) => {
    const loadPage = jest.fn(async (_cursor, pageIndex) => cursors[pageIndex])

    expect(await followCursors(loadPage, { maxPageCount: 4 })).toBe(expectedEnd)
    expect(loadPage).toHaveBeenCalledTimes(expectedPageCount)
  })
})

describe('an infinite query', () => {
  function fetchTenPages(nextCursorByCursor) {
    const options = getPagingOptions(async (cursor) => ({ nextCursor: nextCursorByCursor[cursor] }))
    return new QueryClient().infiniteQuery({ queryKey: ['list'], ...options, pages: 10, gcTime: Infinity })
  }

  it('fails on a page that repeats its own cursor', async () => {
    await expect(fetchTenPages({ null: 'a', a: 'a' })).rejects.toMatchObject({ kind: 'invalid_response' })
  })

  it('ends when the cursors form a cycle', async () => {
    expect((await fetchTenPages({ null: 'a', a: 'b', b: 'a' })).pageParams).toEqual([null, 'a', 'b'])
  })
})
