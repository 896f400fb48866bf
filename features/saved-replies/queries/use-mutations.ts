import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useState } from 'react'

import { useAccountClient } from '@/context/account-client-context'
import { reportError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'
import { createRecordSaver, type RecordEdit } from '@/lib/network/shared-records'

import { deleteSavedReply, isDuplicateShortcutError, SAVED_REPLIES_ENDPOINT } from '../api/saved-replies.api'
import type { SavedReply, SavedReplyInput } from '../schemas/saved-reply.schema'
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
export function useUpsertSavedReply(): UseMutationResult<SavedReply, Error, RecordEdit<SavedReplyInput>> {
  const client = useAccountClient()
  const [saveReply] = useState(() =>
    createRecordSaver(client, SAVED_REPLIES_ENDPOINT, client.queryClient.getQueryData(savedReplyKeys.all))
  )
  return useMutation({
    mutationFn: saveReply,
    onSuccess: (reply) => replaceCachedReply(client, reply.id, reply),
    onError(error) {
      if (!isDuplicateShortcutError(error)) reportError(error)
    },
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
