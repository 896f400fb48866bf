import { useNavigation } from '@react-navigation/native'
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'

import { loadNextPage } from '@/components/common/paging-footer'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Message } from '@/features/messages/schemas/message.schema'
import { useMessageStore } from '@/features/messages/store/message-store'
import { reportError } from '@/lib/error-reporter'
import type { RootScreenProps } from '@/types/navigation'

import { getChatMatchOptions, type Matches } from '../queries/options'
import { useMatchSource } from '../queries/use-queries'

/** The next page loads once fewer than this many loaded matches follow the selected one. */
const PREFETCH_MATCH_COUNT = 5

export interface MatchSelection {
  query: UseInfiniteQueryResult<Matches>
  /** 0 is the newest match. */
  selectedIndex: number
  selectedMessageId: string | undefined
  selectMatch: (index: number) => void
}

/** Finds the chat's matches of `searchText`, and jumps to the selected one. A new text selects the newest. */
export function useMatchSelection(chat: Chat, searchText: string): MatchSelection {
  const navigation = useNavigation<RootScreenProps<'Chat'>['navigation']>()
  const messageStore = useMessageStore()
  const query = useInfiniteQuery(getChatMatchOptions(useMatchSource(), chat, searchText))
  const [selection, setSelection] = useState<{ searchText: string; messageId?: string }>({ searchText })
  if (selection.searchText !== searchText) setSelection({ searchText })

  const messages = query.data?.messages ?? []
  const selectedIndex = Math.max(
    0,
    messages.findIndex(({ id }) => id === selection.messageId)
  )
  const selectedMessage = messages[selectedIndex]

  const jumpToMessage = useEffectEvent((message: Message) => {
    messageStore.addMessage(message).catch(reportError)
    navigation.setParams({ messageId: message.id })
  })
  useEffect(() => {
    if (selectedMessage) jumpToMessage(selectedMessage)
  }, [selectedMessage])

  function selectMatch(index: number): void {
    setSelection({ searchText, messageId: messages[index]?.id })
    if (index >= messages.length - PREFETCH_MATCH_COUNT) loadNextPage(query)
  }

  return { query, selectedIndex, selectedMessageId: selectedMessage?.id, selectMatch }
}
