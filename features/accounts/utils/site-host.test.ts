import { URL as PhoneUrl } from 'whatwg-url-minimum'

import { getAsciiHost } from './site-host'

const originalUrl = globalThis.URL
beforeAll(() => void Object.assign(globalThis, { URL: PhoneUrl }))
afterAll(() => void Object.assign(globalThis, { URL: originalUrl }))

it.each([
  ['https://shop.example:8443', 'shop.example:8443'],
  ['https://other.example/shop.example', 'other.example'],
  ['https://sh\u043Ep.example', 'xn--shp-ted.example']
])('shows %s as %s with the phone’s URL class', (siteUrl, expectedHost) => {
  expect(getAsciiHost(siteUrl)).toBe(expectedHost)
})
