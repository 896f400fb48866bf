import pLimit from 'p-limit'

import type { RemovedChat } from '@/features/chats/store/chat-cache'
import { createId } from '@/lib/id'
import type { AccountStorage } from '@/lib/storage/account-storage'
import { createRecordCollection, type RecordCollection } from '@/lib/storage/record-collection'

import {
  DRAFT_KINDS,
  unsentTextSchema,
  type DraftContent,
  type DraftKind,
  type UnsentText
} from '../schemas/draft.schema'
import type { OutboxEntry } from '../schemas/outbox.schema'
import { EMPTY_DRAFT, getDraftSources, isDraftEmpty } from '../utils/draft-content'
import type { Drafts } from './drafts'
import type { OutboxEntries } from './outbox-entries'
import type { OutboxSender } from './outbox-sender'

export interface UnsentTexts extends RecordCollection<UnsentText> {
  /** Replaces an inaccessible chat's drafts and entries with their text: one record for replies and one for notes. */
  recoverChat(removedChat: RemovedChat): Promise<void>
}

interface UnsentTextDependencies {
  storage: AccountStorage
  drafts: Drafts
  entries: OutboxEntries
  sender: OutboxSender
}

function getEntryKind({ content }: OutboxEntry): DraftKind {
  return content.type === 'note' ? 'note' : 'reply'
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

  async function recoverText({ chatId, chat }: RemovedChat, kind: DraftKind): Promise<void> {
    const kindEntries = entries.getChatEntries(chatId).filter((entry) => getEntryKind(entry) === kind)
    const draft = drafts.getDraft(chatId, kind)
    const text = joinTexts(kindEntries, draft)

    const id = createId()
    if (text !== '') await unsentTexts.setRecord(id, { id, kind, contact: chat?.contact ?? null, text })
    if (!isDraftEmpty(draft)) drafts.updateDraft(chatId, kind, EMPTY_DRAFT)
    await Promise.all(kindEntries.map(sender.discardEntry))
  }

  return {
    ...unsentTexts,
    recoverChat: (removedChat) =>
      enqueueRecovery(async () => {
        for (const kind of DRAFT_KINDS) await recoverText(removedChat, kind)
      })
  }
}
