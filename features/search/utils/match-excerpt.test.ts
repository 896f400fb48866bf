import { parseSearchQuery } from '@/lib/text/text-search'

import { getMatchExcerpt } from './match-excerpt'

it.each([
  ['Two of the roses arrived wilted.', 'rose', 'Two of the roses arrived wilted.'],
  ['For the wedding we would like twelve white roses', 'rose', '…twelve white roses'],
  ['https://shop.example/catalogue/roses', 'rose', '…roses'],
  ['No match in this message at all', 'rose', 'No match in this message at all']
])('excerpts %j for %j as %j', (text, input, expectedExcerpt) => {
  expect(getMatchExcerpt(text, parseSearchQuery(input))).toBe(expectedExcerpt)
})
