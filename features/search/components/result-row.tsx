import type { ReactElement } from 'react'

import { HighlightedText } from '@/components/common/highlighted-text'
import { ListTime } from '@/components/common/list-time'
import { ContactRow } from '@/features/contacts/components/contact-row'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { useMessagePreview } from '@/features/messages/hooks/use-message-preview'
import type { MessagePreview } from '@/features/messages/schemas/message.schema'
import { listSearchableDetails } from '@/features/messages/utils/message-search'
import { stripFormatting } from '@/lib/text/text-formatting'
import { EMPTY_QUERY, findMatchRanges, type SearchQuery } from '@/lib/text/text-search'

import { getMatchExcerpt } from '../utils/match-excerpt'
import type { SearchResult } from '../utils/result-items'

interface MessageExcerptProps {
  message: MessagePreview
  /** Texts such as a file name. Those that match `query` follow the preview. */
  details?: string[]
  query: SearchQuery
}

function MessageExcerpt({ message, details = [], query }: MessageExcerptProps): ReactElement {
  const matchingDetails = details.filter((detail) => findMatchRanges(detail, query).length > 0).map(stripFormatting)
  const text = getMatchExcerpt([useMessagePreview(message), ...matchingDetails].join(' · '), query)
  return <HighlightedText text={text} query={query} variant='preview' color='textMuted' numberOfLines={1} />
}

interface ResultRowProps {
  result: SearchResult
  query: SearchQuery
  hasSeparator: boolean
  onPress: (result: SearchResult) => void
}

export function ResultRow({ result, query, hasSeparator, onPress }: ResultRowProps): ReactElement {
  const rowProps = { contact: result.contact, hasSeparator, onPress: () => onPress(result) }

  switch (result.type) {
    case 'contacts':
      return <ContactRow {...rowProps} query={query} hasChevron />
    case 'messages':
      return (
        <ContactRow
          {...rowProps}
          query={query}
          subtitle={
            <MessageExcerpt message={result.message} details={listSearchableDetails(result.message)} query={query} />
          }
          titleAccessory={<ListTime timestamp={result.message.createdAt} />}
        />
      )
    case 'chats': {
      const { lastMessage, lastMessageAt } = result.chat
      // A chat that matched by phone number shows the number, so the row explains why it is listed.
      const isNameMatch = findMatchRanges(getContactName(result.contact), query).length > 0
      return (
        <ContactRow
          {...rowProps}
          query={query}
          subtitle={
            isNameMatch && lastMessage ? <MessageExcerpt message={lastMessage} query={EMPTY_QUERY} /> : undefined
          }
          titleAccessory={<ListTime timestamp={lastMessageAt} />}
        />
      )
    }
  }
}
