import * as z from 'zod'

import { createRecordDefaults } from './record-defaults'

const orderSchema = z.object({
  id: z.string().nullable(),
  note: z.string().nullable().default(null),
  tags: z.array(z.string()).nullable().default([]),
  isTaxed: z.boolean().default(true)
})
const { omitDefaults, restoreDefaults } = createRecordDefaults(orderSchema)

it('omits the fields that have their default value', () => {
  expect(omitDefaults({ id: '1', note: null, tags: [], isTaxed: true })).toStrictEqual({ id: '1' })
})

describe.each([
  { id: '1', note: null, tags: [], isTaxed: true },
  { id: '1', note: 'Gift', tags: ['roses'], isTaxed: true },
  { id: null, note: '', tags: null, isTaxed: false }
])('%j without its defaults', (order) => {
  it('is restored', () => {
    expect(restoreDefaults(omitDefaults(order))).toStrictEqual(order)
  })

  it('is parsed as the whole record by the schema', () => {
    expect(orderSchema.parse(omitDefaults(order))).toStrictEqual(order)
  })
})
