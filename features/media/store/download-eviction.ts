import { millisecondsInMinute } from 'date-fns/constants'

import type { FileStorage, Subdirectory } from '@/adapters/file-storage'
import type { AccountClient } from '@/lib/network/account-client'

import { mediaKeys } from '../queries/keys'
import { getAccountDirectories, getDownloadDirectory, getParentDirectory } from '../utils/storage-paths'
import { findOtherChatDirectories } from './downloads'
import { playbackStore } from './playback-store'

const MAX_DOWNLOAD_BYTES = 500 * 1024 * 1024
/** Listing every download is slow, so an eviction frees more space than the limit requires. */
const RETAINED_FRACTION = 0.8
/** A transfer, the share sheet or another app may still be using a file this long after it was requested. */
export const RECENT_USE_MS = 10 * millisecondsInMinute

/** Returns the IDs of the media whose URI a view, the query cache or the audio player holds. */
function getReferencedMediaIds({ queryClient }: AccountClient): string[] {
  const queries = queryClient.getQueryCache().findAll({ queryKey: mediaKeys.files })
  const sourceKeys = queries.map(({ queryKey }) => queryKey[mediaKeys.files.length])
  return [...sourceKeys, playbackStore.getState().clipKey].filter((sourceKey) => typeof sourceKey === 'string')
}

function isInUse(client: AccountClient, { path, modifiedAtMs }: Subdirectory): boolean {
  if (Math.abs(Date.now() - modifiedAtMs) < RECENT_USE_MS) return true
  return getReferencedMediaIds(client).some(
    (mediaId) => getDownloadDirectory(getParentDirectory(path), mediaId) === path
  )
}

/**
 * Deletes the unused downloads of the chats that are not among `cachedChatIds`. The user may have lost such a chat
 * during a download, or just before the app was closed.
 */
export async function evictUncachedChats(
  client: AccountClient,
  fileStorage: FileStorage,
  cachedChatIds: string[]
): Promise<void> {
  for (const chatDirectory of await findOtherChatDirectories(client, fileStorage, cachedChatIds)) {
    const downloads = await fileStorage.listSubdirectories(chatDirectory)
    if (!downloads.some((download) => isInUse(client, download))) await fileStorage.deleteDirectory(chatDirectory)
  }
}

/** If the account's downloads exceed `maxBytes`, deletes the least recently used ones that are not in use. */
export async function evictDownloads(
  client: AccountClient,
  fileStorage: FileStorage,
  maxBytes: number = MAX_DOWNLOAD_BYTES
): Promise<void> {
  const { cache } = getAccountDirectories(client.accountId)
  let usedBytes = await fileStorage.getDirectorySizeBytes(cache)
  if (usedBytes <= maxBytes) return

  const groups = await fileStorage.listSubdirectories(cache)
  const directories = (await Promise.all(groups.map(({ path }) => fileStorage.listSubdirectories(path)))).flat()
  directories.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs)
  for (const directory of directories) {
    if (usedBytes <= maxBytes * RETAINED_FRACTION) return
    if (isInUse(client, directory)) continue
    await fileStorage.deleteDirectory(directory.path)
    usedBytes -= directory.sizeBytes
  }
}
