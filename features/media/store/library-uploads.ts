import pLimit from 'p-limit'
import { createStore, type StoreApi } from 'zustand'

import { reportError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import { createRequiredContext } from '@/lib/ui/required-context'

import { mediaKeys } from '../queries/keys'
import { type LocalFile, localFileSchema } from '../schemas/media.schema'
import { getLocalFileId } from '../utils/storage-paths'
import type { AccountFiles } from './account-files'

export interface LibraryUpload {
  file: LocalFile
  /** From 0 to 1. */
  progress: number
  hasFailed: boolean
  controller: AbortController
}

export interface LibraryUploads {
  store: StoreApi<{ uploads: LibraryUpload[] }>
  /** Reads the uploads that the previous launch left unfinished, and resolves with their files. */
  restore(): Promise<LocalFile[]>
  /** Starts the uploads that `restore` has read. Later calls do nothing. */
  resumeUploads(): void
  /** Also retries a failed upload of `file`. */
  startUpload(file: LocalFile): void
  cancelUpload(upload: LibraryUpload): void
}

export const [LibraryUploadsContext, useLibraryUploads] = createRequiredContext<LibraryUploads>('LibraryUploads')

/** Uploads files to the media library, one at a time. An upload stays stored until it succeeds or is cancelled. */
export function createLibraryUploads(client: AccountClient, files: AccountFiles): LibraryUploads {
  const records = client.storage.openUserData('library-uploads', localFileSchema)
  const store = createStore<{ uploads: LibraryUpload[] }>(() => ({ uploads: [] }))
  const enqueueTask = pLimit(1)
  let restoredFiles: LocalFile[] = []

  function updateUpload(file: LocalFile, changes: Partial<LibraryUpload>): void {
    store.setState(({ uploads }) => ({
      uploads: uploads.map((upload) => (upload.file.uri === file.uri ? { ...upload, ...changes } : upload))
    }))
  }

  function removeUpload(file: LocalFile): void {
    store.setState(({ uploads }) => ({ uploads: uploads.filter((upload) => upload.file.uri !== file.uri) }))
  }

  function discardFile(file: LocalFile): void {
    removeUpload(file)
    records
      .remove(getLocalFileId(file.uri))
      .then(() => files.deleteFile(file))
      .catch(reportError)
  }

  async function runUpload(file: LocalFile, signal: AbortSignal): Promise<void> {
    try {
      await files.uploadFile(file, { signal, onProgress: (progress) => updateUpload(file, { progress }) })
    } catch (error) {
      if (signal.aborted) return
      updateUpload(file, { hasFailed: true })
      return reportError(error)
    }
    await client.queryClient.invalidateQueries({ queryKey: mediaKeys.libraries })
    discardFile(file)
  }

  function startUpload(file: LocalFile): void {
    const upload = { file, progress: 0, hasFailed: false, controller: new AbortController() }
    removeUpload(file)
    store.setState(({ uploads }) => ({ uploads: [...uploads, upload] }))
    records.write(getLocalFileId(file.uri), file).catch(reportError)
    void enqueueTask(() => runUpload(file, upload.controller.signal))
  }

  return {
    store,
    startUpload,
    async restore() {
      restoredFiles = [...(await records.readAll()).values()]
      return [...restoredFiles]
    },
    resumeUploads: () => restoredFiles.splice(0).forEach(startUpload),
    cancelUpload({ file, controller }) {
      controller.abort()
      discardFile(file)
    }
  }
}
