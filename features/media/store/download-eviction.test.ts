import { setAppState } from '@/test/helpers/app-state'
import { registerCleanup } from '@/test/helpers/cleanup'
import { advanceClock, installFakeClock } from '@/test/helpers/fake-clock'
import { createChat } from '@/test/helpers/records'
import { startServices } from '@/test/helpers/services'
import { waitUntil } from '@/test/helpers/wait-until'

import { mediaKeys } from '../queries/keys'
import { getAccountDirectories } from '../utils/storage-paths'
import { evictDownloads, RECENT_USE_MS } from './download-eviction'
import { getDownloadPath } from './downloads'
import { playbackStore } from './playback-store'

const createMedia = (id) => ({ id, chatId: `chat-${id}`, fileName: `${id}.pdf`, mime: 'application/pdf' })

/** Stores the downloads `a`, `b` and `c` of 100 bytes each, oldest first. */
async function startWithDownloads() {
  installFakeClock()
  const app = await startServices()
  const { client, files, chatCache } = app.getSession()
  const { fileStorage } = app.adapters.media
  for (const id of ['a', 'b', 'c']) {
    const { uri } = fileStorage.createTemporaryFile({ content: id.repeat(100) })
    await fileStorage.moveTemporaryFile(uri, getDownloadPath(client, createMedia(id), 'original'))
    advanceClock(RECENT_USE_MS)
  }
  const getFileNames = () =>
    fileStorage.listPaths(getAccountDirectories(client.accountId).cache).map((path) => path.split('/').at(-1))
  return { client, files, chatCache, fileStorage, getFileNames }
}

it('deletes nothing at the limit', async () => {
  const { client, fileStorage, getFileNames } = await startWithDownloads()

  await evictDownloads(client, fileStorage, 300)

  expect(getFileNames()).toEqual(['a.pdf', 'b.pdf', 'c.pdf'])
})

it('deletes the least recently used download first', async () => {
  const { client, files, fileStorage, getFileNames } = await startWithDownloads()
  await files.getFileUri(createMedia('a'))
  advanceClock(RECENT_USE_MS)

  await evictDownloads(client, fileStorage, 250)

  expect(getFileNames()).toEqual(['a.pdf', 'c.pdf'])
})

it.each([
  ['a view displays', ({ client }) => client.queryClient.setQueryData(mediaKeys.fileVariant('a', 'original'), 'uri')],
  ['the audio player has selected', () => playbackStore.seekClip('a', 0)],
  ['was just opened', ({ files }) => files.getFileUri(createMedia('a'))]
])('keeps a download that %s', async (_name, referenceFile) => {
  const downloads = await startWithDownloads()
  registerCleanup(() => playbackStore.stopPlayback())
  await referenceFile(downloads)

  await evictDownloads(downloads.client, downloads.fileStorage, 0)

  expect(downloads.getFileNames()).toEqual(['a.pdf'])
})

it('evicts the downloads of chats that are not cached when the app moves to the background', async () => {
  const { chatCache, getFileNames } = await startWithDownloads()
  chatCache.upsertChats([createChat({ id: 'chat-b' })])

  setAppState('background')

  await waitUntil(() => expect(getFileNames()).toEqual(['b.pdf']))
})

it('evicts downloads beyond 500 MB when the app moves to the background', async () => {
  const { chatCache, fileStorage, getFileNames } = await startWithDownloads()
  chatCache.upsertChats(['chat-a', 'chat-b', 'chat-c'].map((id) => createChat({ id })))
  jest.spyOn(fileStorage, 'getDirectorySizeBytes').mockResolvedValue(501 * 1024 * 1024)

  setAppState('background')

  await waitUntil(() => expect(getFileNames()).toEqual([]))
})
