import { createPairingRequestSchema, isPairingLink, parsePairingLink, parseQrPayload } from './pairing-input'

function parseTypedInput(input: { siteUrl?: string; pairingCode?: string }, isHttpAllowed = false) {
  return createPairingRequestSchema(isHttpAllowed).safeParse({ siteUrl: 'shop.example', pairingCode: 'K7M2', ...input })
}

describe('a typed address', () => {
  it.each([
    ['shop.example', 'https://shop.example'],
    ['HTTPS://Shop.Example/store/ ', 'https://shop.example/store'],
    ['shop.example/Store//', 'https://shop.example/Store'],
    ['https://shop.example:443/', 'https://shop.example'],
    ['shop.example:8443/store', 'https://shop.example:8443/store'],
    ['https:/shop.example', 'https://shop.example'],
    ['https://shop.example/store?page=app#code', 'https://shop.example/store'],
    ['\u200eshop.example\u00a0\n', 'https://shop.example'],
    ['ｓｈｏｐ．ｅｘａｍｐｌｅ', 'https://shop.example']
  ])('%j is normalised to %s', (siteUrl, expected) => {
    expect(parseTypedInput({ siteUrl }).data?.siteUrl).toBe(expected)
  })

  it.each([
    ['  ', 'missing_address'],
    ['my shop', 'invalid_address'],
    ['shop', 'invalid_address'],
    ['https//shop.example', 'invalid_address'],
    ['nora@shop.example', 'invalid_address'],
    ['https://shop.example@other.example', 'invalid_address'],
    ['ftp://shop.example', 'invalid_address'],
    ['shop.example/index.php?rest_route=/shopbell/v1', 'query_address'],
    ['http://shop.example', 'insecure_address']
  ])('%j is refused as %s', (siteUrl, expected) => {
    expect(parseTypedInput({ siteUrl }).error?.issues).toMatchObject([{ path: ['siteUrl'], message: expected }])
  })

  it('may use HTTP when the entry point allows it', () => {
    expect(parseTypedInput({ siteUrl: 'http://shop.example' }, true).data?.siteUrl).toBe('http://shop.example')
  })
})

describe('a typed code', () => {
  it.each([' k7M2 ', '\tk7M2\r\n', '\u200bk7M2\u200f'])('%j is trimmed and keeps its case', (pairingCode) => {
    expect(parseTypedInput({ pairingCode }).data?.pairingCode).toBe('k7M2')
  })

  it('is refused when blank', () => {
    expect(parseTypedInput({ pairingCode: ' ' }).error?.issues).toMatchObject([{ message: 'missing_code' }])
  })

  it('is refused when longer than 512 characters', () => {
    expect(parseTypedInput({ pairingCode: 'x'.repeat(513) }).error?.issues).toMatchObject([
      { message: 'code_too_long' }
    ])
  })
})

describe('a QR payload', () => {
  it.each([
    ['compact JSON', '{"siteUrl":"https://shop.example/store","pairingCode":"4512"}'],
    ['escaped slashes', '{"siteUrl":"https:\\/\\/Shop.Example\\/store\\/","pairingCode":"4512"}'],
    ['a byte order mark', '\ufeff{"siteUrl":"https://shop.example/store","pairingCode":"4512"}\r\n'],
    ['a numeric code', '{"siteUrl":"https://shop.example/store","pairingCode":4512}'],
    ['an unknown field', '{"pairingCode":"4512","siteUrl":"https://shop.example/store","theme":"blue"}']
  ])('with %s yields the normalised request', (_description, text) => {
    expect(parseQrPayload(text, false).request).toEqual({ siteUrl: 'https://shop.example/store', pairingCode: '4512' })
  })

  it.each([
    'WIFI:T:WPA;S:Shop;P:secret;;',
    'https://cafe.example/menu',
    '4512',
    'null',
    '{"siteUrl":"https://shop.example"}'
  ])('%j is a foreign code', (text) => {
    expect(parseQrPayload(text, false)).toEqual({ error: 'foreign_code' })
  })

  it.each([
    ['{"siteUrl":"https://shop.example","pairingCode":"4512",}', 'damaged_code'],
    ['// Shopbell\n{"siteUrl":"https://shop.example","pairingCode":"4512"}', 'damaged_code'],
    ['{"siteUrl":"file:///etc","pairingCode":"4512"}', 'damaged_code'],
    ['{"siteUrl":"https://shop.example/?rest_route=%2Fshopbell","pairingCode":"4512"}', 'query_address']
  ])('%j is refused as %s', (text, expected) => {
    expect(parseQrPayload(text, false)).toEqual({ error: expected })
  })

  it('with an HTTP address is insecure', () => {
    const text = '{"siteUrl":"http://shop.example","pairingCode":"4512"}'

    expect(parseQrPayload(text, false)).toEqual({ error: 'insecure_address' })
  })
})

describe('a pairing link', () => {
  it.each([
    'shopbell://pair?siteUrl=https%3A%2F%2Fshop.example%2Finbox&pairingCode=K7M2',
    'shopbell://pair/?pairingCode=K7M2&siteUrl=https://Shop.Example/inbox/',
    'SHOPBELL://PAIR?siteUrl=shop.example/inbox&pairingCode=%20K7M2&utm_source=mail#top'
  ])('yields the normalised request for %s', (url) => {
    expect(isPairingLink(url)).toBe(true)
    expect(parsePairingLink(url, false)).toEqual({
      request: { siteUrl: 'https://shop.example/inbox', pairingCode: 'K7M2' }
    })
  })

  it.each([
    ['siteUrl=http://shop.example&pairingCode=K7M2', 'insecure_address'],
    ['siteUrl=https://shop.example/?rest_route=/inbox&pairingCode=K7M2', 'query_address'],
    ['siteUrl=https://shop.example@other.example&pairingCode=K7M2', 'damaged_code'],
    ['siteUrl=https://shop.example', 'damaged_code'],
    ['', 'damaged_code']
  ])('refuses the query %j as %s', (query, error) => {
    expect(parsePairingLink(`shopbell://pair?${query}`, false)).toEqual({ error })
  })

  it.each(['shopbell://expo-development-client/?url=x', 'shopbell://pairs?siteUrl=x', 'https://pair?siteUrl=x'])(
    'is not recognised in %s',
    (url) => {
      expect(isPairingLink(url)).toBe(false)
    }
  )
})
