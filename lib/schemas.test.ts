import * as z from 'zod'

import { timestampSchema } from './schemas'
import { countCharacters } from './text/text-length'

describe('timestampSchema', () => {
  it.each([
    '2027-01-09T10:30:00.000Z',
    '2027-01-09T10:30:00Z',
    '2027-01-09T10:30Z',
    '2027-01-09T10:30:00.000000Z',
    '2027-01-09T11:30:00+01:00',
    '2027-01-09T16:00:00+0530',
    '2027-01-09T07:30:00-03'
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
