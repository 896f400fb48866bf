import { isSendable } from './media-type'

it.each([
  ['application/pdf', [], true],
  ['text/plain; charset=utf-8', [], true],
  ['audio/ogg; codecs=opus', [], true],
  ['image/webp', [], false],
  ['application/zip', [], false],
  ['application/zip', ['application/zip'], true]
])('isSendable for %s with the extraFileTypes %j returns %s', (mime, extraFileTypes, expected) => {
  expect(isSendable({ mime, sizeBytes: 1000 }, extraFileTypes)).toBe(expected)
})
