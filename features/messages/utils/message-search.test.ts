import { parseSearchQuery } from '@/lib/text/text-search'
import { createMessage, createTimestamp } from '@/test/helpers/records'

import { matchesMessage } from './message-search'

const RITA = { name: 'Rita Gómez' }

function createMedia(fileName, mime) {
  return { id: 'media-1', fileName, mime, sizeBytes: 1, url: '/media/1', createdAt: createTimestamp(0) }
}

it.each([
  ['rita street', { body: '18 Alder Street' }],
  ['street gomez', { body: '18 Alder Street' }],
  ['order #4512', { body: 'Add it to order 4512' }],
  ['order#4512', { body: 'Add it to order 4512' }],
  ['order 4512', { body: 'Add it to order #4512' }],
  ['invoice', { type: 'file', media: createMedia('Invoice 12.pdf', 'application/pdf') }],
  ['studio', { type: 'location', location: { latitude: 1, longitude: 2, name: 'Hartley Studio' } }],
  ['lindqvist', { type: 'contact', contactCard: { name: 'Bea Lindqvist', phone: '+12025550112' } }],
  ['555-0112', { type: 'contact', contactCard: { name: 'Bea Lindqvist', phone: '+12025550112' } }]
])('finds "%s" in %j', (input, fields) => {
  expect(matchesMessage(createMessage(fields), RITA, parseSearchQuery(input))).toBe(true)
})

it.each([
  ['rita', { body: '18 Alder Street' }],
  ['maya street', { body: '18 Alder Street' }],
  ['4512', { type: 'image', media: createMedia('IMG_4512.jpg', 'image/jpeg') }],
  ['null', { type: 'location', location: { latitude: 1, longitude: 2 } }]
])('does not find "%s" in %j', (input, fields) => {
  expect(matchesMessage(createMessage(fields), RITA, parseSearchQuery(input))).toBe(false)
})
