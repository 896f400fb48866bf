import { parseFormattedText, stripFormatting } from './text-formatting'

describe('parseFormattedText', () => {
  it.each([
    ['*Sale*', 'bold'],
    ['_Sale_', 'italic'],
    ['~Sale~', 'strikethrough'],
    ['`Sale`', 'monospace'],
    ['```Sale```', 'monospace']
  ])('parses %s as %s', (source, style) => {
    expect(parseFormattedText(source)).toEqual([{ text: 'Sale', styles: [style] }])
  })

  it.each(['2*3*4', 'a * b * c', 'snake_case_name', '*unclosed', '*two\nlines*', '*****', '~5 to ~10 days', '``'])(
    'leaves %j unchanged',
    (source) => {
      expect(parseFormattedText(source)).toEqual([{ text: source, styles: [] }])
    }
  )

  it('combines nested styles', () => {
    expect(parseFormattedText('*very _rare_*')).toEqual([
      { text: 'very ', styles: ['bold'] },
      { text: 'rare', styles: ['bold', 'italic'] }
    ])
  })

  it('accepts punctuation and emoji next to a marker', () => {
    expect(parseFormattedText('💐*$68*.')).toContainEqual({ text: '$68', styles: ['bold'] })
  })

  it('keeps markers inside monospace text', () => {
    expect(parseFormattedText('`*a*`')).toEqual([{ text: '*a*', styles: ['monospace'] }])
  })

  it.each(['https://shop.example/a_b_c', 'https://shop.example/_a_/~b~/c', 'https://shop.example/item_'])(
    'keeps the markers in the link %s',
    (url) => {
      expect(parseFormattedText(`*Sale* ${url}`)).toEqual([
        { text: 'Sale', styles: ['bold'] },
        { text: ' ', styles: [] },
        { text: url, styles: [], url }
      ])
    }
  )

  it.each([
    ['*', 'bold'],
    ['_', 'italic']
  ])('excludes a surrounding %s from a link', (marker, style) => {
    const url = 'https://shop.example/sale'

    expect(parseFormattedText(`${marker}${url}${marker}`)).toEqual([{ text: url, styles: [style], url }])
  })

  it.each(['ftp://shop.example/file', 'javascript:alert(1)', 'maya@example.com', '//shop.example/sale'])(
    'does not link %s',
    (source) => {
      expect(parseFormattedText(source)).toEqual([{ text: source, styles: [] }])
    }
  )

  it('replaces a tab with a space', () => {
    expect(parseFormattedText('مرحبا\tبكم')).toEqual([{ text: 'مرحبا بكم', styles: [] }])
  })
})

describe('stripFormatting', () => {
  it('returns one line without markers', () => {
    expect(stripFormatting('*Sale*\r\n\r\n_today_ only ')).toBe('Sale today only')
  })
})
