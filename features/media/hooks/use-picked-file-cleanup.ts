import { useEffect, useEffectEvent, useRef } from 'react'

import { reportError } from '@/lib/error-reporter'

import { isLocalFile, type LocalFile, type MediaSource } from '../schemas/media.schema'
import { useAccountFiles } from './use-account-files'

/** When a form unmounts, deletes every picked file that has been in `sources`, including removed and replaced ones. */
export function usePickedFileCleanup(sources: MediaSource[]): void {
  const files = useAccountFiles()
  const filesByUriRef = useRef(new Map<string, LocalFile>())

  useEffect(() => {
    for (const file of sources.filter(isLocalFile)) filesByUriRef.current.set(file.uri, file)
  }, [sources])

  const deletePickedFiles = useEffectEvent(() => {
    for (const file of filesByUriRef.current.values()) files.deleteFile(file).catch(reportError)
  })
  useEffect(() => () => deletePickedFiles(), [])
}
