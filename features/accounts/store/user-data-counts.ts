import * as z from 'zod'

import type { KeyValueStorage } from '@/adapters/key-value-storage'
import { getUserDataPrefix } from '@/lib/storage/account-storage'
import { createRecordStore } from '@/lib/storage/record-store'

import type { UserDataCounts } from '../schemas/account.schema'

const openReminderSchema = z.object({ done: z.literal(false) })

/** Reads storage directly, because an account without a token or a readable record has no session. */
export async function countUserData(storage: KeyValueStorage, accountId: string): Promise<UserDataCounts> {
  async function countRecords(name: string, schema: z.ZodType = z.unknown()): Promise<number> {
    const records = await createRecordStore(storage, `${getUserDataPrefix(accountId)}${name}:`, schema).readAll()
    return records.size
  }

  return {
    unsentMessages: await countRecords('outbox'),
    drafts: (await countRecords('drafts')) + (await countRecords('unsent-texts')),
    reminders: await countRecords('reminders', openReminderSchema)
  }
}
