import * as z from 'zod'

import { limitCharacters, timestampSchema } from './schemas'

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

describe('limitCharacters', () => {
  const schema = z.string().check(limitCharacters(2, 'tooLong'))

  it('counts an emoji as one character', () => {
    expect(schema.parse('🌷🌷')).toBe('🌷🌷')
  })

  it('reports the message for a longer text', () => {
    expect(schema.safeParse('abc').error.issues).toMatchObject([{ message: 'tooLong' }])
  })
})
