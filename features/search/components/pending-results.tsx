import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { SectionHeading } from '@/components/ui/section-heading'
import { GroupGap } from '@/components/ui/separator'
import { ListSkeleton } from '@/components/ui/skeleton'
import { useCachedChats } from '@/features/chats/queries/use-queries'
import { filterChatsByContact } from '@/features/contact-directory/utils/cached-contacts'
import { parseSearchQuery } from '@/lib/text-search'

import { createChatResult, GROUP_PREVIEW_COUNT } from '../utils/result-items'
import type { ResultsProps } from './result-list'
import { ResultRow } from './result-row'

/** Bounds the work of one keystroke, however many chats are loaded. */
const MAX_SEARCHED_CHAT_COUNT = 300

/** Shows the matches among the newest cached chats above a skeleton, until the site answers. */
export function PendingResults({ searchText, tab, onOpenResult }: ResultsProps): ReactElement {
  const { t } = useTranslation('search')
  const newestChats = useCachedChats().slice(0, MAX_SEARCHED_CHAT_COUNT)
  const query = parseSearchQuery(searchText)
  const chats = tab === 'all' || tab === 'chats' ? filterChatsByContact(newestChats, query) : []

  return (
    <>
      {chats.length > 0 && <SectionHeading title={t('tabs.chats')} />}
      {chats.slice(0, GROUP_PREVIEW_COUNT).map((chat, index) => (
        <ResultRow
          key={chat.id}
          result={createChatResult(chat)}
          query={query}
          hasSeparator={index > 0}
          onPress={onOpenResult}
        />
      ))}
      {chats.length > 0 && <GroupGap />}
      <ListSkeleton />
    </>
  )
}
