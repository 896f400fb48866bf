import type { LegendListRef, LegendListRenderItemProps } from '@legendapp/list/react-native'
import { useRef, type ReactElement } from 'react'
import { View } from 'react-native'

import type { RecyclerListProps } from '@/components/common/recycler-list'
import { TabList } from '@/components/common/tab-list'
import { GroupLabel } from '@/components/ui/section-heading'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { parseSearchQuery } from '@/lib/text/text-search'

import { useMessageContact } from '../hooks/use-message-contact'
import { useOpenContact } from '../hooks/use-open-contact'
import { createContactListItems, findSectionIndex, type ContactListItem } from '../utils/contact-sections'
import { ContactListRow } from './contact-list-row'
import { LetterIndex } from './letter-index'

/** In multiples of the list's height. */
const PAGING_THRESHOLD = 1.5

type PagingProps = 'refreshControl' | 'ListFooterComponent' | 'onStartReached' | 'onEndReached'

interface ContactListProps extends Pick<RecyclerListProps<ContactListItem>, PagingProps> {
  contacts: Contact[]
  searchText: string
  /** The index letter that `contacts` were loaded for. */
  startLetter?: string
  hasPreviousPage?: boolean
  hasNextPage?: boolean
  /** Whether another list is about to replace `contacts`. */
  isPlaceholder?: boolean
  /** Called for an index letter that is outside `contacts`. */
  onLoadLetter?: (letter: string) => void
}

export function ContactList({
  contacts,
  searchText,
  startLetter = '',
  hasPreviousPage = false,
  hasNextPage = false,
  isPlaceholder = false,
  onLoadLetter,
  ...pagingProps
}: ContactListProps): ReactElement {
  const listRef = useRef<LegendListRef>(null)
  const canStartChats = usePermission('startChats')
  const openContact = useOpenContact()
  const { messageContact, pendingContactId } = useMessageContact()
  const items = createContactListItems(contacts)
  const startIndex = startLetter && findSectionIndex(items, startLetter, { hasPreviousPage: false, hasNextPage })
  const query = parseSearchQuery(searchText)

  function jumpToLetter(letter: string): void {
    const index = findSectionIndex(items, letter, { hasPreviousPage, hasNextPage })
    if (index === null || isPlaceholder) onLoadLetter?.(letter)
    if (index !== null) void listRef.current?.scrollToIndex({ index, animated: false })
  }

  function renderItem({ item }: LegendListRenderItemProps<ContactListItem>): ReactElement {
    if (item.type === 'heading') return <GroupLabel title={item.letter} />
    return (
      <ContactListRow
        contact={item.contact}
        query={query}
        hasSeparator={item.hasSeparator}
        isOpeningChat={item.contact.id === pendingContactId}
        onPress={openContact}
        onMessage={canStartChats ? messageContact : undefined}
      />
    )
  }

  return (
    <View className='flex-1 overflow-hidden'>
      <TabList
        key={startLetter}
        contentKey={`${startLetter}:${searchText}`}
        ref={listRef}
        data={items}
        initialScrollIndex={startIndex || undefined}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        stickyHeaderIndices={items.flatMap((item, index) => (item.type === 'heading' ? index : []))}
        // Only a list that starts at a letter grows upwards. Otherwise anchoring would hide a new first contact.
        maintainVisibleContentPosition={{ data: startLetter !== '' }}
        keyboardDismissMode='on-drag'
        keyboardShouldPersistTaps='handled'
        showsVerticalScrollIndicator={searchText !== ''}
        onStartReachedThreshold={PAGING_THRESHOLD}
        onEndReachedThreshold={PAGING_THRESHOLD}
        {...pagingProps}
      />
      {searchText === '' && <LetterIndex onSelect={jumpToLetter} />}
    </View>
  )
}
