import * as z from 'zod'

import {
  booleanSchema,
  createArraySchema,
  createEnumSchema,
  createLenientNullableSchema,
  createPageSchema,
  createRecordSchema,
  idSchema,
  numberSchema,
  timestampSchema
} from './schemas'
import { countCharacters } from './text/text-length'

describe('timestampSchema', () => {
  it.each([
    '2027-01-09T10:30:00.000Z',
    '2027-01-09T10:30:00Z',
    '2027-01-09T10:30Z',
    '2027-01-09T10:30:00.000000Z',
    '2027-01-09T11:30:00+01:00',
    '2027-01-09T16:00:00+0530',
    '2027-01-09T07:30:00-03',
    '2027-01-09 10:30:00+00'
  ])('normalises %s', (timestamp) => {
    expect(timestampSchema.parse(timestamp)).toBe('2027-01-09T10:30:00.000Z')
  })

  it.each(['2027-01-09T10:30:00', '2027-01-09', '2027-02-30T10:30:00.000Z', 'yesterday', 1799490600])(
    'rejects %s',
    (timestamp) => {
      expect(timestampSchema.safeParse(timestamp).success).toBe(false)
    }
  )
})

it('limits a string by the count that the character counter shows', () => {
  const text = '🌷🌷'

  expect(z.string().length(countCharacters(text)).max(2).parse(text)).toBe(text)
})

it.each([{}, { count: null }, { count: 'many' }])('parses a lenient nullable field of %j as null', (record) => {
  expect(z.object({ count: createLenientNullableSchema(numberSchema) }).parse(record)).toEqual({ count: null })
})

describe('a lenient schema', () => {
  const SCHEMAS = {
    id: idSchema,
    number: numberSchema,
    boolean: booleanSchema,
    enum: createEnumSchema(['approved']),
    array: createArraySchema(z.string()),
    record: createRecordSchema(z.string())
  }

  it.each([
    ['id', 7, '7'],
    ['number', '12', 12],
    ['number', '-33.8688', -33.8688],
    ['boolean', 1, true],
    ['boolean', '0', false],
    ['boolean', 'false', false],
    ['enum', 'APPROVED', 'approved'],
    ['array', { 0: 'a', 2: 'c' }, ['a', 'c']],
    ['record', ['4512'], { 0: '4512' }],
    ['record', [], {}]
  ])('parses the %s %j as %j', (type, value, expected) => {
    expect(SCHEMAS[type].parse(value)).toEqual(expected)
  })

  it.each([
    ['id', null],
    ['id', 2 ** 53],
    ['number', ''],
    ['number', '1,024'],
    ['number', null],
    ['boolean', 2],
    ['array', { error: 'none' }]
  ])('rejects the %s %j', (type, value) => {
    expect(SCHEMAS[type].safeParse(value).success).toBe(false)
  })

  it('declares only the canonical type in its JSON Schema', () => {
    const { properties } = z.toJSONSchema(createPageSchema(z.object(SCHEMAS)), { io: 'input' })

    expect(properties.items.items).toMatchObject({
      required: Object.keys(SCHEMAS),
      properties: {
        id: { type: 'string' },
        number: { type: 'number' },
        boolean: { type: 'boolean' },
        enum: { enum: ['approved'] },
        array: { type: 'array' },
        record: { type: 'object' }
      }
    })
  })
})
