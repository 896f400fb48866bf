import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'
import { useAdapters } from '@/context/adapters-context'
import { reportError } from '@/lib/error-reporter'
import { isApiError } from '@/lib/network/api-error'

import { mediaKeys } from '../queries/keys'
import { getSourceKey, type MediaSource } from '../schemas/media.schema'
import { getVideoFrameUri } from '../store/video-frame'
import type { MediaVariant } from '../utils/storage-paths'
import { useAccountFiles } from './use-account-files'

type MediaFileStatus = 'loading' | 'ready' | 'offline' | 'broken' | 'deleted'

export interface MediaFile {
  /** Null unless `status` is `ready`. */
  uri: string | null
  status: MediaFileStatus
  /** Reports that a view could not decode the file. */
  markBroken: () => void
  /** Downloads the file again. */
  reloadFile: () => void
}

function getStatus({ data, error, isFetching, isPending }: UseQueryResult<string | null>): MediaFileStatus {
  if (data) return 'ready'
  if (isPending || isFetching) return 'loading'
  if (isApiError(error, 'offline')) return 'offline'
  return isApiError(error, 'not_found') ? 'deleted' : 'broken'
}

/** Provides `source` as a file on the device, so no view or player handles the token. */
export function useMediaFile(source: MediaSource, variant: MediaVariant = 'original'): MediaFile {
  const files = useAccountFiles()
  const adapters = useAdapters().media
  const client = useAccountClient()
  const sourceKey = getSourceKey(source)
  const options = queryOptions({
    queryKey: mediaKeys.fileVariant(sourceKey, variant),
    queryFn: ({ signal }) =>
      variant === 'frame' ? getVideoFrameUri(client, source, adapters) : files.getFileUri(source, { variant, signal }),
    staleTime: Infinity
  })
  const query = useQuery(options)

  return {
    uri: query.data ?? null,
    status: getStatus(query),
    markBroken: () => void client.queryClient.setQueryData(options.queryKey, null),
    reloadFile: () => void files.deleteDownload({ ...source, id: sourceKey }).catch(reportError)
  }
}
