import { formatPhoneNumber, normalizePhoneNumber } from './phone-number'

describe('normalizePhoneNumber', () => {
  it.each([
    ['+1 202-555-0123', 'GB', '+12025550123'],
    [' (202) 555.0123 ', 'US', '+12025550123'],
    ['1 202 555 0123', 'US', '+12025550123'],
    ['tel:+12025550123', 'US', '+12025550123'],
    ['\u202a+1\u00a0(202)\u202f555\u20110123\u202c', 'US', '+12025550123'],
    ['＋１２０２５５５０１２３', 'US', '+12025550123'],
    ['+١٢٠٢٥٥٥٠١٢٣', 'EG', '+12025550123'],
    ['020 7946 0123', 'GB', '+442079460123'],
    ['+44 (0)20 7946 0123', 'US', '+442079460123'],
    ['0044 20 7946 0123', 'US', '+442079460123'],
    ['+12025550123', null, '+12025550123'],
    ['+12025550123', '419', '+12025550123']
  ])('reads %j in %s as %s', (input, defaultCountry, expectedPhone) => {
    expect(normalizePhoneNumber(input, defaultCountry)).toBe(expectedPhone)
  })

  it.each(['', 'Maya', '555 0123', '202 555 01234', '+999 202 555 0123'])('rejects %j', (input) => {
    expect(normalizePhoneNumber(input, 'US')).toBeNull()
  })

  it('rejects a national number when the country is unknown', () => {
    expect(normalizePhoneNumber('202 555 0123', null)).toBeNull()
  })
})

describe('formatPhoneNumber', () => {
  it('groups the digits', () => {
    expect(formatPhoneNumber('+12025550142')).toBe('+1 202 555 0142')
  })

  it('returns an unparsable value unchanged', () => {
    expect(formatPhoneNumber('unknown')).toBe('unknown')
  })
})
