import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import { SearchField } from '@/components/ui/search-field'
import { Tabs } from '@/components/ui/tabs'
import { useRetainedState } from '@/context/retained-state'
import { useShowMessage } from '@/features/chat-search/hooks/use-show-message'
import { useOpenContact } from '@/features/contact-directory/hooks/use-open-contact'
import { useDebouncedInput } from '@/hooks/use-debounced-input'
import { useOpenChat } from '@/hooks/use-open-chat'

import { SearchHistory } from '../components/search-history'
import { SiteResults } from '../components/site-results'
import { useRecentSearches } from '../hooks/use-recent-searches'
import { addRecentSearch } from '../utils/recent-searches'
import { SEARCH_TABS, type SearchResult, type SearchTab } from '../utils/result-items'

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('search')
  const openChat = useOpenChat()
  const showMessage = useShowMessage()
  const openContact = useOpenContact()
  const { recents, updateRecents } = useRecentSearches()
  const { text, debouncedText, changeText, submitText } = useDebouncedInput()
  const [tab, setTab] = useRetainedState<SearchTab>('tab', 'all')

  function changeSearch(nextText: string): void {
    changeText(nextText)
    if (nextText === '') setTab('all')
  }

  function submitSearch(nextText: string): void {
    submitText(nextText)
    updateRecents((current) => addRecentSearch(current, nextText.trim()))
  }

  function openResult(result: SearchResult): void {
    updateRecents((current) => addRecentSearch(current, text.trim(), result.contact))
    if (result.type === 'contacts') openContact(result.contact)
    else if (result.type === 'chats') openChat({ chatId: result.chat.id })
    else showMessage(result.message)
  }

  const header = (
    <Header>
      <SearchField
        variant='header'
        placeholder={t('placeholder')}
        value={text}
        onChangeText={changeSearch}
        onSubmitEditing={() => submitSearch(text)}
      />
    </Header>
  )

  if (text.trim() === '') {
    return (
      <Screen header={header}>
        {recents && (
          <SearchHistory
            recents={recents}
            onChange={(nextRecents) => updateRecents(() => nextRecents)}
            onSelectQuery={submitSearch}
          />
        )}
      </Screen>
    )
  }

  return (
    <Screen header={header}>
      <Tabs tabs={SEARCH_TABS} selectedTab={tab} getLabel={(name) => t(`tabs.${name}`)} onSelect={setTab} />
      <SiteResults
        inputText={text.trim()}
        searchText={debouncedText}
        tab={tab}
        onSelectTab={setTab}
        onOpenResult={openResult}
      />
    </Screen>
  )
}
