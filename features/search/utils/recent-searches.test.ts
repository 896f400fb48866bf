import { addRecentSearch, NO_RECENT_SEARCHES } from './recent-searches'

function addQueries(queries) {
  return queries.reduce((recents, query) => addRecentSearch(recents, query), NO_RECENT_SEARCHES).queries
}

it('moves a repeated query to the front, whatever its case and accents', () => {
  expect(addQueries(['jose', 'roses', 'José'])).toEqual(['José', 'roses'])
})

it('keeps the eight most recent queries', () => {
  expect(addQueries([...'abcdefghi']).join('')).toBe('ihgfedcb')
})

it('does not record an empty query', () => {
  expect(addQueries([''])).toEqual([])
})
