import { useChatTriage } from '@/features/chats/hooks/use-chat-triage'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { TriageAction } from '@/features/chats/utils/triage'

import { useInbox } from '../store/inbox-store'

/** `useChatTriage`, with the failures of a multi-select action listed in `TriageReport`. */
export function useTriage(): (chats: Chat[], action: TriageAction) => void {
  const triageChats = useChatTriage(useInbox((state) => state.setTriageFailures))
  return (chats, action) => void triageChats(chats, action)
}
