import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import { deleteMedia } from '../api/media.api'
import { useAccountFiles } from '../hooks/use-account-files'
import { isLocalFile, type Media, type MediaSource } from '../schemas/media.schema'
import { mediaKeys } from './keys'

/** Resolves with the site's record of a source. A library item is not uploaded again. */
export function useUploadMedia(): UseMutationResult<Media, Error, MediaSource> {
  const files = useAccountFiles()
  return useMutation({ mutationFn: async (source) => (isLocalFile(source) ? files.uploadFile(source) : source) })
}

export function useDeleteMedia(): UseMutationResult<void, Error, Media[]> {
  const client = useAccountClient()
  const files = useAccountFiles()
  return useMutation({
    async mutationFn(items) {
      for (const item of items) {
        await deleteMedia(client, item.id)
        await files.deleteDownload(item)
      }
    },
    onSettled: () => client.queryClient.invalidateQueries({ queryKey: mediaKeys.libraries })
  })
}
