import fc from 'fast-check'

import { getFileName, getSafeFileName } from './file-name'

describe('getFileName', () => {
  it.each([
    ['Wedding quote.PDF', 'application/pdf', 'Wedding quote.PDF'],
    ['Invoice 12.5', 'application/pdf', 'Invoice 12.5.pdf'],
    [null, 'image/jpeg', 'image.jpg'],
    [' ', 'audio/ogg; codecs=opus', 'audio.ogg'],
    ['invoice\u202efdp.exe', 'application/octet-stream', 'invoicefdp.exe']
  ])('names %j of type %s as %s', (fileName, mime, expected) => {
    expect(getFileName({ fileName, mime })).toBe(expected)
  })
})

describe('getSafeFileName', () => {
  it.each([
    ['فاتورة (2).txt', 'فاتورة (2).txt'],
    ['../../accounts.txt', '__.._accounts.txt'],
    ['..', '_'],
    ['50% "off" [new]?.txt', '50_ _off_ _new__.txt']
  ])('stores %j as %j', (fileName, expected) => {
    expect(getSafeFileName({ fileName, mime: 'text/plain' })).toBe(expected)
  })

  it('shortens a long name and keeps its extension', () => {
    const safeName = getSafeFileName({ fileName: `${'🌷'.repeat(400)}.pdf`, mime: 'application/pdf' })

    expect(safeName).toBe(`${'🌷'.repeat(60)}.pdf`)
  })

  it('returns one path segment for any name', () => {
    const fileNames = fc.string({ unit: fc.constantFrom('.', '/', '\\', '%', '\0', '\n', ' ', 'a') })

    fc.assert(
      fc.property(fileNames, (fileName) => {
        expect(getSafeFileName({ fileName, mime: 'text/plain' })).toMatch(/^\w[\w. ]*$/)
      }),
      { seed: 1 }
    )
  })
})
