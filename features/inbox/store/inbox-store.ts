import { createStore, useStore, type StoreApi } from 'zustand'

import type { ChatListParams } from '@/features/chats/api/chats.api'
import type { TriageFailure } from '@/features/chats/utils/triage'
import { createRequiredContext } from '@/lib/ui/required-context'

export const DEFAULT_LIST_PARAMS: ChatListParams = { filter: 'all', topic: null }

interface ChatSheet {
  type: 'menu' | 'followUp' | 'assign' | 'topic'
  chatId: string
}

interface InboxState {
  listParams: ChatListParams
  /** Empty outside selection mode. */
  selectedChatIds: string[]
  chatSheet: ChatSheet | null
  triageFailures: TriageFailure[]
  setListParams(listParams: ChatListParams): void
  toggleSelection(chatId: string): void
  clearSelection(): void
  /** Deselects every chat that is not in `listedChatIds`. */
  restrictSelection(listedChatIds: string[]): void
  setChatSheet(chatSheet: ChatSheet | null): void
  setTriageFailures(triageFailures: TriageFailure[]): void
}

export function createInboxStore(initialListParams: ChatListParams = DEFAULT_LIST_PARAMS): StoreApi<InboxState> {
  return createStore<InboxState>((setState) => ({
    listParams: initialListParams,
    selectedChatIds: [],
    chatSheet: null,
    triageFailures: [],
    setListParams: (listParams) => setState({ listParams, selectedChatIds: [] }),
    toggleSelection: (chatId) =>
      setState(({ selectedChatIds }) => ({
        selectedChatIds: selectedChatIds.includes(chatId)
          ? selectedChatIds.filter((id) => id !== chatId)
          : [...selectedChatIds, chatId]
      })),
    clearSelection: () => setState({ selectedChatIds: [] }),
    restrictSelection: (listedChatIds) =>
      setState((state) => {
        const selectedChatIds = state.selectedChatIds.filter((id) => listedChatIds.includes(id))
        return selectedChatIds.length === state.selectedChatIds.length ? state : { selectedChatIds }
      }),
    setChatSheet: (chatSheet) => setState({ chatSheet }),
    setTriageFailures: (triageFailures) => setState({ triageFailures })
  }))
}

const [InboxStoreContext, useInboxStore] = createRequiredContext<StoreApi<InboxState>>('InboxStore')
export { InboxStoreContext }

export function useInbox<Value>(selectValue: (state: InboxState) => Value): Value {
  return useStore(useInboxStore(), selectValue)
}

/** Returns the selected filter, or `topic` while the list is filtered by a topic. */
export function useListName(): ChatListParams['filter'] | 'topic' {
  return useInbox(({ listParams }) => (listParams.topic ? 'topic' : listParams.filter))
}

export function useIsSelecting(): boolean {
  return useInbox((state) => state.selectedChatIds.length > 0)
}
