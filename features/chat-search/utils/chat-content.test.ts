import { createMessage, createTimestamp } from '@/test/helpers/records'

import { CONTENT_KINDS } from '../schemas/chat-search.schema'
import { createContentRows, hasContent, listChatFiles } from './chat-content'

function createMedia(mime) {
  return { id: 'media-1', mime, sizeBytes: 1, url: '/media/1', createdAt: '2020-01-15T00:00:00Z' }
}

it.each([
  ['a photo', { type: 'image', media: createMedia('image/jpeg') }, ['media']],
  ['a document', { type: 'file', media: createMedia('application/pdf') }, ['files']],
  ['a voice note', { type: 'audio', media: createMedia('audio/ogg') }, ['files']],
  ['a video with a link', { type: 'video', media: createMedia('video/mp4'), body: 'example.com' }, ['media', 'links']],
  ['a sticker', { type: 'sticker', media: createMedia('image/webp') }, []],
  ['a deleted file', { type: 'file' }, []],
  ['an email address and a number', { body: 'ada@example.com, +1 202 555 0177' }, []]
])('assigns %s to its tabs', (_description, fields, expectedKinds) => {
  expect(CONTENT_KINDS.filter((kind) => hasContent(createMessage(fields), kind))).toEqual(expectedKinds)
})

it('lists a file that was sent twice with its newest message', () => {
  const media = createMedia('image/jpeg')
  const messages = [createMessage({ id: 'newer', media, createdAt: createTimestamp(1) }), createMessage({ media })]

  expect(listChatFiles(messages)).toMatchObject([{ messageId: 'newer', createdAt: createTimestamp(1) }])
})

it('lists each distinct link under its month', () => {
  const messages = [
    createMessage({ body: '*https://a.example* https://b.example https://a.example' }),
    createMessage({ id: 'older', body: 'https://c.example', createdAt: '2026-03-15T00:00:00Z' })
  ]

  const rows = createContentRows(messages, 'links')

  expect(rows.map((row) => row.url ?? row.type)).toEqual([
    'month',
    'https://a.example',
    'https://b.example',
    'month',
    'https://c.example'
  ])
})
