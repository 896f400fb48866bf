import { localFileSchema, mediaSchema } from '@/features/media/schemas/media.schema'
import { quotedMessageSchema } from '@/features/messages/schemas/message.schema'

import { createAttachmentMessages } from './attachment-messages'

const photo = localFileSchema.parse({ uri: 'cache/1/a.jpg', fileName: 'a.jpg', mime: 'image/jpeg', sizeBytes: 1 })
const audio = localFileSchema.parse({ uri: 'cache/2/b.mp3', fileName: 'b.mp3', mime: 'audio/mpeg', sizeBytes: 1 })
const libraryItem = mediaSchema.parse({
  id: 'menu',
  url: '/menu',
  mime: 'application/pdf',
  sizeBytes: 1,
  createdAt: '2026-05-04T09:00:00Z'
})

function createContents(attachments, options) {
  return createAttachmentMessages(attachments, { caption: '', replyTo: null, ...options }).map(({ content }) => content)
}

describe('createAttachmentMessages', () => {
  it('puts the caption on the first attachment that is not audio', () => {
    expect(createContents([audio, photo, photo], { caption: 'Like these' })).toEqual([
      { type: 'audio' },
      { type: 'image', body: 'Like these' },
      { type: 'image' }
    ])
  })

  it('sends the caption of audio as a text message', () => {
    expect(createContents([audio], { caption: 'Care tips' })).toEqual([
      { type: 'audio' },
      { type: 'text', body: 'Care tips' }
    ])
  })

  it('quotes in the first message only', () => {
    const replyTo = quotedMessageSchema.parse({ id: 'message-1', direction: 'in', type: 'text', status: 'read' })

    expect(createContents([photo, photo], { replyTo })).toEqual([
      { type: 'image', replyToId: 'message-1' },
      { type: 'image' }
    ])
  })

  it('sends a library item by its ID, without an upload', () => {
    expect(createAttachmentMessages([libraryItem], { caption: ' ', replyTo: null })).toEqual([
      { content: { type: 'file', mediaId: 'menu' }, preview: { media: libraryItem } }
    ])
  })
})
