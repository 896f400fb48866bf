import { useState, type ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { loadNextPage, PagingFooter } from '@/components/common/paging-footer'
import { QueryFallback } from '@/components/common/query-content'
import { RecyclerList } from '@/components/common/recycler-list'
import { SectionHeading } from '@/components/ui/section-heading'
import { ListSkeleton } from '@/components/ui/skeleton'
import { FileSheet } from '@/features/media/components/library/file-sheet'
import { useAuthorName } from '@/features/messages/hooks/use-author-name'
import type { Message } from '@/features/messages/schemas/message.schema'
import { useFormatter } from '@/hooks/use-formatter'
import { useRefreshControl } from '@/hooks/use-refresh-control'

import { useShowMessage } from '../../hooks/use-show-message'
import { useChatContent } from '../../queries/use-queries'
import { createContentRows, type ContentRow } from '../../utils/chat-content'
import { ChatFileRow } from './chat-file-row'
import { LinkRow } from './link-row'

type FileContentRow = Extract<ContentRow, { type: 'file' }>

interface MessageContentRowProps {
  row: Exclude<ContentRow, { type: 'month' }>
  contactName: string
  hasSeparator: boolean
  onOpenSheet: (row: FileContentRow) => void
  onShowInChat: (message: Message) => void
}

function MessageContentRow({
  row,
  contactName,
  hasSeparator,
  onOpenSheet,
  onShowInChat
}: MessageContentRowProps): ReactElement {
  const { message } = row
  const authorName = useAuthorName(message.authorId)
  const rowProps = { hasSeparator, senderName: message.direction === 'in' ? contactName : authorName }

  if (row.type === 'link') {
    return (
      <LinkRow {...rowProps} url={row.url} createdAt={message.createdAt} onShowInChat={() => onShowInChat(message)} />
    )
  }
  // The key keeps a recycled row from showing another file's download.
  return <ChatFileRow key={row.key} {...rowProps} file={row.file} onOpenSheet={() => onOpenSheet(row)} />
}

interface ContentListProps {
  chatId: string
  kind: 'files' | 'links'
  contactName: string
  emptyState: ReactElement
}

/** A chat's files or links, by month. */
export function ContentList({ chatId, kind, contactName, emptyState }: ContentListProps): ReactElement {
  const { formatMonth } = useFormatter()
  const insets = useSafeAreaInsets()
  const showMessage = useShowMessage()
  const query = useChatContent(chatId, kind)
  const refreshControl = useRefreshControl(() => query.refetch({ throwOnError: true }))
  const [openedRow, setOpenedRow] = useState<FileContentRow | null>(null)
  const rows = createContentRows(query.data?.messages ?? [], kind)

  function showInChat(message: Message): void {
    setOpenedRow(null)
    showMessage(message)
  }

  function renderRow({ item: row, index }: { item: ContentRow; index: number }): ReactElement {
    if (row.type === 'month') return <SectionHeading title={formatMonth(row.startTimeMs)} />
    return (
      <MessageContentRow
        row={row}
        contactName={contactName}
        hasSeparator={rows[index + 1]?.type === row.type}
        onOpenSheet={setOpenedRow}
        onShowInChat={showInChat}
      />
    )
  }

  if (query.data === undefined) return <QueryFallback query={query} skeleton={<ListSkeleton />} />
  if (rows.length === 0 && !query.hasNextPage) return emptyState

  return (
    <>
      <RecyclerList
        testID='content-list'
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        refreshControl={refreshControl}
        onEndReached={() => loadNextPage(query)}
        ListFooterComponent={<PagingFooter query={query} />}
      />
      {openedRow && (
        <FileSheet
          item={openedRow.file}
          onShowInChat={() => showInChat(openedRow.message)}
          onClose={() => setOpenedRow(null)}
        />
      )}
    </>
  )
}
