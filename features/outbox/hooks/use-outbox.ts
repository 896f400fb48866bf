import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { createRequiredContext } from '@/lib/ui/required-context'

import type { OutboxEntry } from '../schemas/outbox.schema'
import type { Outbox } from '../store/outbox'
import { selectChatEntries } from '../store/outbox-entries'
import type { UndeliveredReply } from '../store/undelivered-replies'

export const [OutboxContext, useOutbox] = createRequiredContext<Outbox>('Outbox')

/** Returns the chat's pending and failed entries in send order. */
export function useChatEntries(chatId: string): OutboxEntry[] {
  const selectEntries = useShallow((entries: ReadonlyMap<string, OutboxEntry>) => selectChatEntries(entries, chatId))
  return useStore(useOutbox().entries, selectEntries)
}

export function useUndeliveredReplies(chatId: string): UndeliveredReply[] {
  const selectReplies = useShallow((replies: ReadonlyMap<string, UndeliveredReply>) =>
    [...replies.values()].filter((reply) => reply.chatId === chatId)
  )
  return useStore(useOutbox().undeliveredReplies.state, selectReplies)
}

/** Returns the uploaded fraction, or null if the entry has no upload in progress. */
export function useUploadProgress(entryId: string | null): number | null {
  return useStore(useOutbox().uploadProgress, (progress) => (entryId === null ? null : (progress[entryId] ?? null)))
}
