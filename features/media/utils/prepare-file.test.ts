import { createFakeMediaAdapters } from '@/test/fakes/media'

import { BYTES_PER_MEGABYTE } from './media-type'
import { identifyFile, prepareFile } from './prepare-file'

let adapters = createFakeMediaAdapters()

beforeEach(() => {
  adapters = createFakeMediaAdapters()
})

function preparePickedFile(file, requiredType?, maxUploadBytes = null) {
  const pickedFile = identifyFile(adapters.fileStorage.createTemporaryFile(file))
  return prepareFile(pickedFile, adapters, { requiredType, maxUploadBytes })
}

describe('prepareFile', () => {
  it.each([
    ['roses.HEIC', 'image/heic'],
    ['roses.heic', 'application/octet-stream'],
    ['roses.heic', null]
  ])('converts a 200 KB %s reported as %s to JPEG', async (fileName, mime) => {
    const result = await preparePickedFile({ fileName, mime, sizeBytes: 200_000 })

    expect(result).toMatchObject({ file: { mime: 'image/jpeg', fileName: 'roses.jpg' } })
  })

  it.each([
    ['image/png', 5],
    ['video/mp4', 16],
    ['audio/mpeg', 16],
    ['application/pdf', 100]
  ])('keeps %s of exactly %d MB unchanged', async (mime, sizeMegabytes) => {
    const sizeBytes = sizeMegabytes * BYTES_PER_MEGABYTE

    expect(await preparePickedFile({ mime, sizeBytes })).toMatchObject({ file: { mime, sizeBytes } })
  })

  it.each([
    ['video/mp4', 16, 'video'],
    ['audio/x-m4a', 16, 'audio'],
    ['text/plain', 100, 'file']
  ])('refuses %s one byte over %d MB', async (mime, sizeMegabytes, type) => {
    const sizeBytes = sizeMegabytes * BYTES_PER_MEGABYTE + 1

    expect(await preparePickedFile({ mime, sizeBytes })).toMatchObject({
      refusal: { reason: 'tooLarge', type, sizeBytes }
    })
  })

  it('compresses an image until the first step that fits', async () => {
    adapters.imageConverter.getOutputSizeBytes = ({ maxSidePixels }) => maxSidePixels * 2000

    const result = await preparePickedFile({ mime: 'image/jpeg', sizeBytes: 30 * BYTES_PER_MEGABYTE })

    expect(result).toMatchObject({ file: { width: 2560, sizeBytes: 5_120_000 } })
  })

  it('keeps only the original and the result of a compression', async () => {
    adapters.imageConverter.getOutputSizeBytes = ({ maxSidePixels }) => maxSidePixels * 2000

    await preparePickedFile({ mime: 'image/jpeg', sizeBytes: 30 * BYTES_PER_MEGABYTE })

    expect(adapters.fileStorage.listPaths()).toHaveLength(2)
  })

  it('refuses an image that cannot be decoded', async () => {
    adapters.imageConverter.encodeJpeg = () => Promise.reject(new Error('Decoding failed'))

    expect(await preparePickedFile({ mime: 'image/heic' })).toMatchObject({ refusal: { reason: 'unreadable' } })
  })

  it.each([
    ['logo.webp', 'image/webp', 200_000],
    ['logo.gif', 'image/gif', 200_000],
    ['logo.png', 'image/png', 6 * BYTES_PER_MEGABYTE]
  ])('converts %s to PNG, which keeps its transparency', async (fileName, mime, sizeBytes) => {
    const result = await preparePickedFile({ fileName, mime, sizeBytes })

    expect(result).toMatchObject({ file: { mime: 'image/png', fileName: 'logo.png' } })
  })

  it('refuses a text file that is named as a photo', async () => {
    adapters.imageConverter.canDecode = async () => false

    expect(await preparePickedFile({ mime: 'image/jpeg' })).toMatchObject({ refusal: { reason: 'unreadable' } })
  })

  it.each(['application/zip', 'text/csv', 'audio/wav', 'image/svg+xml'])('refuses %s', async (mime) => {
    expect(await preparePickedFile({ mime })).toMatchObject({ refusal: { reason: 'unsupported' } })
  })

  it('accepts a document type that the site declares', async () => {
    const file = adapters.fileStorage.createTemporaryFile({ mime: 'text/csv' })

    const result = await prepareFile(file, adapters, { maxUploadBytes: null, extraFileTypes: ['Text/CSV'] })

    expect(result).toMatchObject({ file: { mime: 'text/csv' } })
  })

  it('identifies a document without a MIME type by its extension', async () => {
    const result = await preparePickedFile({ fileName: 'Quote.DOC', mime: null })

    expect(result).toMatchObject({ file: { mime: 'application/msword' } })
  })

  it('refuses a video that is not H.264', async () => {
    adapters.videoDecoder.isH264 = async () => false

    expect(await preparePickedFile({ mime: 'video/mp4' })).toMatchObject({ refusal: { reason: 'wrongCodec' } })
  })

  it('refuses an empty file', async () => {
    expect(await preparePickedFile({ mime: 'application/pdf', content: '' })).toMatchObject({
      refusal: { reason: 'empty' }
    })
  })

  it('refuses a WebM file where a video is required', async () => {
    const result = await preparePickedFile({ mime: 'video/webm' }, 'video')

    expect(result).toMatchObject({ refusal: { reason: 'wrongType', type: 'video' } })
  })
})

describe('on a site with a 2 MB upload limit', () => {
  const LIMIT_BYTES = 2 * BYTES_PER_MEGABYTE
  const sizeBytes = 3 * BYTES_PER_MEGABYTE

  it('shrinks a 3 MB photo until it fits', async () => {
    adapters.imageConverter.getOutputSizeBytes = ({ maxSidePixels }) => (maxSidePixels > 2560 ? sizeBytes : LIMIT_BYTES)

    const result = await preparePickedFile({ mime: 'image/jpeg', sizeBytes }, undefined, LIMIT_BYTES)

    expect(result).toMatchObject({ file: { sizeBytes: LIMIT_BYTES } })
  })

  it('refuses a 3 MB document', async () => {
    const result = await preparePickedFile({ mime: 'application/pdf', sizeBytes }, undefined, LIMIT_BYTES)

    expect(result).toMatchObject({ refusal: { reason: 'tooLarge' } })
  })
})
