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

  it.each(['ftp://shop.example/file', 'javascript:alert(1)', '//shop.example/sale'])('does not link %s', (source) => {
    expect(parseFormattedText(source)).toEqual([{ text: source, styles: [] }])
  })

  function findUrls(source, country = 'US') {
    return parseFormattedText(source, country).flatMap(({ url }) => url ?? [])
  }

  it.each([
    ['See www.flowers.store/roses.', 'http://www.flowers.store/roses'],
    ['(WWW.fern.garden)', 'http://WWW.fern.garden'],
    ['www.flores.es', 'http://www.flores.es'],
    ['at Fernandfield.co.uk today', 'http://Fernandfield.co.uk'],
    ['wa.me/12025550177', 'http://wa.me/12025550177'],
    ['maya_c@flowers.store, thanks', 'mailto:maya_c@flowers.store'],
    ['Ring Paulo on +1 202 555 0177.', 'tel:+12025550177'],
    ['Paulo: (202) 555-0177', 'tel:+12025550177'],
    ['call me on 2025550177', 'tel:+12025550177'],
    ['رقمي +٩٧١ ٥٠ ١٢٣ ٤٥٦٧', 'tel:+971501234567'],
    ['https://shop.example/?tel=202-555-0177', 'https://shop.example/?tel=202-555-0177']
  ])('finds the link in %j', (source, url) => {
    expect(findUrls(source)).toEqual([url])
  })

  it('reads a national phone number in the given country', () => {
    expect(findUrls('020 7946 0958', 'GB')).toEqual(['tel:+442079460958'])
  })

  it.each([
    'Thanks.Is it ready?',
    'ok.so tomorrow',
    'Gracias.es para hoy',
    'Got them.Delivery was quick',
    'awww.thanks',
    'www.thanks',
    'invoice.pdf',
    'order 4512',
    '2025550177',
    'My order number is 202-555-0177',
    '#202 555 0177',
    '2027-01-13 10:00'
  ])('finds no link in %j', (source) => {
    expect(findUrls(source)).toEqual([])
  })

  it('replaces a tab with a space', () => {
    expect(parseFormattedText('مرحبا\tبكم')).toEqual([{ text: 'مرحبا بكم', styles: [] }])
  })
})

describe('stripFormatting', () => {
  it('returns one line without markers', () => {
    expect(stripFormatting('*Sale*\r\n\r\n_today_ only ')).toBe('Sale today only')
  })
})
