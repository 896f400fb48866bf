import { useQuery } from '@tanstack/react-query'
import { millisecondsInHour } from 'date-fns/constants'
import { startOfDay } from 'date-fns/startOfDay'

import type { Entity, EntityInput } from '@/adapters/local-ai'
import { useAdapters } from '@/context/adapters-context'
import { aiKeys } from '@/features/ai/queries/keys'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Message } from '@/features/messages/schemas/message.schema'
import { useClock } from '@/hooks/use-clock'

/**
 * Returns the entities of `message`, without dates before today. Extraction runs after the first render, and its result
 * is cached so that a row that scrolls back into view has its final height at once.
 */
export function useMessageEntities(chat: Chat, message: Message, previousText: string | null): Entity[] {
  const { localAI } = useAdapters()
  const todayMs = useClock((nowMs) => startOfDay(nowMs).getTime())
  const input: EntityInput = {
    text: message.body ?? '',
    previousText,
    sentAt: message.createdAt,
    language: chat.language,
    phone: chat.contact.phone
  }
  const { data: entities = [] } = useQuery({
    queryKey: aiKeys.chatResult(chat.id, 'extract', input),
    queryFn: () => localAI.extract(input),
    // An empty result equals the placeholder, so a message without entities renders only once.
    placeholderData: [],
    select: (results) => results.filter(({ date }) => date === undefined || date.getTime() >= todayMs),
    staleTime: Infinity,
    gcTime: millisecondsInHour
  })
  return entities
}
