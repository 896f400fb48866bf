import { createStatusError } from './api-error'

it.each([
  [302, {}, 'redirected'],
  [401, {}, 'unauthorized'],
  [401, { 'WWW-Authenticate': 'Basic realm="staging"' }, 'unreachable'],
  [403, {}, 'forbidden'],
  [422, {}, 'rejected'],
  [429, {}, 'rate_limited'],
  [503, {}, 'server']
])('maps status %i with headers %j to %s', (statusCode, headers, expectedKind) => {
  expect(createStatusError({ statusCode, headers, body: null }).kind).toBe(expectedKind)
})

it.each([
  ['120', 120_000],
  ['Mon, 04 May 2020 10:00:00 GMT', 0],
  ['soon', null]
])('reads Retry-After "%s" as %s ms', (header, expectedMs) => {
  expect(createStatusError({ statusCode: 429, headers: { 'retry-after': header }, body: null }).retryAfterMs).toBe(
    expectedMs
  )
})

it('measures a Retry-After date from the site’s clock', () => {
  const headers = { 'retry-after': 'Mon, 04 May 2020 10:00:30 GMT', date: 'Mon, 04 May 2020 10:00:00 GMT' }

  expect(createStatusError({ statusCode: 503, headers, body: null }).retryAfterMs).toBe(30_000)
})
