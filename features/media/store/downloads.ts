import type { FileStorage } from '@/adapters/file-storage'
import type { AccountClient } from '@/lib/network/account-client'

import type { Media } from '../schemas/media.schema'
import {
  getAccountDirectories,
  getChatDirectory,
  getDownloadDirectory,
  getVariantPath,
  isChatDirectory,
  type MediaVariant
} from '../utils/storage-paths'

export type DownloadKey = Pick<Media, 'id' | 'chatId'>

export interface StoredDownload {
  directory: string
  path: string
  uri: string
}

/** Downloads are grouped by chat, so that losing a chat deletes all of its files, whichever screen fetched them. */
function getGroupDirectory({ accountId, hasCapability }: AccountClient, { chatId }: DownloadKey): string {
  if (chatId) return getChatDirectory(accountId, chatId)
  const directories = getAccountDirectories(accountId)
  // Without this capability, the site's library also lists the files of chats.
  return hasCapability('media_sources') ? directories.libraryDownloads : directories.ungroupedDownloads
}

/** Returns the path to which a new download of `media` is written. */
export function getDownloadPath(client: AccountClient, media: Media, variant: MediaVariant): string {
  return getVariantPath(getDownloadDirectory(getGroupDirectory(client, media), media.id), media, variant)
}

/** Returns each directory that may hold `media`. A chat's file may have been downloaded as a library file. */
export function listCandidateDirectories(client: AccountClient, media: DownloadKey): string[] {
  const { libraryDownloads, ungroupedDownloads } = getAccountDirectories(client.accountId)
  const groupDirectories = new Set([getGroupDirectory(client, media), libraryDownloads, ungroupedDownloads])
  return [...groupDirectories].map((groupDirectory) => getDownloadDirectory(groupDirectory, media.id))
}

export async function findDownload(
  client: AccountClient,
  fileStorage: FileStorage,
  media: Media,
  variant: MediaVariant
): Promise<StoredDownload | null> {
  for (const directory of listCandidateDirectories(client, media)) {
    const path = getVariantPath(directory, media, variant)
    const uri = await fileStorage.findFileUri(path)
    if (uri !== null) return { directory, path, uri }
  }
  return null
}

/** Returns the directories of the chats that have downloads and are not among `retainedChatIds`. */
export async function findOtherChatDirectories(
  client: AccountClient,
  fileStorage: FileStorage,
  retainedChatIds: string[]
): Promise<string[]> {
  const groupDirectories = await fileStorage.listSubdirectories(getAccountDirectories(client.accountId).cache)
  const paths = groupDirectories.map(({ path }) => path)
  const retainedPaths = new Set(retainedChatIds.map((chatId) => getChatDirectory(client.accountId, chatId)))
  return paths.filter((path) => isChatDirectory(client.accountId, path) && !retainedPaths.has(path))
}
