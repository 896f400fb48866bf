import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'
import { reportError } from '@/lib/error-reporter'
import type { AccountClient } from '@/lib/network/account-client'

import {
  createSavedReply,
  deleteSavedReply,
  isDuplicateShortcutError,
  updateSavedReply
} from '../api/saved-replies.api'
import type { SavedReply, SavedReplyInput } from '../schemas/saved-reply.schema'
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

/** Creates a reply, or updates `id`. Reports every failure except a duplicate shortcut, which is a field error. */
export function useUpsertSavedReply(): UseMutationResult<SavedReply, Error, { id?: string; input: SavedReplyInput }> {
  const client = useAccountClient()
  return useMutation({
    mutationFn: ({ id, input }) => (id ? updateSavedReply(client, id, input) : createSavedReply(client, input)),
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
