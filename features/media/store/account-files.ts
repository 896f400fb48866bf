import type { JpegOptions } from '@/adapters/image-converter'
import type { MediaAdapters } from '@/adapters/media'
import type { AccountClient } from '@/lib/network/account-client'
import { isApiError } from '@/lib/network/api-error'

import { downloadMedia, type TransferOptions, uploadMedia } from '../api/transfer.api'
import { mediaKeys } from '../queries/keys'
import { isLocalFile, type LocalFile, localFileSchema, type Media, type MediaSource } from '../schemas/media.schema'
import { getSafeFileName, removeExtension } from '../utils/file-name'
import { getMediaType } from '../utils/media-type'
import type { IdentifiedFile } from '../utils/prepare-file'
import {
  createLocalFilePath,
  getAccountDirectories,
  getChatDirectory,
  getParentDirectory,
  getReducedCopyPath,
  type MediaVariant
} from '../utils/storage-paths'
import {
  findDownload,
  findOtherChatDirectories,
  getDownloadPath,
  listCandidateDirectories,
  type DownloadKey
} from './downloads'
import { moveIntoAccount } from './temporary-files'

/** A typical photo then takes a few hundred kB, which fits the 1 MB that nginx accepts by default. */
const REDUCED_PHOTO_OPTIONS: JpegOptions = { maxSidePixels: 1600, quality: 0.7 }

interface DownloadOptions extends TransferOptions {
  variant?: Exclude<MediaVariant, 'frame'>
}

/** One account's files on the device. It keeps no state in memory, so an account may have several instances. */
export interface AccountFiles {
  /** Moves a picked or recorded file into permanent storage. */
  storeTemporaryFile(file: IdentifiedFile): Promise<LocalFile>
  /** Copies `file` for the outbox, so that its owner can delete the original. */
  importFile(file: LocalFile): Promise<LocalFile>
  /** Copies the download of `media` into permanent storage, for the outbox. Resolves with null if there is none. */
  importDownload(media: Media): Promise<LocalFile | null>
  /**
   * If the site refuses a photo's size, uploads a reduced copy instead. Rejects with an `ApiError`, or with a plain
   * `Error` if the file no longer exists or cannot be decoded.
   */
  uploadFile(file: LocalFile, options?: TransferOptions): Promise<Media>
  /** Resolves with a URI on the device, after a download if `source` is on the site and not cached. */
  getFileUri(source: MediaSource, options?: DownloadOptions): Promise<string>
  deleteFile(file: LocalFile): Promise<void>
  /** Deletes every picked or recorded file except `referencedFiles`. Call it before any screen can pick one. */
  deleteOrphanedFiles(referencedFiles: LocalFile[]): Promise<void>
  deleteDownload(media: DownloadKey): Promise<void>
  /** Deletes the chat's downloads, and those whose chat is unknown. */
  deleteChatDownloads(chatId: string): Promise<void>
  /** Like `deleteChatDownloads`, for every chat that is not among `chatIds`. */
  retainChatDownloads(chatIds: string[]): Promise<void>
  clearDownloads(): Promise<void>
  deleteAllFiles(): Promise<void>
  getUsedBytes(): Promise<number>
}

