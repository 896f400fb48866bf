import { encodePath, isUrlUnderSite, resolveSiteUrl } from './url-path'

const SITE_URL = 'https://shop.example/store'

it('keeps an ID inside its path segment', () => {
  expect(encodePath`/chats/${'a/b?c#d'}/read`).toBe('/chats/a%2Fb%3Fc%23d/read')
})

it("resolves a path under the site's subdirectory", () => {
  expect(resolveSiteUrl(SITE_URL, '/media/1')).toBe('https://shop.example/store/media/1')
})

it.each([
  ['https://shop.example/store/media/1', true],
  ['HTTPS://Shop.Example:443/store/media/1', true],
  ['http://shop.example/store/media/1', false],
  ['https://shop.example/storefront/media/1', false],
  ['https://shop.example/store/../blog/1', false],
  ['https://cdn.example/store/media/1', false],
  ['not a URL', false]
])('%s is under the site: %s', (url, expected) => {
  expect(isUrlUnderSite(SITE_URL, url)).toBe(expected)
})
