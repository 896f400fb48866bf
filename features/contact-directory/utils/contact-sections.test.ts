import { contactSchema } from '@/features/contacts/schemas/contact.schema'

import { createContactListItems, findSectionIndex } from './contact-sections'

function createItems(names) {
  return createContactListItems(names.map((name) => contactSchema.parse({ id: name ?? 'unnamed', name })))
}

function getLabels(items) {
  return items.map((item) => (item.type === 'heading' ? item.letter : item.contact.name))
}

describe('createContactListItems', () => {
  it('inserts a heading before each letter', () => {
    expect(getLabels(createItems(['Álex', 'ana', 'Bea', null]))).toEqual(['A', 'Álex', 'ana', 'B', 'Bea', '#', null])
  })
})

describe('findSectionIndex', () => {
  const items = createItems(['Carlos', 'Eve', 'Grace'])

  it.each([
    ['A', 0],
    ['D', 2],
    ['E', 2],
    ['#', 5]
  ])('finds %s at index %i in a complete list', (letter, expectedIndex) => {
    expect(findSectionIndex(items, letter, { hasPreviousPage: false, hasNextPage: false })).toBe(expectedIndex)
  })

  it.each(['A', 'C', 'H'])('returns null for %s, which may start in a page that is not loaded', (letter) => {
    expect(findSectionIndex(items, letter, { hasPreviousPage: true, hasNextPage: true })).toBeNull()
  })
})
