import { queryOptions } from '@tanstack/react-query'

import type { AccountClient } from '@/lib/network/account-client'

import { fetchSavedReplies } from '../api/saved-replies.api'
import { savedReplySchema } from '../schemas/saved-reply.schema'
import { savedReplyKeys } from './keys'

const savedRepliesSchema = savedReplySchema.array()

export function getSavedRepliesOptions(client: AccountClient) {
  return queryOptions({
    queryKey: savedReplyKeys.all,
    queryFn: () => fetchSavedReplies(client),
    ...client.queryPersister.getOptions(savedReplyKeys.all, savedRepliesSchema)
  })
}
