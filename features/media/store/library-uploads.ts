import pLimit from 'p-limit'
import { createStore, type StoreApi } from 'zustand'

import { reportError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'

import { mediaKeys } from '../queries/keys'
import type { LocalFile } from '../schemas/media.schema'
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
  /** Also retries a failed upload of `file`. */
  startUpload(file: LocalFile): void
  cancelUpload(upload: LibraryUpload): void
}

/** Uploads files to the media library, one at a time. Unlike the outbox, the queue does not survive a restart. */
export function createLibraryUploads(client: AccountClient, files: AccountFiles): LibraryUploads {
  const store = createStore<{ uploads: LibraryUpload[] }>(() => ({ uploads: [] }))
  const enqueueTask = pLimit(1)

  function updateUpload(file: LocalFile, changes: Partial<LibraryUpload>): void {
    store.setState(({ uploads }) => ({
      uploads: uploads.map((upload) => (upload.file === file ? { ...upload, ...changes } : upload))
    }))
  }

  function removeUpload(file: LocalFile): void {
    store.setState(({ uploads }) => ({ uploads: uploads.filter((upload) => upload.file !== file) }))
  }

  function discardFile(file: LocalFile): void {
    removeUpload(file)
    files.deleteFile(file).catch(reportError)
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

  return {
    store,
    startUpload(file) {
      const upload = { file, progress: 0, hasFailed: false, controller: new AbortController() }
      removeUpload(file)
      store.setState(({ uploads }) => ({ uploads: [...uploads, upload] }))
      void enqueueTask(() => runUpload(file, upload.controller.signal))
    },
    cancelUpload({ file, controller }) {
      controller.abort()
      discardFile(file)
    }
  }
}
