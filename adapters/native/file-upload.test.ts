import { Readable } from 'node:stream'

import multer from 'multer'

import { streamUpload } from './file-upload'

const mockTask = { start: jest.fn(), cancel: jest.fn(), addListener: jest.fn(() => ({ remove() {} })) }

jest.mock('expo', () => ({ requireNativeModule: () => ({ FileUploadTask: jest.fn(() => mockTask) }) }))

function startUpload({ fileName = 'menu.pdf', ...fields } = {}) {
  const request = {
    url: 'https://shop.example/media',
    headers: { Authorization: 'Bearer token' },
    fieldName: 'file',
    mime: 'application/pdf',
    textFields: { fileName: 'قائمة "2".pdf', clientUploadId: '7' },
    signal: new AbortController().signal,
    onProgress() {},
    ...fields
  }
  return streamUpload(request, { name: fileName, uri: 'file:///menu.pdf' })
}

/** Parses the request that the native task would send for a file with `content`, as a site does. */
async function parseSentRequest(content) {
  const [, headers, prefix, , suffix] = mockTask.start.mock.lastCall
  const body = Buffer.from(prefix + content + suffix)
  const request = Object.assign(Readable.from([body]), {
    headers: { 'content-type': headers['Content-Type'], 'content-length': String(body.length) }
  })
  await new Promise((resolve) => multer().single('file')(request, {}, resolve))
  return request
}

beforeEach(() => jest.clearAllMocks())

it('frames the fields and the file as multipart form data', async () => {
  await startUpload()

  const { body, file } = await parseSentRequest('%PDF\r\n')

  expect({ ...body }).toEqual({ fileName: 'قائمة "2".pdf', clientUploadId: '7' })
  expect(file).toMatchObject({ originalname: 'menu.pdf', mimetype: 'application/pdf', buffer: Buffer.from('%PDF\r\n') })
})

it('keeps a quote in the file name from ending its header', async () => {
  await startUpload({ fileName: 'a"; name="b.pdf' })

  expect((await parseSentRequest('%PDF')).file).toMatchObject({ fieldname: 'file', size: 4 })
})

it("passes on the request's headers", async () => {
  await startUpload()

  expect(mockTask.start.mock.lastCall[1]).toMatchObject({ Authorization: 'Bearer token' })
})

it('returns a redirect without a second request', async () => {
  mockTask.start.mockResolvedValueOnce({ statusCode: 307, headers: { Location: 'https://other.example' }, body: '' })

  expect(await startUpload()).toMatchObject({ statusCode: 307 })
  expect(mockTask.start).toHaveBeenCalledTimes(1)
})

it('reports progress', () => {
  const onProgress = jest.fn()
  void startUpload({ onProgress })

  mockTask.addListener.mock.lastCall[1]({ byteCount: 512 })

  expect(onProgress).toHaveBeenCalledWith(512)
})

it('cancels the task when the signal aborts', () => {
  const controller = new AbortController()
  void startUpload({ signal: controller.signal })

  controller.abort()

  expect(mockTask.cancel).toHaveBeenCalledTimes(1)
})

it('sends nothing if the signal has already aborted', async () => {
  await expect(startUpload({ signal: AbortSignal.abort() })).rejects.toThrow('cancelled')

  expect(mockTask.start).not.toHaveBeenCalled()
})
