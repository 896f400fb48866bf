import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'
import { useCapability } from '@/hooks/use-capability'

import type { SavedReply } from '../schemas/saved-reply.schema'
import { getSavedRepliesOptions } from './options'

function removeFiles(replies: SavedReply[]): SavedReply[] {
  return replies.map((reply) => ({ ...reply, mediaIds: [], media: [] }))
}

/** Returns the team's saved replies, starting from the stored copy. */
export function useSavedReplies(): UseQueryResult<SavedReply[]> {
  const canHaveFiles = useCapability('saved_reply_media')
  return useQuery({ ...getSavedRepliesOptions(useAccountClient()), select: canHaveFiles ? undefined : removeFiles })
}
