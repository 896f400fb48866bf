import { createResultItems } from './result-items'

const EMPTY_GROUP = { items: [], nextCursor: null, totalCount: 0 }

function createPage(contactIds) {
  const contacts = { items: contactIds.map((id) => ({ id })), nextCursor: null, totalCount: 12 }
  return { chats: EMPTY_GROUP, messages: EMPTY_GROUP, contacts }
}

it('shows three results of each non-empty group on the All tab', () => {
  expect(createResultItems([createPage(['a', 'b', 'c', 'd'])], 'all')).toMatchObject([
    { type: 'heading', kind: 'contacts', totalCount: 12, isTruncated: true },
    { key: 'contact:a' },
    { key: 'contact:b' },
    { key: 'contact:c' }
  ])
})

it('lists a result once when two pages contain it', () => {
  const items = createResultItems([createPage(['a', 'b']), createPage(['b', 'c'])], 'contacts')

  expect(items.map((item) => item.key)).toEqual(['contacts', 'contact:a', 'contact:b', 'contact:c'])
})
