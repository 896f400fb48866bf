import { fetch } from 'expo/fetch'

import { streamUpload } from './file-upload'

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }))

const REQUEST = { url: 'https://shop.example/media', headers: {}, signal: new AbortController().signal }

/** Like the real `fetch`, the mock reports a redirect only in `manual` mode. */
function mockPreflightStatus(status) {
  fetch.mockImplementation(async (_url, { redirect }) => ({ status: redirect === 'manual' ? status : 200 }))
}

function createFile() {
  return { upload: jest.fn(async () => ({ status: 201, headers: {}, body: '{"id":"7"}' })) }
}

describe('streamUpload', () => {
  it('uploads the file after the site has refused the empty preflight', async () => {
    mockPreflightStatus(422)

    const response = await streamUpload(REQUEST, createFile())

    expect(response).toMatchObject({ statusCode: 201, body: '{"id":"7"}' })
  })

  it.each([301, 302, 307, 308])('does not send the file to a URL that redirects with status %d', async (status) => {
    mockPreflightStatus(status)
    const file = createFile()

    const response = await streamUpload(REQUEST, file)

    expect(response.statusCode).toBe(status)
    expect(file.upload).not.toHaveBeenCalled()
  })
})
