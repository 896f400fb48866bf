import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import type { SavedReply } from '../schemas/saved-reply.schema'
import { getSavedRepliesOptions } from './options'

/** Returns the team's saved replies, starting from the stored copy. */
export function useSavedReplies(): UseQueryResult<SavedReply[]> {
  return useQuery(getSavedRepliesOptions(useAccountClient()))
}
