import { useEffect, useEffectEvent } from 'react'

import { useAccountFiles } from '@/features/media/hooks/use-account-files'
import { isLocalFile, type MediaSource } from '@/features/media/schemas/media.schema'
import { reportError } from '@/lib/error-reporter'

/** Deletes the picked files that are in `sources` when the caller unmounts. The outbox sends its own copies. */
export function usePickedFileCleanup(sources: MediaSource[]): void {
  const files = useAccountFiles()
  const deleteCurrentFiles = useEffectEvent(() => {
    for (const file of sources.filter(isLocalFile)) files.deleteFile(file).catch(reportError)
  })
  useEffect(() => () => deleteCurrentFiles(), [])
}
