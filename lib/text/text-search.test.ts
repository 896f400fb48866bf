import fc from 'fast-check'

import { findMatchRanges, matchesSearchQuery, normalizeSearchText, parseSearchQuery } from './text-search'

function isMatch(text, input) {
  return matchesSearchQuery(normalizeSearchText(text), parseSearchQuery(input))
}

function getMatchedTexts(text, input) {
  return findMatchRanges(text, parseSearchQuery(input)).map(({ start, end }) => text.slice(start, end))
}

describe('matchesSearchQuery', () => {
  it.each([
    ['José Álvarez', 'jose'],
    ['Jose Alvarez', 'JOSÉ'],
    ['José Álvarez', '  alvarez   jose '],
    ['Søren Weiß', 'soren weiss'],
    ['Đặng Thị', 'dang thi'],
    ['İpek Yıldız', 'ipek yildiz'],
    ["Liam O'Brien", 'o’brien'],
    ['أَحْمَد', 'احمد'],
    ['Maya', '\u200eMaya\u200e']
  ])('finds %s with %j', (text, input) => {
    expect(isMatch(text, input)).toBe(true)
  })

  it.each([
    ['+12025550123', '+1 202-555-0123'],
    ['+12025550123', '5550123'],
    ['+12025550123', '(202) 555.0123'],
    ['+12025550123', '0123'],
    ['+12025550123', '001 202 555'],
    ['+12025550123', '\u202a+1\u00a0202\u2011555\u20110123\u202c'],
    ['+12025550123', '٥٥٥٠١٢٣'],
    ['+442079460123', '020 7946 0123'],
    ['+442079460123', '+44 (0)20 7946 0123'],
    ['Call 202-555-0123', '2025550123'],
    ['Maya\n+12025550123', 'maya 555-0123']
  ])('finds the phone number in %j with %j', (text, input) => {
    expect(isMatch(text, input)).toBe(true)
  })

  it('does not find a phone number with one different digit', () => {
    expect(isMatch('+12025550123', '555-0124')).toBe(false)
  })

  it.each(['(', '*', '%', '&', '.', '[a-z]', '\\', '+', '$'])('treats %s as literal text', (input) => {
    expect([isMatch(`roses ${input} lilies`, input), isMatch('roses', input)]).toEqual([true, false])
  })

  it('requires every term', () => {
    expect(isMatch('Maya Collins', 'maya rosen')).toBe(false)
  })

  it('finds any text with itself', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => isMatch(`a${text}`, `a${text}`)),
      { seed: 1 }
    )
  })
})

describe('findMatchRanges', () => {
  it.each([
    ['Daniel Rosen', 'rose', ['Rose']],
    ['Rose, rose', 'rose', ['Rose', 'rose']],
    ['Jose\u0301 Ruiz', 'jose', ['Jose\u0301']],
    ['Große Straße 4', 'strasse', ['Straße']],
    ['🌹🌹 roses', 'rose', ['rose']],
    ['+1 202 555 0123', '5550123', ['555 0123']],
    ['Rosemary', 'sem rose', ['Rosem']],
    ['Rosemary', ' ', []]
  ])('in %j for %j covers %j', (text, input, expectedTexts) => {
    expect(getMatchedTexts(text, input)).toEqual(expectedTexts)
  })
})
