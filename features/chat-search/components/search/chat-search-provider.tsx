import { useIsFocused, useNavigation } from '@react-navigation/native'
import { createContext, type ReactElement, type ReactNode } from 'react'

import { HighlightQueryContext } from '@/components/common/highlighted-text'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useAndroidBack } from '@/hooks/use-android-back'
import { useDebouncedInput } from '@/hooks/use-debounced-input'
import { parseSearchQuery } from '@/lib/text/text-search'
import { createRequiredContext } from '@/lib/ui/required-context'
import type { RootScreenProps } from '@/types/navigation'

import { useIsSearching } from '../../hooks/use-is-searching'
import { useMatchSelection, type MatchSelection } from '../../hooks/use-match-selection'

interface ChatSearch extends MatchSelection {
  input: ReturnType<typeof useDebouncedInput>
  closeSearch: () => void
}

export const [ChatSearchContext, useChatSearch] = createRequiredContext<ChatSearch>('ChatSearch')

/** The ID of the selected match. Bubbles read it instead of `ChatSearchContext`, which changes with each keystroke. */
export const SelectedMatchContext = createContext<string | undefined>(undefined)

export function ChatSearchProvider({ chat, children }: { chat: Chat; children: ReactNode }): ReactElement {
  const navigation = useNavigation<RootScreenProps<'Chat'>['navigation']>()
  const isSearching = useIsSearching()
  const input = useDebouncedInput()
  const searchText = isSearching ? input.debouncedText : ''
  const selection = useMatchSelection(chat, searchText)

  function closeSearch(): void {
    input.changeText('')
    navigation.setParams({ isSearching: undefined })
  }
  useAndroidBack(closeSearch, useIsFocused() && isSearching)

  return (
    <ChatSearchContext value={{ ...selection, input, closeSearch }}>
      <HighlightQueryContext value={parseSearchQuery(searchText)}>
        <SelectedMatchContext value={selection.selectedMessageId}>{children}</SelectedMatchContext>
      </HighlightQueryContext>
    </ChatSearchContext>
  )
}
