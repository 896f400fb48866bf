import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useState } from 'react'

import { useAccountClient } from '@/context/account-client-context'
import { useAccountFiles } from '@/features/media/hooks/use-account-files'
import { mediaKeys } from '@/features/media/queries/keys'
import { reportError } from '@/lib/error-reporter'
import { cacheRecord, refetchRecords, removeCachedRecord } from '@/lib/network/record-cache'

import { deleteSavedReply, isDuplicateShortcutError } from '../api/saved-replies.api'
import { createSavedReplySaver, type SavedReplyEdit } from '../api/saved-reply-saver'
import type { SavedReply } from '../schemas/saved-reply.schema'
import { savedReplyKeys } from './keys'

/** Saves one form's reply. Reports every failure except a duplicate shortcut, which is a field error. */
export function useUpsertSavedReply(): UseMutationResult<SavedReply, Error, SavedReplyEdit> {
  const client = useAccountClient()
  const files = useAccountFiles()
  const [saveReply] = useState(() =>
    createSavedReplySaver(client, files, client.queryClient.getQueryData(savedReplyKeys.all))
  )
  return useMutation({
    mutationFn: saveReply,
    onSuccess: (reply) => cacheRecord(client.queryClient, savedReplyKeys.all, reply),
    onError(error) {
      if (!isDuplicateShortcutError(error)) reportError(error)
    },
    onSettled() {
      refetchRecords(client.queryClient, savedReplyKeys.all)
      void client.queryClient.invalidateQueries({ queryKey: mediaKeys.libraries })
    },
    meta: { hasInlineError: true }
  })
}

export function useDeleteSavedReply(savedReplyId: string): UseMutationResult<void, Error, void> {
  const client = useAccountClient()
  return useMutation({
    mutationFn: () => deleteSavedReply(client, savedReplyId),
    onSuccess: () => removeCachedRecord(client.queryClient, savedReplyKeys.all, savedReplyId),
    onSettled: () => refetchRecords(client.queryClient, savedReplyKeys.all)
  })
}
