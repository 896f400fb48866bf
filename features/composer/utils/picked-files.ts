import { useEffect, useEffectEvent } from 'react'

import { useAccountFiles } from '@/features/media/hooks/use-account-files'
import { isLocalFile, type MediaSource } from '@/features/media/schemas/media.schema'
import type { AccountFiles } from '@/features/media/store/account-files'
import { reportError } from '@/lib/error-reporter'

/** Deletes the app's copy of each picked file in `sources`. A library item has none. */
export function deletePickedFiles(files: AccountFiles, sources: MediaSource[]): void {
  for (const file of sources.filter(isLocalFile)) files.deleteFile(file).catch(reportError)
}

/** Deletes the picked files that are in `sources` when the caller unmounts. The outbox sends its own copies. */
export function usePickedFileCleanup(sources: MediaSource[]): void {
  const files = useAccountFiles()
  const deleteCurrentFiles = useEffectEvent(() => deletePickedFiles(files, sources))
  useEffect(() => () => deleteCurrentFiles(), [])
}
