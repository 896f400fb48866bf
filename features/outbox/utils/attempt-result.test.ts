import { ApiError, createStatusError } from '@/lib/network/api-error'
import { API_HEADER } from '@/lib/network/site-response'

import { classifyAttempt } from './attempt-result'

const MEGABYTE = 1024 * 1024
const TEXT_ENTRY = { content: { type: 'text' }, attachment: null }

function createUploadEntry(sizeBytes) {
  return { content: { type: 'file' }, attachment: { sizeBytes } }
}

function createPluginError(statusCode, { code = 'error', headers = {} } = {}) {
  return createStatusError({ statusCode, headers: { [API_HEADER]: '1', ...headers }, body: { code } }, true)
}

function createHostError(statusCode, headers = {}) {
  return createStatusError({ statusCode, headers, body: '<html>' }, true)
}

function classifyError(error, fields = {}) {
  const defaults = { entry: TEXT_ENTRY, isSiteDown: false, earlierCauses: [], uploadedBytes: 0, isForeground: true }
  return classifyAttempt({ ...defaults, error, ...fields })
}

describe('an outage', () => {
  it.each([408, 502, 503, 504, 522])('keeps an entry pending after any number of %d responses', (statusCode) => {
    const result = classifyError(createHostError(statusCode), { earlierCauses: Array(1000).fill('unreachable') })

    expect(result).toEqual({ type: 'wait', cause: 'unreachable', delayMs: null })
  })

  it.each(['offline', 'unreachable', 'invalid_response'])('keeps an entry pending when the error is %s', (kind) => {
    expect(classifyError(new ApiError(kind))).toEqual({ type: 'wait', cause: kind, delayMs: null })
  })

  it.each([302, 401, 403, 404, 500])(
    'keeps an entry pending while the host answers %d to every request',
    (statusCode) => {
      expect(classifyError(createHostError(statusCode), { isSiteDown: true })).toMatchObject({
        type: 'wait',
        delayMs: null
      })
    }
  )

  it.each([
    { statusCode: 429, retryAfter: '600', delayMs: 600_000 },
    { statusCode: 429, retryAfter: '0', delayMs: null },
    { statusCode: 503, retryAfter: '600', delayMs: null }
  ])('has the delay $delayMs after $statusCode with Retry-After $retryAfter', ({ statusCode, retryAfter, delayMs }) => {
    expect(classifyError(createHostError(statusCode, { 'Retry-After': retryAfter }))).toMatchObject({ delayMs })
  })
})

describe('a 500', () => {
  it.each([
    [[], { type: 'wait', delayMs: 3000 }],
    [['unreachable', 'unreachable', 'site_error'], { type: 'wait', delayMs: 7000 }],
    [['site_error', 'site_error'], { type: 'failure', reason: 'site_error' }]
  ])('after the waits %j results in %j', (earlierCauses, expectedResult) => {
    expect(classifyError(createPluginError(500), { earlierCauses })).toMatchObject(expectedResult)
  })
})

describe('a refusal', () => {
  it.each([
    ['not_allowed', createPluginError(403)],
    ['window_expired', createPluginError(409, { code: 'window_expired' })],
    ['unknown', createPluginError(422)],
    ['file_too_large', createHostError(413)]
  ])('is final at once with the reason %s', (reason, error) => {
    expect(classifyError(error)).toEqual({ type: 'refusal', reason })
  })

  it('is not final if it comes from the host just after an outage', () => {
    expect(classifyError(createHostError(403), { earlierCauses: ['site_blocked'] })).toMatchObject({ type: 'wait' })
  })

  it('is final if the host repeats it while /me succeeds', () => {
    const result = classifyError(createHostError(403), { earlierCauses: ['request_blocked'] })

    expect(result).toEqual({ type: 'refusal', reason: 'host_refused' })
  })
})

describe('an interrupted upload', () => {
  const error = new ApiError('unreachable')

  it.each([
    { sizeBytes: 30_000, uploadedBytes: 100 * 30_000, type: 'wait' },
    { sizeBytes: 100 * MEGABYTE, uploadedBytes: 299 * MEGABYTE, type: 'wait' },
    { sizeBytes: 100 * MEGABYTE, uploadedBytes: 300 * MEGABYTE, type: 'failure' }
  ])(
    'results in a $type after $uploadedBytes bytes of a file of $sizeBytes bytes',
    ({ sizeBytes, uploadedBytes, type }) => {
      expect(classifyError(error, { entry: createUploadEntry(sizeBytes), uploadedBytes })).toMatchObject({ type })
    }
  )

  it('waits for the foreground when it has used its budget in the background', () => {
    const fields = { entry: createUploadEntry(100 * MEGABYTE), uploadedBytes: 300 * MEGABYTE, isForeground: false }

    expect(classifyError(error, fields)).toEqual({ type: 'wait', cause: 'background', delayMs: Infinity })
  })
})
