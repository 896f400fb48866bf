import { createTimestamp } from '@/test/helpers/records'
import { createTimelineMessage } from '@/test/helpers/timeline-message'

import { findAlbums } from './albums'

const media = { id: 'photo', mime: 'image/jpeg', sizeBytes: 1, url: '/photo', createdAt: createTimestamp(0) }

function createPhoto(id, fields = {}) {
  return createTimelineMessage({ id, type: 'image', media, ...fields })
}

it('lists an album under the key of each of its photos', () => {
  const photos = ['a', 'b', 'c'].map((id) => createPhoto(id))

  expect(Object.fromEntries(findAlbums(photos, new Set()))).toEqual({ a: photos, b: photos, c: photos })
})

it('starts a new album at a start key', () => {
  const photos = ['a', 'b', 'c'].map((id) => createPhoto(id))

  expect([...findAlbums(photos, new Set(['b'])).keys()]).toEqual(['b', 'c'])
})

it.each([
  ['has a caption', { body: 'This one' }],
  ['has another sender', { direction: 'out' }],
  ['was sent six minutes later', { createdAt: createTimestamp(6) }],
  ['has failed', { status: 'failed' }],
  ['was forwarded', { isForwarded: true }],
  ['was deleted', { deletedAt: createTimestamp(1) }]
])('leaves out a photo that %s', (_description, fields) => {
  expect(findAlbums([createPhoto('a'), createPhoto('b', fields)], new Set()).size).toBe(0)
})
