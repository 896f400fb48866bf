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

describe('where the plugin’s header is expected', () => {
  const body = { code: 'rest_forbidden' }

  it.each([
    [401, 'unauthorized'],
    [403, 'forbidden'],
    [404, 'not_found'],
    [410, 'rejected']
  ])('maps status %i with the header to the plugin’s %s', (statusCode, kind) => {
    const error = createStatusError({ statusCode, headers: { 'shopbell-api': '1' }, body }, true)

    expect(error).toMatchObject({ kind, source: 'plugin', code: 'rest_forbidden' })
  })

  it.each([
    [401, 'host_unauthorized'],
    [403, 'host_refused'],
    [404, 'host_refused'],
    [408, 'unreachable'],
    [413, 'too_large'],
    [429, 'rate_limited'],
    [502, 'server']
  ])('maps status %i without the header to the host’s %s', (statusCode, kind) => {
    const error = createStatusError({ statusCode, headers: {}, body }, true)

    expect(error).toMatchObject({ kind, source: 'host', code: null })
  })
})

describe('where the plugin sets no header', () => {
  it.each([
    [401, '<h1>Members only</h1>', 'unauthorized'],
    [403, '<h1>Forbidden</h1>', 'host_refused'],
    [403, { code: 'forbidden' }, 'forbidden']
  ])('maps status %i with the text/html body %j to %s', (statusCode, body, kind) => {
    expect(createStatusError({ statusCode, headers: { 'Content-Type': 'text/html' }, body }, false).kind).toBe(kind)
  })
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
