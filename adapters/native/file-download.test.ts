import { fetch } from 'expo/fetch'

import { IDLE_TIMEOUT_MS, streamDownload } from './file-download'

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }))

function startDownload({ status = 200, headers = {}, chunks = [], isComplete = true, isAccepted = true }) {
  const body = new ReadableStream({
    start(controller) {
      chunks.forEach((chunk) => controller.enqueue(Uint8Array.from(chunk)))
      if (isComplete) controller.close()
    }
  })
  fetch.mockResolvedValue({ status, headers: new Headers(headers), body })
  const writtenBytes = []
  const request = {
    url: 'https://shop.example/a',
    headers: {},
    signal: new AbortController().signal,
    onProgress() {},
    shouldStoreBody: () => isAccepted
  }
  const result = streamDownload(request, { writeBytes: (chunk) => writtenBytes.push(...chunk) })
  return { result, writtenBytes }
}

describe('streamDownload', () => {
  afterEach(() => jest.useRealTimers())

  it('writes the chunks in order', async () => {
    const { result, writtenBytes } = startDownload({ chunks: [[], [1, 2], [3]] })

    await result

    expect(writtenBytes).toEqual([1, 2, 3])
  })

  it('returns the headers of a refused response and writes nothing', async () => {
    const { result, writtenBytes } = startDownload({
      headers: { 'Content-Type': 'text/html' },
      chunks: [[1]],
      isAccepted: false
    })

    expect(await result).toEqual({ statusCode: 200, headers: { 'content-type': 'text/html' } })
    expect(writtenBytes).toEqual([])
  })

  it('returns the status of a redirect instead of following it', async () => {
    const { result } = startDownload({ status: 302 })

    expect(await result).toMatchObject({ statusCode: 302 })
    expect(fetch).toHaveBeenLastCalledWith(expect.any(String), expect.objectContaining({ redirect: 'manual' }))
  })

  it('rejects a body that is shorter than its Content-Length', async () => {
    const { result } = startDownload({ headers: { 'Content-Length': '3' }, chunks: [[1, 2]] })

    await expect(result).rejects.toThrow('expected 3 bytes, received 2')
  })

  it('ignores the Content-Length of a compressed body', async () => {
    const { result } = startDownload({ headers: { 'Content-Length': '22', 'Content-Encoding': 'gzip' }, chunks: [[1]] })

    expect(await result).toMatchObject({ statusCode: 200 })
  })

  it('rejects when the body stalls', async () => {
    jest.useFakeTimers()
    const results = Promise.allSettled([startDownload({ chunks: [[1]], isComplete: false }).result])

    await jest.advanceTimersByTimeAsync(2 * IDLE_TIMEOUT_MS)

    expect(await results).toMatchObject([{ status: 'rejected' }])
  })
})
