import pLimit from 'p-limit'
import type { StoreApi } from 'zustand/vanilla'

import type { ChatCache } from '@/features/chats/store/chat-cache'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { createId } from '@/lib/id'
import type { AccountClient } from '@/lib/network/account-client'
import { createRecordCollection } from '@/lib/storage/record-collection'
import { createRequiredContext } from '@/lib/ui/required-context'

import { reminderSchema, type Reminder, type ReminderInput } from '../schemas/reminder.schema'

/** One account's reminders. A change becomes visible only once it is stored. */
export interface ReminderStore {
  state: StoreApi<ReadonlyMap<string, Reminder>>
  restore(): Promise<void>
  getReminders(): Reminder[]
  /** Returns the existing reminder if one that is not done has the same chat, text and due time. */
  createReminder(input: ReminderInput): Promise<Reminder>
  /** Does nothing if the reminder has been deleted. */
  updateReminder(reminderId: string, patch: Partial<ReminderInput & Pick<Reminder, 'done'>>): Promise<void>
  deleteReminder(reminderId: string): Promise<void>
  /** Stores a deleted reminder again, for Undo. */
  reinsertReminder(reminder: Reminder): Promise<void>
}

export const [ReminderStoreContext, useReminderStore] = createRequiredContext<ReminderStore>('ReminderStore')

export function createReminderStore(client: AccountClient, chatCache: ChatCache): ReminderStore {
  const records = client.storage.openUserData('reminders', reminderSchema)
  const reminders = createRecordCollection(records)
  const enqueueTask = pLimit(1)

  async function writeReminder(fields: Reminder): Promise<Reminder> {
    const chat = chatCache.getChat(fields.chatId)
    const reminder = reminderSchema.parse({
      ...fields,
      chatName: chat ? getContactName(chat.contact) : fields.chatName
    })
    await records.write(reminder.id, reminder)
    reminders.setInMemory(reminder.id, reminder)
    return reminder
  }

  function findDuplicate({ chatId, text, dueAt }: ReminderInput): Reminder | undefined {
    return reminders
      .getRecords()
      .find((other) => !other.done && other.chatId === chatId && other.text === text && other.dueAt === dueAt)
  }

  return {
    state: reminders.state,
    restore: reminders.restore,
    getReminders: reminders.getRecords,
    createReminder: (input) =>
      enqueueTask(
        () =>
          findDuplicate(input) ??
          writeReminder({ ...input, id: createId(), accountId: client.accountId, chatName: '', done: false })
      ),
    updateReminder: (reminderId, patch) =>
      enqueueTask(async () => {
        const reminder = reminders.getRecord(reminderId)
        if (reminder) await writeReminder({ ...reminder, ...patch })
      }),
    deleteReminder: (reminderId) =>
      enqueueTask(async () => {
        await records.remove(reminderId)
        reminders.setInMemory(reminderId, undefined)
      }),
    async reinsertReminder(reminder) {
      await enqueueTask(() => writeReminder(reminder))
    }
  }
}
