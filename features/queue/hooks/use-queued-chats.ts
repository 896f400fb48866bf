import type { Chat } from '@/features/chats/schemas/chat.schema'
import { createRequiredContext } from '@/lib/ui/required-context'

/** The chats that wait for the user, in the order in which the queue opens them. */
export const [QueuedChatsContext, useQueuedChats] = createRequiredContext<Chat[]>('QueuedChats')
