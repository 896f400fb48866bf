import { contactSchema } from '../schemas/contact.schema'
import { getContactSortKey, getLetterSortKey, getSectionLetter } from './contact-order'

const ORDERED_NAMES = ['ana', 'Ana Ribeiro', 'Émile', 'Eve', 'Zoe', 'ليلى', '24h Couriers', null]

function createContact(name) {
  return contactSchema.parse({ id: 'contact-1', name, phone: '+12025550142' })
}

it('sorts Latin names, then other scripts, then symbols, then contacts without a name', () => {
  const sortKeys = ORDERED_NAMES.map((name) => getContactSortKey(createContact(name)))

  expect([...sortKeys].sort()).toEqual(sortKeys)
})

it.each([
  ['E', 'Émile'],
  ['F', 'Zoe'],
  ['#', 'ليلى']
])('starts index letter %s at %s', (letter, expectedName) => {
  const firstName = ORDERED_NAMES.find((name) => getContactSortKey(createContact(name)) >= getLetterSortKey(letter))

  expect(firstName).toBe(expectedName)
})

it.each([
  ['émile', 'E'],
  ['أحمد', 'ا'],
  ['24h Couriers', '#'],
  [null, '#']
])('lists %j under %s', (name, expectedLetter) => {
  expect(getSectionLetter(createContact(name))).toBe(expectedLetter)
})
