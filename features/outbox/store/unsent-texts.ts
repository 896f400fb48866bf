import pLimit from 'p-limit'

import type { RemovedChat } from '@/features/chats/store/chat-cache'
import { createId } from '@/lib/id'
import type { AccountStorage } from '@/lib/storage/account-storage'
import { createRecordCollection, type RecordCollection } from '@/lib/storage/record-collection'

import { DRAFT_KINDS, unsentTextSchema, type DraftContent, type UnsentText } from '../schemas/draft.schema'
import type { OutboxEntry } from '../schemas/outbox.schema'
import { EMPTY_DRAFT, getDraftSources, isDraftEmpty } from '../utils/draft-content'
import type { Drafts } from './drafts'
import type { OutboxEntries } from './outbox-entries'
import type { OutboxSender } from './outbox-sender'

export interface UnsentTexts extends RecordCollection<UnsentText> {
  /** Replaces an inaccessible chat's drafts and entries with one record of their text. */
  recoverChat(removedChat: RemovedChat): Promise<void>
}

interface UnsentTextDependencies {
  storage: AccountStorage
  drafts: Drafts
  entries: OutboxEntries
  sender: OutboxSender
}

function isNote({ content }: OutboxEntry): boolean {
  return content.type === 'note'
}

function joinTexts(entries: OutboxEntry[], draft: DraftContent): string {
  const entryTexts = entries.flatMap(({ attachment, preview, content }) => [
    (attachment ?? preview.media)?.fileName,
    content.body
  ])
  const draftFileNames = getDraftSources(draft).map(({ fileName }) => fileName)
  return [...entryTexts, ...draftFileNames, draft.text].filter((text) => text?.trim()).join('\n\n')
}

export function createUnsentTexts({ storage, drafts, entries, sender }: UnsentTextDependencies): UnsentTexts {
  const unsentTexts = createRecordCollection(storage.openUserData('unsent-texts', unsentTextSchema))
  // An event and a sync can both report one removal.
  const enqueueRecovery = pLimit(1)

  async function recoverChat({ chatId, chat }: RemovedChat): Promise<void> {
    const chatEntries = entries.getChatEntries(chatId)
    const replyEntries = chatEntries.filter((entry) => !isNote(entry))
    const text = joinTexts(replyEntries, drafts.getDraft(chatId, 'reply'))
    const noteText = joinTexts(chatEntries.filter(isNote), drafts.getDraft(chatId, 'note'))

    const id = createId()
    if (text || noteText) await unsentTexts.setRecord(id, { id, contact: chat?.contact ?? null, text, noteText })
    for (const kind of DRAFT_KINDS) {
      if (!isDraftEmpty(drafts.getDraft(chatId, kind))) drafts.updateDraft(chatId, kind, EMPTY_DRAFT)
    }
    await Promise.all(chatEntries.map(sender.discardEntry))
  }

  return { ...unsentTexts, recoverChat: (removedChat) => enqueueRecovery(() => recoverChat(removedChat)) }
}
