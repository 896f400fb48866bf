import { millisecondsInMinute } from 'date-fns/constants'

import type { FileStorage, Subdirectory } from '@/adapters/file-storage'
import type { AccountClient } from '@/lib/network/account-client'

import { mediaKeys } from '../queries/keys'
import { getAccountDirectories, getDownloadDirectory } from '../utils/storage-paths'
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
  return getReferencedMediaIds(client).some((mediaId) => getDownloadDirectory(client.accountId, mediaId) === path)
}

/** If the account's downloads exceed `maxBytes`, deletes the least recently used ones that are not in use. */
export async function evictDownloads(
  client: AccountClient,
  fileStorage: FileStorage,
  maxBytes: number = MAX_DOWNLOAD_BYTES
): Promise<void> {
  const { downloads } = getAccountDirectories(client.accountId)
  let usedBytes = await fileStorage.getDirectorySizeBytes(downloads)
  if (usedBytes <= maxBytes) return

  const directories = await fileStorage.listSubdirectories(downloads)
  directories.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs)
  for (const directory of directories) {
    if (usedBytes <= maxBytes * RETAINED_FRACTION) return
    if (isInUse(client, directory)) continue
    await fileStorage.deleteDirectory(directory.path)
    usedBytes -= directory.sizeBytes
  }
}
