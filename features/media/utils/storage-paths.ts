import { createId } from '@/lib/id'

import type { Media } from '../schemas/media.schema'
import { getSafeFileName } from './file-name'

/** The site supplies a `thumbnail`. A `frame` is extracted from a video on the device. */
export type MediaVariant = 'original' | 'thumbnail' | 'frame'

interface AccountDirectories {
  /** Picked and recorded files, which the OS must not evict. */
  unsent: string
  /** Holds the groups of downloads: one per chat, and the next two. */
  cache: string
  libraryDownloads: string
  /** Files that may belong to any chat, such as every download of storage format 1. */
  ungroupedDownloads: string
  /** Storage format 1 kept picked files here. No record refers to them. */
  format1Selected: string
}

/** IDs are opaque and may be `..` or contain `/`. Distinct IDs yield distinct segments. */
function encodePathSegment(id: string): string {
  return id.replace(/[^a-z\d-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`)
}

export function getAccountDirectories(accountId: string): AccountDirectories {
  const accountSegment = encodePathSegment(accountId)
  const cache = `cache/accounts/${accountSegment}`
  return {
    unsent: `documents/accounts/${accountSegment}`,
    cache,
    libraryDownloads: `${cache}/library`,
    ungroupedDownloads: `${cache}/downloads`,
    format1Selected: `${cache}/selected`
  }
}

function getChatDirectoryPrefix(accountId: string): string {
  return `${getAccountDirectories(accountId).cache}/chat.`
}

export function getChatDirectory(accountId: string, chatId: string): string {
  return `${getChatDirectoryPrefix(accountId)}${encodePathSegment(chatId)}`
}

export function isChatDirectory(accountId: string, path: string): boolean {
  return path.startsWith(getChatDirectoryPrefix(accountId))
}

/** Returns the directory that holds every variant of one file. */
export function getDownloadDirectory(groupDirectory: string, mediaId: string): string {
  return `${groupDirectory}/${encodePathSegment(mediaId)}`
}

export function getVariantPath(directory: string, media: Media, variant: MediaVariant): string {
  return variant === 'original' ? `${directory}/original/${getSafeFileName(media)}` : `${directory}/${variant}.jpg`
}

/** Each local file has its own directory, named by a new ID, so files with the same name do not collide. */
export function createLocalFilePath(directory: string, file: Pick<Media, 'fileName' | 'mime'>): string {
  return `${directory}/${createId()}/${getSafeFileName(file)}`
}

/** Returns the ID in a path from `createLocalFilePath`. */
export function getLocalFileId(path: string): string {
  const directory = getParentDirectory(path)
  return directory.slice(directory.lastIndexOf('/') + 1)
}

/** The copy has the ID of the file at `originalPath`, and lies in its directory, so it is deleted with that file. */
export function getReducedCopyPath(originalPath: string, copy: Pick<Media, 'fileName' | 'mime'>): string {
  return `${getParentDirectory(originalPath)}/${getLocalFileId(originalPath)}/${getSafeFileName(copy)}`
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'))
}
