import { skipToken, useQuery } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import { mediaKeys } from '../queries/keys'
import { getSourceKey, isLocalFile, type MediaSource } from '../schemas/media.schema'
import { useAccountFiles } from './use-account-files'

interface FileDownload {
  /** Resolves with the file's URI on the device. Joins a download that is in progress. */
  downloadFile: () => Promise<string>
  cancelDownload: () => void
  /** The downloaded fraction, or null when no download is in progress. */
  progress: number | null
}

/**
 * The download is a query without observers, so it continues after the caller unmounts. It ends with `cancelDownload`,
 * or when `AccountFiles` deletes its file or its chat's files.
 */
export function useFileDownload(source: MediaSource): FileDownload {
  const { queryClient } = useAccountClient()
  const files = useAccountFiles()
  const queryKey = mediaKeys.download({ id: getSourceKey(source), chatId: isLocalFile(source) ? null : source.chatId })
  const progressKey = mediaKeys.downloadProgress(getSourceKey(source))
  const { data: progress = null } = useQuery<number | null>({ queryKey: progressKey, queryFn: skipToken })

  function setProgress(fraction: number | null): void {
    queryClient.setQueryData(progressKey, fraction)
  }

  function runDownload({ signal }: { signal: AbortSignal }): Promise<string> {
    setProgress(0)
    return files.getFileUri(source, { signal, onProgress: setProgress }).finally(() => setProgress(null))
  }

  return {
    progress,
    downloadFile: () => queryClient.query({ queryKey, queryFn: runDownload, retry: false, gcTime: 0 }),
    cancelDownload: () => void queryClient.cancelQueries({ queryKey })
  }
}
