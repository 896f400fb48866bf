import { useStore } from 'zustand'

import { createRequiredContext } from '@/lib/ui/required-context'

import type { Sync } from '../store/sync'

export const [SyncContext, useSync] = createRequiredContext<Sync>('Sync')

/** Returns the ID of the teammate who is writing a reply in the chat, if any. */
export function useTypingUserId(chatId: string): string | null {
  return useStore(useSync().typing.state, (userIds) => userIds.get(chatId) ?? null)
}
