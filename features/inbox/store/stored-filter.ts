import * as z from 'zod'

import type { ChatListParams } from '@/features/chats/api/chats.api'
import { CHAT_FILTERS } from '@/features/chats/schemas/chat.schema'
import { reportBackgroundError } from '@/lib/error-reporter'
import type { AccountStorage } from '@/lib/storage/account-storage'
import { createRecordCollection } from '@/lib/storage/record-collection'
import { createRequiredContext } from '@/lib/ui/required-context'
import { TOPICS } from '@/types/topic'

import { DEFAULT_LIST_PARAMS } from './inbox-store'

const RECORD_ID = 'current'
const listParamsSchema = z.object({ filter: z.enum(CHAT_FILTERS), topic: z.enum(TOPICS).nullable() })

/** The filter that the user last chose in an account. It is restored before Chats renders, so no other list flashes. */
export interface StoredFilter {
  restore(): Promise<void>
  getListParams(): ChatListParams
  storeListParams(listParams: ChatListParams): void
}

export const [StoredFilterContext, useStoredFilter] = createRequiredContext<StoredFilter>('StoredFilter')

export function createStoredFilter(storage: AccountStorage): StoredFilter {
  const records = createRecordCollection(storage.openUserData('inbox-filter', listParamsSchema))
  return {
    restore: records.restore,
    getListParams: () => records.getRecord(RECORD_ID) ?? DEFAULT_LIST_PARAMS,
    storeListParams: (listParams) => void records.setRecord(RECORD_ID, listParams).catch(reportBackgroundError)
  }
}
