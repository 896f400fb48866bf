import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useState } from 'react'

import { useAccountClient } from '@/context/account-client-context'
import { useAccountFiles } from '@/features/media/hooks/use-account-files'
import { mediaKeys } from '@/features/media/queries/keys'
import { reportError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'

import { deleteSavedReply, isDuplicateShortcutError } from '../api/saved-replies.api'
import { createSavedReplySaver, type SavedReplyEdit } from '../api/saved-reply-saver'
import type { SavedReply } from '../schemas/saved-reply.schema'
import { savedReplyKeys } from './keys'
import { getSavedRepliesOptions } from './options'

async function replaceCachedReply(client: AccountClient, id: string, replacement: SavedReply | null): Promise<void> {
  const { queryClient } = client
  const { queryKey } = getSavedRepliesOptions(client)
  // A read that started before the change would otherwise overwrite it.
  await queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData(queryKey, (replies = []) =>
    replies.filter((reply) => reply.id !== id).concat(replacement ?? [])
  )
  void queryClient.invalidateQueries({ queryKey })
}

/** Saves one form's reply. Reports every failure except a duplicate shortcut, which is a field error. */
export function useUpsertSavedReply(): UseMutationResult<SavedReply, Error, SavedReplyEdit> {
  const client = useAccountClient()
  const files = useAccountFiles()
  const [saveReply] = useState(() =>
    createSavedReplySaver(client, files, client.queryClient.getQueryData(savedReplyKeys.all))
  )
  return useMutation({
    mutationFn: saveReply,
    onSuccess: (reply) => replaceCachedReply(client, reply.id, reply),
    onError(error) {
      if (!isDuplicateShortcutError(error)) reportError(error)
    },
    onSettled: () => void client.queryClient.invalidateQueries({ queryKey: mediaKeys.libraries }),
    meta: { hasInlineError: true }
  })
}

export function useDeleteSavedReply(): UseMutationResult<void, Error, { id: string }> {
  const client = useAccountClient()
  return useMutation({
    mutationFn: ({ id }) => deleteSavedReply(client, id),
    onSuccess: (_result, { id }) => replaceCachedReply(client, id, null)
  })
}
