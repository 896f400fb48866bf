import type { ChatMessageEdit } from '@/features/messages/store/history-cache'
import { applyEdit } from '@/features/messages/utils/message-edits'

import type { Drafts } from './drafts'
import type { OutboxEntries } from './outbox-entries'

/** Applies `edit` to the chat's draft and queued messages that quote the edited message. Their own text stays. */
export async function editUnsentQuotes(drafts: Drafts, entries: OutboxEntries, edit: ChatMessageEdit): Promise<void> {
  const isDeleted = edit.deletedAt !== null
  const draftQuote = drafts.getDraft(edit.chatId, 'reply').replyTo
  if (draftQuote?.id === edit.id) {
    drafts.updateDraft(edit.chatId, 'reply', { replyTo: isDeleted ? null : applyEdit(draftQuote, edit) })
  }

  const writes = entries
    .getChatEntries(edit.chatId)
    .flatMap(({ id, preview }) =>
      preview.replyTo?.id === edit.id
        ? entries.updateEntry(id, { preview: { ...preview, replyTo: applyEdit(preview.replyTo, edit) } })
        : []
    )
  await Promise.all(writes)
}