export function createAccountFiles(
  client: AccountClient,
  { fileStorage, imageConverter }: MediaAdapters
): AccountFiles {
  const { accountId, queryClient } = client
  const directories = getAccountDirectories(accountId)

  async function getStoredUri(path: string): Promise<string> {
    const uri = await fileStorage.findFileUri(path)
    if (uri === null) throw new Error(`No file exists at path ${path}`)
    return uri
  }

  async function importFile(file: LocalFile): Promise<LocalFile> {
    const path = createLocalFilePath(directories.unsent, file)
    await fileStorage.copyFile(file.uri, path)
    return { ...file, uri: path }
  }

  /** Lets the bubble of the sent message display the file without a download. */
  async function cacheUploadedFile(file: LocalFile, media: Media): Promise<void> {
    // A different size means that the site has converted the file.
    if (media.sizeBytes !== file.sizeBytes) return
    const path = getDownloadPath(client, media, 'original')
    await fileStorage.copyFile(file.uri, path)
    queryClient.setQueryData(mediaKeys.fileVariant(media.id, 'original'), await getStoredUri(path))
  }

  async function uploadAndCache(file: LocalFile, options?: TransferOptions): Promise<Media> {
    const media = await uploadMedia(client, fileStorage, file, options)
    // A rejection here would cause a second upload, whereas a missing copy only causes a download.
    await Promise.allSettled([cacheUploadedFile(file, { ...media, chatId: options?.chatId })])
    return media
  }

  async function createReducedCopy(photo: LocalFile): Promise<LocalFile> {
    const jpeg = await imageConverter.encodeJpeg(await getStoredUri(photo.uri), REDUCED_PHOTO_OPTIONS)
    const copy = { ...jpeg, mime: 'image/jpeg', fileName: `${removeExtension(photo.fileName)}.jpg` }
    const path = getReducedCopyPath(photo.uri, copy)
    await moveIntoAccount(client, fileStorage, { uri: jpeg.uri, targetPath: path })
    return localFileSchema.parse({ ...copy, uri: path })
  }

  /** Also deletes the ungrouped downloads, because any of them may belong to those chats. */
  async function deleteChatDirectories(chatDirectories: string[]): Promise<void> {
    let deletedBytes = 0
    for (const directory of [...chatDirectories, directories.ungroupedDownloads]) {
      deletedBytes += await fileStorage.getDirectorySizeBytes(directory)
      await fileStorage.deleteDirectory(directory)
    }
    if (deletedBytes === 0) return
    // A view of another chat may hold the URI of a deleted copy.
    queryClient.removeQueries({ queryKey: mediaKeys.files, type: 'inactive' })
    void queryClient.invalidateQueries({ queryKey: mediaKeys.files })
  }

  return {
    async storeTemporaryFile(file) {
      const path = createLocalFilePath(directories.unsent, file)
      await moveIntoAccount(client, fileStorage, { uri: file.uri, targetPath: path })
      return localFileSchema.parse({ ...file, uri: path })
    },

    importFile,

    async importDownload(media) {
      const download = await findDownload(client, fileStorage, media, 'original')
      if (download === null) return null
      return importFile(
        localFileSchema.parse({ ...media, uri: download.path, fileName: media.fileName ?? getSafeFileName(media) })
      )
    },

    async uploadFile(file, options) {
      await getStoredUri(file.uri)
      try {
        return await uploadAndCache(file, options)
      } catch (error) {
        if (!isApiError(error, 'too_large') || getMediaType(file.mime) !== 'image') throw error
        return uploadAndCache(await createReducedCopy(file), options)
      }
    },

    async getFileUri(source, { variant = 'original', ...options } = {}) {
      if (isLocalFile(source)) return getStoredUri(source.uri)

      const download = await findDownload(client, fileStorage, source, variant)
      if (download !== null) {
        // The time only orders evictions, so a full disk must not keep the file from opening.
        await Promise.allSettled([fileStorage.touchDirectory(download.directory)])
        return download.uri
      }

      const path = getDownloadPath(client, source, variant)
      const url = variant === 'thumbnail' ? (source.thumbnailUrl ?? source.url) : source.url
      await downloadMedia(client, fileStorage, {
        ...options,
        path,
        url,
        mime: source.mime,
        sizeBytes: source.sizeBytes
      })
      return getStoredUri(path)
    },

    deleteFile: (file) => fileStorage.deleteDirectory(getParentDirectory(file.uri)),

    async deleteOrphanedFiles(referencedFiles) {
      await fileStorage.deleteDirectory(directories.format1Selected)
      const referencedDirectories = new Set(referencedFiles.map(({ uri }) => getParentDirectory(uri)))
      for (const { path } of await fileStorage.listSubdirectories(directories.unsent)) {
        if (!referencedDirectories.has(path)) await fileStorage.deleteDirectory(path)
      }
    },

    async deleteDownload(media) {
      await queryClient.cancelQueries({ queryKey: mediaKeys.download({ id: media.id }) })
      for (const directory of listCandidateDirectories(client, media)) await fileStorage.deleteDirectory(directory)
      void queryClient.resetQueries({ queryKey: mediaKeys.file(media.id) })
    },

    async deleteChatDownloads(chatId) {
      await queryClient.cancelQueries({ queryKey: mediaKeys.download({ chatId }) })
      await deleteChatDirectories([getChatDirectory(accountId, chatId)])
    },

    retainChatDownloads: async (chatIds) =>
      deleteChatDirectories(await findOtherChatDirectories(client, fileStorage, chatIds)),

    async clearDownloads() {
      await queryClient.cancelQueries({ queryKey: mediaKeys.download({}) })
      await fileStorage.deleteDirectory(directories.cache)
      void queryClient.resetQueries({ queryKey: mediaKeys.files })
    },

    async deleteAllFiles() {
      await fileStorage.deleteDirectory(directories.cache)
      await fileStorage.deleteDirectory(directories.unsent)
    },

    async getUsedBytes() {
      const cacheBytes = await fileStorage.getDirectorySizeBytes(directories.cache)
      return cacheBytes + (await fileStorage.getDirectorySizeBytes(directories.unsent))
    }
  }
}
